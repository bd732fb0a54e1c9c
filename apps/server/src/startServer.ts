import type { Hono } from 'hono';
import { object, type AnyObjectSchema } from 'yup';
import { parseConfiguration } from './configuration/parseConfiguration.ts';
import { serverConfigurationSchema } from './configuration/serverConfiguration.ts';
import type { Adapters, BaseContext, ServerContext } from './context.ts';
import { createBaseContext } from './createBaseContext.ts';
import type { DatabaseContextOptions } from './createDatabaseContext.ts';
import type { Feature } from './feature.ts';
import { createApp } from './http/createApp.ts';
import { listenForRequests } from './http/listenForRequests.ts';
import { startJobs } from './jobs/startJobs.ts';
import { OperationalError } from './logging/OperationalError.ts';

export interface ServerOptions extends DatabaseContextOptions {
  features: Feature[];
  /** Variables of this entry point's adapters. They are validated with all others, before anything starts. */
  adapterConfigurationSchemas?: AnyObjectSchema[];
  /** Leaves a migrated database at `databaseUrl`. */
  prepareDatabase: (databaseUrl: string) => Promise<void>;
  createAdapters: (context: BaseContext) => Adapters | Promise<Adapters>;
}

export interface RunningServer {
  app: Hono;
  context: ServerContext;
  port: number;
  /** Stops listening, waits for active requests and jobs, and closes the connections. */
  close: () => Promise<void>;
}

/** The start-up sequence of the production, development and test servers. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { environment, features, adapterConfigurationSchemas = [] } = options;
  const schemas = [
    serverConfigurationSchema,
    ...adapterConfigurationSchemas,
    ...features.flatMap((feature) => feature.configurationSchema ?? []),
  ];
  parseConfiguration(
    object(Object.fromEntries(schemas.flatMap(({ fields }) => Object.entries(fields)))),
    environment,
  );
  const configuration = parseConfiguration(serverConfigurationSchema, environment);
  await options.prepareDatabase(configuration.DATABASE_URL);

  const baseContext = createBaseContext(options);
  const close = (): Promise<void> => baseContext.resources.disposeAsync();
  try {
    const context = { ...baseContext, ...(await options.createAdapters(baseContext)) };
    const app = createApp(context, features);
    for (const feature of features) await feature.start?.(context);
    await startJobs(
      context,
      features.flatMap((feature) => feature.jobs ?? []),
    );
    const port = await listenForRequests(context, app, {
      host: configuration.HOST,
      port: configuration.PORT,
      variableNames: 'HOST and PORT',
    });
    context.logger.info({ port }, 'Server started');
    return { app, context, port, close };
  } catch (error) {
    // `runMain` prints an `OperationalError` as the only line.
    if (!(error instanceof OperationalError)) baseContext.logger.fatal({ err: error }, 'Start-up failed');
    await close();
    throw error;
  }
}
