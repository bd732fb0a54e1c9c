import { array, boolean, object, string, type InferType } from 'yup';
import { createOptionalTextSchema } from '../fields.ts';
import { citationSchema } from '../legislation.ts';
import { REPORT_REASONS } from '../messages.ts';
import { listQuerySchema } from './lists.ts';

export const REPORT_STATUSES = ['open', 'resolved', 'dismissed'] as const;
export const MAX_CORRECTION_LENGTH = 2000;

export type ReportStatus = (typeof REPORT_STATUSES)[number];

/** Query of `GET /admin/api/reports`, which is sorted by `createdAt`. */
export const reportQuerySchema = listQuerySchema.shape({
  status: string().oneOf(REPORT_STATUSES),
  reason: string().oneOf(REPORT_REASONS),
});

export type ReportQuery = InferType<typeof reportQuerySchema>;

/** Holds nothing that identifies the user or the conversation. */
export const reportSummarySchema = object({
  id: string().required(),
  status: string().oneOf(REPORT_STATUSES).required(),
  reason: string().oneOf(REPORT_REASONS).required(),
  comment: string().nullable().defined(),
  isDocumentAnalysis: boolean().required(),
  question: string().defined(),
  createdAt: string().required(),
});

export type ReportSummary = InferType<typeof reportSummarySchema>;

const citedTextSchema = citationSchema.shape({
  /** The whole provision in the cited wording. Empty when that wording was never imported. */
  paragraphs: array(string().required()).required(),
  isSuperseded: boolean().required(),
});

export type CitedText = InferType<typeof citedTextSchema>;

export const reportDetailsSchema = reportSummarySchema.shape({
  answer: string().defined(),
  citations: array(citedTextSchema).required(),
  correction: string().nullable().defined(),
  reviewerName: string().nullable().defined(),
  reviewedAt: string().nullable().defined(),
});

export type ReportDetails = InferType<typeof reportDetailsSchema>;

/** Body of `PUT /admin/api/reports/:id`. */
export const reportReviewSchema = object({
  status: string()
    .oneOf(['resolved', 'dismissed'] as const, 'selection_empty')
    .required('selection_empty'),
  /** Shown under the answer in the user's chat. Ignored for a dismissed report. */
  correction: createOptionalTextSchema(MAX_CORRECTION_LENGTH).nullable(),
  /** `reviewedAt` as the operator saw it. A different stored value gives `conflict`. */
  reviewedAt: string().nullable().default(null),
});

export type ReportReview = InferType<typeof reportReviewSchema>;
