import * as Sentry from '@sentry/react-native';

import { redactCrashEvent } from '@/services/device/redactCrashEvent';

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** Starts Sentry, which then also reports uncaught errors and native crashes. Without `dsn`, nothing is sent. */
export function createCrashReporter(dsn: string | null): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs hold URLs, labels and log lines, and those of a native crash bypass beforeSend.
      maxBreadcrumbs: 0,
      beforeSend: redactCrashEvent,
    });
  }
  return { reportError: (error) => void Sentry.captureException(error) };
}
