import * as Sentry from '@sentry/react-native';

// The engine writes these messages from identifiers. Any other may quote an address, a token or
// a user's text.
const ENGINE_ERROR_TYPES = ['TypeError', 'ReferenceError'];

function removeUserData({ user, request, extra, message, breadcrumbs, ...event }, hint) {
  const errorCode = hint.originalException?.code ?? 'Message removed';
  const values = event.exception?.values?.map((exception) =>
    ENGINE_ERROR_TYPES.includes(exception.type)
      ? exception
      : { ...exception, value: String(errorCode) },
  );
  return { ...event, exception: values && { values } };
}

/** Starts Sentry, which drops events that it cannot send. Without `dsn` it sends nothing. */
export function startCrashReporter(dsn) {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    enableNative: Boolean(dsn),
    sendDefaultPii: false,
    // A session reports every launch, with an installation id. Only failures may be sent.
    enableAutoSessionTracking: false,
    // Breadcrumbs record URLs, console output and the labels of what was tapped.
    maxBreadcrumbs: 0,
    // The native SDKs send these reports themselves, without passing them through `beforeSend`.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    beforeSend: removeUserData,
  });
  return { reportError: (error) => Sentry.captureException(error) };
}
