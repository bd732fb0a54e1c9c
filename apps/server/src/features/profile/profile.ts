import type { Profile } from '@legal-rights/contracts/profile';
import type { BaseContext } from '../../context.ts';
import type { Row } from '../../database/database.ts';
import { getQuota } from '../quota/getQuota.ts';
import { getEffectivePlan } from '../quota/plan.ts';

export async function getProfile(context: BaseContext, user: Row<'User'>): Promise<Profile> {
  const now = context.clock.now();
  return {
    id: user.id,
    phone: user.phone,
    email: user.email,
    displayName: user.displayName,
    plan: getEffectivePlan(user, now),
    proExpiresAt: user.proExpiresAt?.toISOString() ?? null,
    quota: await getQuota(context.db, user, now),
  };
}

export async function updateProfile(
  context: BaseContext,
  user: Row<'User'>,
  changes: { email: string | null } | { displayName: string | null },
): Promise<Profile> {
  await context.db.orm.public.User.where({ id: user.id }).updateAndCount(changes);
  return getProfile(context, { ...user, ...changes });
}
