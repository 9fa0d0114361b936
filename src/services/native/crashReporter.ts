import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../crashReporter';

const SENSITIVE_PATTERNS = [
  /\?\S+=\S*/g, // Query strings: coordinates, search text and media signatures.
  /[^\s@"'<>]+@[^\s@"'<>]+/g, // Email addresses and encoded polylines.
  /-?\d+\.\d{3,}/g, // Coordinates.
  /\b\d+\/\d+\/\d+\b/g, // Tile coordinates.
  /\b\d{6}\b/g, // Sign-in codes.
  /[\w.-]{32,}/g, // Tokens and IDs.
];

function redactText(text: string | undefined): string | undefined {
  return (
    text &&
    SENSITIVE_PATTERNS.reduce((result, pattern) => result.replace(pattern, '[redacted]'), text)
  );
}

function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const values = event.exception?.values?.map(exception => ({
    ...exception,
    value: redactText(exception.value),
  }));
  return {
    ...event,
    message: redactText(event.message),
    exception: values && { values },
    breadcrumbs: undefined,
    // Holds the properties of a thrown value that is not an Error.
    extra: undefined,
    request: undefined,
    user: undefined,
  };
}

/** Without a DSN, Sentry is not initialised and reports are dropped. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { reportError() {} };
  }
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
    // Breadcrumbs record request URLs, hence coordinates. Native ones bypass beforeBreadcrumb.
    beforeBreadcrumb: () => null,
    enableNetworkBreadcrumbs: false,
    enableAutoBreadcrumbTracking: false,
    beforeSend: scrubEvent,
  });
  return { reportError: error => void Sentry.captureException(error) };
}
