import { array, boolean, number, object, string, type InferType } from 'yup';

export const MAX_PROVISION_ID_LENGTH = 100;
export const MAX_PROVISION_HASH_LENGTH = 64;

export const citationSchema = object({
  /** Full title of the act. */
  act: string().required(),
  actId: string().required(),
  article: string().required(),
  /** Short text for a chip, such as `ст. 210-1 КУпАП`. */
  label: string().required(),
  editionDate: string().required(),
  url: string().required(),
  /** Identifies the cited wording, so that an old answer opens the text that it cited. */
  hash: string().required(),
  /** Paragraphs that the answer relies on. Empty when it cites the provision as a whole. */
  paragraphIndexes: array(number().integer().required()).required(),
});

export type Citation = InferType<typeof citationSchema>;

/** Query of `GET /provisions`. Without `hash`, the response is the current wording. */
export const provisionQuerySchema = object({
  actId: string().required().max(MAX_PROVISION_ID_LENGTH),
  article: string().required().max(MAX_PROVISION_ID_LENGTH),
  hash: string().max(MAX_PROVISION_HASH_LENGTH),
}).noUnknown();

export type ProvisionQuery = InferType<typeof provisionQuerySchema>;

export const provisionResponseSchema = citationSchema.omit(['paragraphIndexes']).shape({
  title: string().defined(),
  /** Official text. Empty until the act is imported. */
  paragraphs: array(string().required()).required(),
  /** Editorial notes that change legal effect. A null `paragraphIndex` means the whole provision. */
  notes: array(
    object({ text: string().required(), paragraphIndex: number().integer().nullable().defined() }),
  ).required(),
  /** Model-written summaries of this wording, one per rule. */
  rules: array(
    object({
      summary: string().required(),
      paragraphIndexes: array(number().integer().required()).required(),
    }),
  ).required(),
  /** How the wording in this response relates to the law in force. */
  status: string()
    .oneOf(['current', 'changed', 'excluded'] as const)
    .required(),
  /** When the Rada API last confirmed the act's edition. Null after a directory import. */
  confirmedAt: string().nullable().defined(),
  /** True when a later edition of the act is known to exist but is not imported. */
  hasNewerEdition: boolean().required(),
});

export type ProvisionResponse = InferType<typeof provisionResponseSchema>;

export const actSummarySchema = object({
  actId: string().required(),
  title: string().required(),
  url: string().required(),
  /** Null until the act is imported. */
  editionDate: string().nullable().defined(),
  confirmedAt: string().nullable().defined(),
});

export const actListResponseSchema = object({ acts: array(actSummarySchema).required() });

export type ActListResponse = InferType<typeof actListResponseSchema>;

export const MAX_PROVISION_CHECK_COUNT = 1000;

/** Body of `POST /provisions/changes`: the hashes stored in the app's bundled content and cached answers. */
export const provisionChangesRequestSchema = object({
  provisions: array(provisionQuerySchema.shape({ hash: string().required().max(MAX_PROVISION_HASH_LENGTH) }))
    .required()
    .max(MAX_PROVISION_CHECK_COUNT),
}).noUnknown();

export type ProvisionChangesRequest = InferType<typeof provisionChangesRequestSchema>;

/** The subset of the request whose provision has changed or is no longer in force. */
export const provisionChangesResponseSchema = provisionChangesRequestSchema;

export type ProvisionChangesResponse = ProvisionChangesRequest;
