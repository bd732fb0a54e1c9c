import { array, boolean, lazy, number, object, string, type InferType } from 'yup';
import { actionLinksSchema, citedTextSchema } from '../deadlines/index.ts';
import { provisionSourcesSchema } from '../sources/index.ts';

export const FIELD_TYPES = [
  'text',
  'multiline',
  'name',
  'date',
  'amount',
  'phone',
  'email',
  'tax_id',
  'company_code',
  'iban',
  'document_number',
  'article',
  'choice',
  'choices',
] as const;

const BLOCK_STYLES = [
  'party',
  'details',
  'title',
  'subtitle',
  'paragraph',
  'heading',
  'item',
  'signature',
  'page_break',
] as const;

const FACT_NAMES = [
  'documentNumber',
  'documentDate',
  'appearanceDate',
  'issuer',
  'offenceArticle',
  'fineAmount',
  'recordingMethod',
] as const;

/** Flags separated by `|`, of which one must be set. `getFormState` defines the flags. */
const conditionSchema = string();

const fieldSchema = object({
  /** Stored with unfinished forms, so it never changes. */
  id: string().required(),
  type: string().oneOf(FIELD_TYPES).required(),
  label: string().required(),
  hint: string(),
  when: conditionSchema,
  isOptional: boolean(),
  /** Describes the user, so the value carries over to other drafts. */
  isPersonal: boolean(),
  /** The fact of a document analysis that prefills the field. */
  fact: string().oneOf(FACT_NAMES),
  allowsFuture: boolean(),
  /** A date field that this date cannot precede. */
  earliestFieldId: string(),
  /** `label` is shown in the form, and `text` replaces the placeholder. */
  options: array(object({ id: string().required(), label: string().required(), text: string() }).noUnknown()),
}).noUnknown();

export type DraftField = InferType<typeof fieldSchema>;

const blockSchema = object({
  style: string().oneOf(BLOCK_STYLES).required(),
  when: conditionSchema,
  unless: conditionSchema,
  /** The role of a party, such as `Позивач:`. It lets names stay in the nominative case. */
  label: string(),
  /** Holds `{fieldId}` placeholders. Each line becomes a paragraph. */
  text: string().defined(),
}).noUnknown();

export type DraftBlock = InferType<typeof blockSchema>;

// A string names a field or a fragment of `shared.json`.
const fieldsSchema = array(lazy((field) => (typeof field === 'string' ? string().required() : fieldSchema)));
const blocksSchema = array(lazy((block) => (typeof block === 'string' ? string().required() : blockSchema)));

export const sharedDraftFileSchema = object({
  fields: array(fieldSchema).required(),
  fragments: array(
    object({ id: string().required(), blocks: blocksSchema.required() }).noUnknown(),
  ).required(),
}).noUnknown();

export type SharedDraftFile = InferType<typeof sharedDraftFileSchema>;

export const draftFileSchema = object({
  id: string().required(),
  topic: string().required(),
  title: string().required(),
  summary: string().required(),
  /** When the draft does not fit, or what it does not achieve. */
  caution: citedTextSchema.optional().default(undefined),
  filing: object({
    destination: citedTextSchema,
    timing: citedTextSchema,
    attachments: citedTextSchema,
    fee: citedTextSchema,
  }).noUnknown(),
  /** Court fees, in subsistence minimums for an able-bodied person. */
  feeRates: array(
    object({ label: string().required(), multiplier: number().required() }).noUnknown(),
  ).required(),
  /** The first entry whose condition holds and whose start field has a date applies. */
  deadlines: array(
    object({
      deadlineId: string().required(),
      startFieldId: string().required(),
      when: conditionSchema,
    }).noUnknown(),
  ).required(),
  sections: array(
    object({ title: string().required(), fields: fieldsSchema.required() }).noUnknown(),
  ).required(),
  blocks: blocksSchema.required(),
  /** The provisions that the text of the document relies on, shared fragments included. */
  provisionIds: array(string().required()).required(),
  links: actionLinksSchema,
  sources: provisionSourcesSchema,
}).noUnknown();

export type DraftFile = InferType<typeof draftFileSchema>;

export interface DraftSection {
  title: string;
  fields: DraftField[];
}

export interface Draft extends Omit<DraftFile, 'sections' | 'blocks'> {
  sections: DraftSection[];
  /** The fields of all sections, in order. */
  fields: DraftField[];
  blocks: DraftBlock[];
}

/** Field values by field id. A `choices` field holds option ids separated by `CHOICE_SEPARATOR`. */
export type DraftValues = Partial<Record<string, string>>;

export const CHOICE_SEPARATOR = ',';
