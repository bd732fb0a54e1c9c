import { DOCUMENT_TYPES } from '@legal-rights/contracts/documents';
import { array, boolean, number, object, string, type InferType } from 'yup';
import { PERIOD_UNITS } from '../dates/index.ts';
import { provisionSourcesSchema, type ProvisionSources } from '../sources/index.ts';

/** Document types, with the fines that have their own rules told apart. */
export const DOCUMENT_KINDS = [...DOCUMENT_TYPES, 'camera_fine', 'tcc_fine'] as const;

export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const citedTextSchema = object({
  text: string().required(),
  provisionIds: array(string().required()).required(),
}).noUnknown();

export type CitedText = InferType<typeof citedTextSchema>;

/** The citations, guides and documents under which a deadline or draft is offered. */
export const actionLinksSchema = object({
  provisionIds: array(string().required()).required(),
  guideIds: array(string().required()).required(),
  documentKinds: array(string().oneOf(DOCUMENT_KINDS).required()).required(),
}).noUnknown();

export type ActionLinks = InferType<typeof actionLinksSchema>;

const countingRuleSchema = citedTextSchema.shape({
  id: string().required(),
  /** True only where the code itself moves a last day from a weekend to the next working day. */
  skipsWeekend: boolean().required(),
  /** Explains the date when the period ends on a weekend. */
  weekendNote: string(),
});

export const countingRuleFileSchema = object({
  countingRules: array(countingRuleSchema).required(),
  sources: provisionSourcesSchema,
}).noUnknown();

const deadlineEntrySchema = object({
  /** Stored in reminders, so it never changes. */
  id: string().required(),
  title: string().required(),
  startLabel: string().required(),
  startHint: string(),
  /** The fact of a document analysis that prefills the start. It is never later than the true start. */
  startFact: string().oneOf(['documentDate', 'appearanceDate'] as const),
  /** Otherwise a future start is rejected as a typing error, which would give too late a date. */
  allowsFutureStart: boolean(),
  period: object({
    count: number().integer().positive().required(),
    unit: string().oneOf(PERIOD_UNITS).required(),
  }).noUnknown(),
  countingRuleId: string().required(),
  /** The period binds an authority or a debtor, so the user cannot miss it. */
  bindsOtherParty: boolean(),
  rule: citedTextSchema,
  /** Shown beside the date: which reading gave it where the law is unclear, or a condition that changes it. */
  caution: citedTextSchema.optional().default(undefined),
  /** Whether and how a missed period is renewed, or what the user can do once the other party is late. */
  afterExpiry: citedTextSchema,
  links: actionLinksSchema,
  /** Drafts that the calculator offers as the next step. */
  draftIds: array(string().required()),
}).noUnknown();

export const deadlineFileSchema = object({
  topic: string().required(),
  deadlines: array(deadlineEntrySchema).required(),
  sources: provisionSourcesSchema,
}).noUnknown();

export type DeadlineFile = InferType<typeof deadlineFileSchema>;

export interface Deadline extends InferType<typeof deadlineEntrySchema> {
  topic: string;
  countingRule: InferType<typeof countingRuleSchema>;
  sources: ProvisionSources;
}
