import { array, boolean, object, string, type InferType } from 'yup';
import { actSummarySchema } from './legislation.ts';

const actStatusSchema = actSummarySchema.shape({
  isRepealed: boolean().required(),
  checkedAt: string().nullable().defined(),
  /** Why the last check failed. Null after a successful check. */
  lastError: string().nullable().defined(),
});

export type ActStatus = InferType<typeof actStatusSchema>;

const outdatedContentSchema = object({
  /** The content's directory: `annotations`, `guides`, `deadlines`, `drafts` or `checklists`. */
  kind: string().required(),
  contentId: string().required(),
  title: string().required(),
  provisionId: string().required(),
  citationLabel: string().required(),
  /** Null when this database never held the wording that the content was written from. */
  oldText: string().nullable().defined(),
  /** Null when the provision is no longer in force. */
  newText: string().nullable().defined(),
});

export type OutdatedContent = InferType<typeof outdatedContentSchema>;

export const legislationReportSchema = object({
  acts: array(actStatusSchema).required(),
  outdatedContent: array(outdatedContentSchema).required(),
});

export type LegislationReport = InferType<typeof legislationReportSchema>;
