import { mixed, object, string, type InferType } from 'yup';

export const DOCX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

function isStringRecord(value: unknown): value is Partial<Record<string, string>> {
  return (
    typeof value === 'object' &&
    value !== null &&
    Object.values(value).every((item) => typeof item === 'string')
  );
}

/** Body of `POST /drafts/docx`. `draftId` is not in the path, where a proxy would log the kind of case. */
export const draftRequestSchema = object({
  draftId: string().required(),
  /** Validated by `createDraftSchema` of the content package. */
  values: mixed(isStringRecord).required(),
});

export type DraftRequest = InferType<typeof draftRequestSchema>;

export const draftResponseSchema = object({
  fileName: string().required(),
  contentBase64: string().required(),
});

export type DraftResponse = InferType<typeof draftResponseSchema>;
