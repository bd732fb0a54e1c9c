import { CATEGORIES } from '@legal-rights/contracts/category';
import { array, boolean, object, string, type InferType } from 'yup';
import { HOTLINE_IDS } from '../hotlines/index.ts';
import { provisionSourcesSchema } from '../sources/index.ts';

const provisionIdsSchema = array(string().required()).min(1);

/** A legal statement when it has `provisionIds`, and practical advice otherwise. */
const itemSchema = object({ text: string().required(), provisionIds: provisionIdsSchema }).noUnknown();

const legalStatementSchema = itemSchema.shape({ provisionIds: provisionIdsSchema.required() });

export const guideSchema = object({
  /** Equals the file name. Stored answers refer to it, so it never changes. */
  id: string()
    .required()
    .matches(/^[a-z]+(-[a-z]+)*$/),
  title: string().required(),
  category: string().oneOf(CATEGORIES).required(),
  /** The reader is in the situation now and has minutes to act. */
  isUrgent: boolean().required(),
  /** The provisions that govern the situation, most important first. */
  provisionIds: provisionIdsSchema.required().min(2).max(5),
  summary: legalStatementSchema.required(),
  /** Rules of martial law or mobilisation, which take precedence over the other sections. */
  wartimeRules: array(legalStatementSchema).required(),
  /** Also shown without the rest of the guide, so they must be complete by themselves. */
  immediateSteps: array(itemSchema)
    .required()
    .when('isUrgent', ([isUrgent], schema) => (isUrgent ? schema.min(3).max(5) : schema.length(0))),
  /** In an urgent guide, these follow `immediateSteps`. */
  steps: array(itemSchema).required().min(1),
  /** What to say. */
  phrases: array(itemSchema).required(),
  /** What the other party may do. */
  permitted: array(legalStatementSchema).required(),
  /** What the other party may not do. */
  prohibited: array(legalStatementSchema).required(),
  deadlines: array(legalStatementSchema.shape({ period: string().required() })).required(),
  hotlineIds: array(string().oneOf(HOTLINE_IDS).required()).required().min(1),
  relatedGuideIds: array(string().required()).required(),
  /** Search keys only, in Ukrainian, surzhyk and Russian. */
  questions: array(string().required()).required().min(12).max(20),
  sources: provisionSourcesSchema,
}).noUnknown();

export type Guide = InferType<typeof guideSchema>;

export type GuideItem = InferType<typeof itemSchema>;
