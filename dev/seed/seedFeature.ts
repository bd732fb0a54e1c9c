import type { Feature } from '../../apps/server/src/feature.ts';
import {
  createOperator,
  type OperatorAccount,
} from '../../apps/server/src/features/operators/operatorAccounts.ts';
import { seedLawyers } from './seedLawyers.ts';

export const DEV_OPERATOR: OperatorAccount = {
  email: 'operator@example.com',
  fullName: 'Тестовий оператор',
  password: 'development',
};

/** Adds the development operator and fictional lawyers, once per database. */
export const seedFeature: Feature = {
  name: 'Seed data',
  async start(context) {
    // Two servers that start together would both seed. Closing the connection releases the lock.
    const client = await context.pool.connect();
    try {
      await client.query("SELECT pg_advisory_lock(hashtext('seed'))");
      if (await context.db.orm.public.Operator.where({ email: DEV_OPERATOR.email }).first()) return;
      await seedLawyers(context, await createOperator(context, DEV_OPERATOR));
    } finally {
      client.release(true);
    }
  },
};
