import { CATEGORIES } from '@legal-rights/contracts/category';
import { array, boolean, number, object, string, type InferType } from 'yup';
import { provisionSourcesSchema } from '../sources/index.ts';

/** A model-written description of one rule. A long provision has one annotation per rule. */
const annotationSchema = object({
  provisionId: string().required(),
  /** The paragraphs that state the rule. Absent when it is the whole provision. */
  paragraphIndexes: array(number().integer().min(0).required()).min(1),
  /** Shown to users. Fines are placeholders for `renderFines`. */
  summary: string().required(),
  /** Search keys only, in Ukrainian, surzhyk and Russian. */
  questions: array(string().required()).required().min(3),
  category: string().oneOf(CATEGORIES).required(),
  period: string().oneOf(['wartime', 'peacetime'] as const),
  /** Marks a frequently needed rule, which ranks above an equally similar rare one. */
  isCore: boolean(),
  /** Provisions that an answer needs with this one, such as its sanction or its wartime override. */
  links: array(
    object({ provisionId: string().required(), paragraphIndex: number().integer().min(0) }).noUnknown(),
  ),
}).noUnknown();

export type Annotation = InferType<typeof annotationSchema>;

export const annotationFileSchema = object({
  actId: string().required(),
  annotations: array(annotationSchema).required(),
  sources: provisionSourcesSchema,
}).noUnknown();

export type AnnotationFile = InferType<typeof annotationFileSchema>;
