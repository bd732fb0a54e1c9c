import { idSchema } from '@legal-rights/contracts/fields';
import type { Store } from '@legal-rights/contracts/subscriptions';
import type { Transaction } from '../../database/database.ts';
import { updatePlan } from './currentSubscription.ts';
import type { StoreSubscription } from './storeVerifier.ts';

interface SubscriptionSnapshot {
  store: Store;
  subscription: StoreSubscription;
  /** When the request to the store started. It orders concurrent snapshots. */
  verifiedAt: Date;
  /** The user who submitted the receipt, if any. */
  claimantId?: string;
}

/** Locks in id order, which prevents deadlocks. Returns the ids of the accounts that exist. */
async function lockUsers(transaction: Transaction, userIds: string[]): Promise<string[]> {
  const users = await transaction.orm.public.User.where(({ id }) => id.in(userIds))
    .orderBy(({ id }) => id.asc())
    .select('id')
    .forNoKeyUpdate()
    .all();
  return users.map(({ id }) => id);
}

/** Stores a snapshot and updates the affected plans. Returns the owner's id; without an owner, stores nothing. */
export async function saveSubscription(
  transaction: Transaction,
  { store, subscription, verifiedAt, claimantId }: SubscriptionSnapshot,
): Promise<string | undefined> {
  const { accountToken, supersededId, storeSubscriptionId, ...state } = subscription;
  const { Subscription } = transaction.orm.public;
  // A row lock cannot serialise two first claims, because the row does not exist yet.
  await transaction.execute(
    transaction.raw.sql`SELECT pg_advisory_xact_lock(hashtextextended(${storeSubscriptionId}, 0))`
      .affectedCount()
      .build(),
  );
  const storedRow = await Subscription.first({ store, storeSubscriptionId });
  if (storedRow && storedRow.lastVerifiedAt > verifiedAt) return storedRow.userId;
  const supersededRow = supersededId
    ? await Subscription.first({ store, storeSubscriptionId: supersededId })
    : null;

  // In order of precedence. The paying account is first because Apple reuses the identifier on resubscription.
  const candidateIds = [accountToken, storedRow?.userId, claimantId, supersededRow?.userId].filter((id) =>
    idSchema.required().isValidSync(id),
  );
  const userIds = await lockUsers(transaction, candidateIds);
  const userId = candidateIds.find((id) => userIds.includes(id));
  if (!userId) return undefined;

  const update = { ...state, userId, lastVerifiedAt: verifiedAt };
  const create = { ...update, store, storeSubscriptionId, createdAt: verifiedAt };
  await Subscription.upsert({ conflictOn: ['store', 'storeSubscriptionId'], create, update });
  if (supersededId) {
    // An unknown token is recorded too, so that another account cannot claim it later.
    await Subscription.upsert({
      conflictOn: ['store', 'storeSubscriptionId'],
      create: { ...create, storeSubscriptionId: supersededId, status: 'expired', isSuperseded: true },
      update: { status: 'expired', isSuperseded: true },
    });
  }
  for (const id of new Set([userId, storedRow?.userId, supersededRow?.userId])) {
    if (id) await updatePlan(transaction, id, verifiedAt);
  }
  return userId;
}
