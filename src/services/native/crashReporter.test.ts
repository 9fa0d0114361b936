import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example.com/1';

function getSentryOptions() {
  createCrashReporter(DSN);
  return Sentry.init.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('leaves Sentry off without a DSN', () => {
  createCrashReporter('').reportError(new Error('Failure'));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('reports an error with a DSN', () => {
  const error = new Error('Failure');

  createCrashReporter(DSN).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('records neither JavaScript nor native breadcrumbs', () => {
  const options = getSentryOptions();

  expect(options.beforeBreadcrumb({ category: 'xhr' })).toBeNull();
  expect(options).toMatchObject({
    enableNetworkBreadcrumbs: false,
    enableAutoBreadcrumbTracking: false,
  });
});

test('removes the breadcrumbs, extra data, request and user from an event', () => {
  const event = { level: 'error', breadcrumbs: [{}], extra: {}, request: {}, user: {} };

  expect(getSentryOptions().beforeSend(event)).toEqual({ level: 'error' });
});

test.each([
  ['GET /geocode?q=NP20+4FP failed', 'GET /geocode[redacted] failed'],
  ['Invalid point 51.58412, -2.99771', 'Invalid point [redacted], [redacted]'],
  ['Missing tile 15/16111/10888', 'Missing tile [redacted]'],
  ['No account for sam@example.com', 'No account for [redacted]'],
  ['Code 123456 expired', 'Code [redacted] expired'],
  ['Bearer eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln', 'Bearer [redacted]'],
  ['Request failed with status code 500', 'Request failed with status code 500'],
])('sends the error message "%s" as "%s"', (value, expectedValue) => {
  const event = getSentryOptions().beforeSend({ exception: { values: [{ value }] } });

  expect(event.exception.values[0].value).toBe(expectedValue);
});
