import { Client } from 'pg';
import { OperationalError } from '../logging/OperationalError.ts';

export const CONNECTION_TIMEOUT_MS = 10_000;

function describeConnectionError(
  { host, port, user, database }: Client,
  error: NodeJS.ErrnoException,
): string {
  switch (error.code) {
    case 'ECONNREFUSED':
      return `PostgreSQL refused the connection at ${host}:${port}. Start it or correct DATABASE_URL.`;
    case '28P01':
    case '28000':
      return `PostgreSQL rejected user "${user}". Correct the user and password in DATABASE_URL.`;
    case '3D000':
      return `Database "${database}" does not exist. Create it or correct DATABASE_URL.`;
    default:
      return `Cannot connect to PostgreSQL at ${host}:${port} (${error.message}). Check DATABASE_URL.`;
  }
}

/** Opens a connection outside the pool, for `await using`. A failure says in one line what to do. */
export async function connectClient(databaseUrl: string): Promise<Client & AsyncDisposable> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new OperationalError(describeConnectionError(client, error as Error), { cause: error });
  }
  return Object.assign(client, { [Symbol.asyncDispose]: () => client.end() });
}
