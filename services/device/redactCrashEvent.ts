import type { ErrorEvent } from '@sentry/react-native';

import { redactText } from '@/domain/redactText';

/** Keeps stack traces and device details, drops the free-form fields and redacts the messages. */
export function redactCrashEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    breadcrumbs: undefined,
    extra: undefined,
    logentry: undefined,
    request: undefined,
    user: undefined,
    message: redactText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
  };
}
