import type { Scalars } from '@prisma/orm-postgres/components/runtime';
import postgres, { type PostgresClient, type PostgresTransactionContext } from '@prisma/orm-postgres/runtime';
import { contractFromJson } from '@prisma/orm-postgres/static';
import type { Pool } from 'pg';
import type { Contract, models } from './contract.d.ts';
import contractJson from './contract.json' with { type: 'json' };

export type Database = PostgresClient<Contract>;

/** Inside a transaction, query only through it: waiting for a second pooled connection can deadlock. */
export type Transaction = PostgresTransactionContext<Contract>;

export type Queryable = Database | Transaction;

/** The columns of a model, such as `Row<'User'>`. */
export type Row<Name extends keyof typeof models.public> = Scalars<(typeof models.public)[Name]>;

const contract = contractFromJson<Contract>(contractJson);

export function createDatabase(pool: Pool): Database {
  return postgres({ contract, pg: pool });
}

/** Has no connection. Preparing a frequent query with it, once at module load, halves the query's CPU time. */
export const queryBuilder: Database = postgres({ contract });

/** What a prepared query runs on. */
export function getQueryTarget(db: Queryable): Transaction | ReturnType<Database['runtime']> {
  return 'runtime' in db ? db.runtime() : db;
}
