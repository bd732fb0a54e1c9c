import type { AnswerMetrics, Statistics } from '@legal-rights/contracts/admin/statistics';
import { KYIV_TIME_ZONE } from '@legal-rights/contracts/quota';
import type { DatabaseContext } from '../../context.ts';

/** ROLLUP adds a row of totals, whose `date` is null and which sorts first. */
const STATISTICS_QUERY = `
  WITH days AS (
    SELECT ($1::timestamptz AT TIME ZONE $2)::date - age AS day FROM generate_series(0, $3::int - 1) age
  ), answers AS (
    SELECT ("createdAt" AT TIME ZONE $2)::date AS day, status, "inputMode", outcome, rating,
      CASE WHEN "inputMode" <> 'document' THEN "latencyMs" END AS latency
    FROM "Message"
    WHERE role = 'assistant' AND "createdAt" >= (SELECT min(day)::timestamp AT TIME ZONE $2 FROM days)
  )
  SELECT to_char(day, 'YYYY-MM-DD') AS date,
    count(status)::int AS "questionCount",
    count(*) FILTER (WHERE "inputMode" = 'text')::int AS "textCount",
    count(*) FILTER (WHERE "inputMode" = 'voice')::int AS "voiceCount",
    count(*) FILTER (WHERE "inputMode" = 'document')::int AS "documentCount",
    count(*) FILTER (WHERE outcome = 'answered')::int AS "answeredCount",
    count(*) FILTER (WHERE outcome = 'off_topic')::int AS "offTopicCount",
    count(*) FILTER (WHERE outcome = 'not_covered')::int AS "notCoveredCount",
    count(*) FILTER (WHERE status = 'failed')::int AS "failedCount",
    count(*) FILTER (WHERE rating = 'up')::int AS "ratedUpCount",
    count(*) FILTER (WHERE rating = 'down')::int AS "ratedDownCount",
    percentile_disc(0.5) WITHIN GROUP (ORDER BY latency) AS "medianLatencyMs",
    percentile_disc(0.95) WITHIN GROUP (ORDER BY latency) AS "p95LatencyMs"
  FROM days LEFT JOIN answers USING (day)
  GROUP BY ROLLUP (day)
  ORDER BY day NULLS FIRST`;

export async function getStatistics(context: DatabaseContext, dayCount: number): Promise<Statistics> {
  const { rows } = await context.pool.query<AnswerMetrics & { date: string }>(STATISTICS_QUERY, [
    context.clock.now(),
    KYIV_TIME_ZONE,
    dayCount,
  ]);
  const { date, ...totals } = rows[0]!;
  return { totals, days: rows.slice(1) };
}
