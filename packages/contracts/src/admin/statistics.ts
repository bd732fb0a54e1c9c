import { array, number, object, string, type InferType } from 'yup';

const MAX_DAY_COUNT = 90;

/** Query of `GET /admin/api/statistics`. The period ends today, in Kyiv time. */
export const statisticsQuerySchema = object({
  dayCount: number().integer().min(1).max(MAX_DAY_COUNT).default(30),
});

const countSchema = number().integer().required();

const answerMetricsSchema = object({
  /** Includes document analyses and pending answers. */
  questionCount: countSchema,
  textCount: countSchema,
  voiceCount: countSchema,
  documentCount: countSchema,
  answeredCount: countSchema,
  offTopicCount: countSchema,
  notCoveredCount: countSchema,
  failedCount: countSchema,
  ratedUpCount: countSchema,
  ratedDownCount: countSchema,
  /** Excludes document analyses. Null without a completed answer. */
  medianLatencyMs: number().nullable().defined(),
  p95LatencyMs: number().nullable().defined(),
});

export type AnswerMetrics = InferType<typeof answerMetricsSchema>;

export const statisticsSchema = object({
  totals: answerMetricsSchema.required(),
  /** One item per calendar day, oldest first. `date` is YYYY-MM-DD. */
  days: array(answerMetricsSchema.shape({ date: string().required() })).required(),
});

export type Statistics = InferType<typeof statisticsSchema>;
