import { array, number, object, string, type InferType } from 'yup';
import { ERROR_CODES } from './errors.ts';
import { citationSchema } from './legislation.ts';

export const MAX_PAGE_COUNT = 5;
export const MAX_PAGE_BYTES = 10 * 1024 * 1024;
/** Admits the full frame of a 50-megapixel phone camera. */
export const MAX_PAGE_PIXELS = 52_000_000;
export const PAGE_RETENTION_DAYS = 30;

export const DOCUMENT_TYPES = [
  'tcc_summons',
  'traffic_fine',
  'offence_protocol',
  'residential_lease',
  'employment_contract',
  'consumer_loan',
  'search_warrant',
  'court_summons',
  'other',
] as const;
export const ANALYSIS_STATUSES = ['uploading', 'analysing', 'done', 'failed'] as const;

export type DocumentType = (typeof DOCUMENT_TYPES)[number];

/** Response of `POST /documents`. */
export const documentUploadResponseSchema = object({
  documentId: string().required(),
  conversationId: string().required(),
});

export type DocumentUploadResponse = InferType<typeof documentUploadResponseSchema>;

const dateSchema = string().matches(/^\d{4}-\d{2}-\d{2}$/);

/** Values for prefilling deadlines and drafts. A value that is absent or was read with low confidence is omitted. */
export const documentFactsSchema = object({
  /** Series and number, such as `ЕНА № 1234567`. */
  documentNumber: string(),
  /** The date of issue, which can precede the date on which the person received the document. */
  documentDate: dateSchema,
  /** The date on which a summons requires the person to appear. */
  appearanceDate: dateSchema,
  /** The authority that issued the document, in the nominative case. */
  issuer: string(),
  /** Article of the Code of Administrative Offences, such as `ч. 1 ст. 122`. */
  offenceArticle: string(),
  /** In hryvnias. */
  fineAmount: number(),
  /** Set for a traffic fine. The rules for payment and appeal differ between the two. */
  recordingMethod: string().oneOf(['officer', 'camera'] as const),
});

export type DocumentFacts = InferType<typeof documentFactsSchema>;

const deadlineSchema = object({
  /** A date that was read with high confidence, or one calculated from it, as `description` then says. */
  date: dateSchema,
  description: string().required(),
});

export type DocumentDeadline = InferType<typeof deadlineSchema>;

const riskyClauseSchema = object({
  title: string().required(),
  /** Text of the page. A figure that was read with low confidence is replaced by `[нерозбірливо]`. */
  quote: string().required(),
  pageNumber: number().integer().required(),
  explanation: string().required(),
  citations: array(citationSchema).required(),
});

export type RiskyClause = InferType<typeof riskyClauseSchema>;

export const documentAnalysisSchema = object({
  documentType: string().oneOf(DOCUMENT_TYPES).required(),
  /** Ukrainian name of the type. */
  title: string().required(),
  summary: string().required(),
  /** Answer to the question of the upload, in the format of `answerSchema.text` without the disclaimer. */
  questionAnswer: string(),
  obligations: array(string().required()).required(),
  deadlines: array(deadlineSchema).required(),
  riskyClauses: array(riskyClauseSchema).required(),
  /** Details that the law requires of this type and that were not found on the pages. */
  missingDetails: array(string().required()).required(),
  /** What a signature means on this type of document. It never says that signing is safe. */
  signingCaution: string().required(),
  /** Limits of this analysis, such as figures that were not legible. */
  notices: array(string().required()).required(),
  /** Sources of every section except `riskyClauses`. */
  citations: array(citationSchema).required(),
  facts: documentFactsSchema.required(),
  disclaimer: string().required(),
});

export type DocumentAnalysis = InferType<typeof documentAnalysisSchema>;

/** Response of `GET /documents/:id`. */
export const documentResponseSchema = documentUploadResponseSchema.shape({
  /** The assistant message that holds the analysis as text. Ratings and reports address it. */
  messageId: string().required(),
  pageCount: number().integer().required(),
  analysisStatus: string().oneOf(ANALYSIS_STATUSES).required(),
  errorCode: string().oneOf(ERROR_CODES),
  /** One-based numbers of the pages that caused `photo_unclear`. */
  unclearPageNumbers: array(number().integer().required()).required(),
  analysis: documentAnalysisSchema.optional().default(undefined),
});

export type DocumentResponse = InferType<typeof documentResponseSchema>;

/** Query of `GET /documents/:id/page`. */
export const documentPageQuerySchema = object({
  pageNumber: number().integer().min(1).max(MAX_PAGE_COUNT).required(),
});

/** A data URL keeps the image out of the device's HTTP and image caches. */
export const documentPageSchema = object({
  dataUrl: string().required(),
  pageCount: number().integer().required(),
});

export type DocumentPage = InferType<typeof documentPageSchema>;
