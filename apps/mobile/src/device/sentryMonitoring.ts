import { captureEvent, captureException, init, setUser, type ErrorEvent } from '@sentry/react-native';
import type { Monitoring } from './monitoring';

/** Exception messages, breadcrumbs and request data can embed what the user typed. */
function removeUserText(event: ErrorEvent): ErrorEvent {
  for (const exception of event.exception?.values ?? []) {
    delete exception.value;
    // The SDK parses the lines of a message as frames too, such as a map link. A real frame has a position.
    exception.stacktrace &&= {
      frames: exception.stacktrace.frames?.filter(({ colno }) => colno !== undefined),
    };
  }
  // A thrown string also becomes the event's message.
  if (event.exception) delete event.message;
  return { ...event, breadcrumbs: undefined, extra: undefined, request: undefined };
}

/** Without `dsn`, the SDK sends nothing. */
export function createSentryMonitoring(dsn: string | undefined): Monitoring {
  init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: removeUserText });
  return {
    setUserId(userId) {
      setUser(userId === null ? null : { id: userId });
    },
    reportError(error) {
      captureException(error);
    },
    reportFailedCall({ route, reason, status }) {
      captureEvent({
        message: `${route} failed: ${reason}`,
        level: 'warning',
        tags: { route, reason, status },
        fingerprint: [route, reason],
      });
    },
  };
}
