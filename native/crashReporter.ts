import * as Sentry from '@sentry/react-native';
import {omit, pick} from 'es-toolkit';
import type {CrashReporter} from '../src/services/types';

/** Keeps error types, stack frames and device facts. Messages and extra data can quote business records. */
function removeBusinessData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...omit(event, ['breadcrumbs', 'extra', 'request']),
    user: event.user && pick(event.user, ['id']),
    contexts:
      event.contexts && pick(event.contexts, ['app', 'device', 'os', 'react_native_context']),
    exception: event.exception && {
      values: event.exception.values?.map(exception => ({...exception, value: exception.type})),
    },
  };
}

export function createCrashReporter(dsn: string | undefined): CrashReporter {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Breadcrumbs record console output, URLs and touched labels. This option also reaches the native SDKs.
    maxBreadcrumbs: 0,
    beforeSend: removeBusinessData,
  });
  return {
    setUserId: id => Sentry.setUser(id ? {id} : null),
    reportError: error => void Sentry.captureException(error),
    reportFailedCall(operationName, errorCode) {
      Sentry.captureMessage(`${operationName} failed with ${errorCode}`, {
        level: errorCode === 'core.internal' ? 'error' : 'info',
        fingerprint: [operationName, errorCode],
      });
    },
  };
}
