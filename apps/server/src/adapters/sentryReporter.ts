import { defaultStackParser, makeNodeTransport, NodeClient, type Event, type Exception } from '@sentry/node';
import { levels } from 'pino';
import { object, string } from 'yup';
import packageJson from '../../package.json' with { type: 'json' };
import { parseConfiguration, type Environment } from '../configuration/parseConfiguration.ts';
import type { ErrorReporter } from '../logging/errorReporter.ts';
import type { SerializedError } from '../logging/serializeError.ts';

const FLUSH_TIMEOUT_MS = 2000;

export const sentryConfigurationSchema = object({
  SENTRY_DSN: string().matches(
    /^https?:\/\/\w+@[\w.-]+(:\d+)?(\/[\w.-]+)*\/\d+$/,
    '${path} must be a DSN such as https://key@sentry.example.com/1',
  ),
  SENTRY_ENVIRONMENT: string().default('production'),
  SENTRY_RELEASE: string().default(packageJson.version),
});

interface LogEntry {
  level: number;
  msg: string;
  err?: SerializedError;
  userId?: string;
  method?: string;
  route?: string;
  status?: number;
  job?: string;
}

/** Sentry expects the root cause first. */
function convertToExceptions(error?: SerializedError): Exception[] {
  if (!error) return [];
  const { type, message, code, stack = '', cause } = error;
  return [
    ...convertToExceptions(cause),
    { type, value: message ?? code, stacktrace: { frames: defaultStackParser(stack) } },
  ];
}

function convertToEvent({ level, msg, err, userId, method, route, status, job }: LogEntry): Event {
  return {
    level: level === levels.values.fatal ? 'fatal' : 'error',
    message: msg,
    exception: { values: convertToExceptions(err) },
    user: { id: userId },
    tags: { route: route && `${method} ${route}`, status, job, code: err?.code },
  };
}

/** Without `SENTRY_DSN`, the client sends nothing. */
export function createSentryReporter(environment: Environment): ErrorReporter {
  const configuration = parseConfiguration(sentryConfigurationSchema, environment);
  const client = new NodeClient({
    dsn: configuration.SENTRY_DSN,
    environment: configuration.SENTRY_ENVIRONMENT,
    release: configuration.SENTRY_RELEASE,
    transport: makeNodeTransport,
    stackParser: defaultStackParser,
    // The SDK's instrumentation records request bodies, queries and prompts.
    integrations: [],
    enableRuntimeChannelInjection: false,
  });
  return {
    write: (line) => client.captureEvent(convertToEvent(JSON.parse(line) as LogEntry)),
    async flushReports() {
      await client.flush(FLUSH_TIMEOUT_MS);
    },
  };
}
