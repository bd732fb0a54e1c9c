import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Row } from '../../database/database.ts';
import type { UserTransaction } from '../../database/runUserTransaction.ts';
import { ApiError } from '../../http/ApiError.ts';
import { OperationalError } from '../../logging/OperationalError.ts';
import { getQuota } from './getQuota.ts';
import { getQuotaPeriod } from './getQuotaPeriod.ts';
import { getEffectivePlan } from './plan.ts';

/** Reserves one question of the current Kyiv month for `ttlMs`. Throws `quota_exhausted` or `soft_cap_reached`. */
export async function reserveQuestion(
  { transaction, user, now }: UserTransaction,
  ttlMs: number,
): Promise<Row<'QuotaReservation'>> {
  const { limit, remaining } = await getQuota(transaction, user, now);
  if (remaining === 0) {
    const errorCode = getEffectivePlan(user, now) === 'pro' ? 'soft_cap_reached' : 'quota_exhausted';
    throw new ApiError(errorCode, `The limit of ${limit} questions a month is reached`);
  }
  return transaction.orm.public.QuotaReservation.create({
    userId: user.id,
    periodMonth: getQuotaPeriod(now).periodMonth,
    expiresAt: addMilliseconds(now, ttlMs),
  });
}

export async function releaseReservation(
  { transaction }: UserTransaction,
  reservationId: string,
): Promise<void> {
  await transaction.orm.public.QuotaReservation.where({ id: reservationId }).deleteAndCount();
}

/** Charges the month in which the question was reserved. The caller checks that the reservation is unexpired. */
export async function commitReservation(
  { transaction }: UserTransaction,
  reservationId: string,
): Promise<void> {
  const { affectedRows } = await transaction.execute(
    transaction.raw.sql`
      WITH reservation AS (DELETE FROM "QuotaReservation" WHERE id = ${reservationId}::uuid RETURNING *)
      INSERT INTO "QuotaPeriod" ("userId", "periodMonth", "questionsUsed")
      SELECT "userId", "periodMonth", 1 FROM reservation
      ON CONFLICT ("userId", "periodMonth") DO UPDATE SET "questionsUsed" = "QuotaPeriod"."questionsUsed" + 1`
      .affectedCount()
      .build(),
  );
  if (affectedRows !== 1) throw new OperationalError(`Reservation ${reservationId} does not exist`);
}
