import type { ErrorEvent } from '@sentry/react-native';

/** Applied in order. */
const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/\b([a-z]+:\/\/[^\s/?#]*)[^\s"')]*/gi, '$1'],
  [/\beyJ[\w-]+\.[\w-]+\.[\w-]*/g, '[token]'],
  [/[\w.+-]+@[\w.-]+/g, '[address]'],
  [/(?=[\w-]*\d)[\w-]{20,}/g, '[token]'],
  [/-?\d{1,3}\.\d{3,}/g, '[position]'],
  [/\+?\d(?:[ -]?\d){9,}/g, '[phone]'],
  [/\b(?:\d{4}|\d{6})\b/g, '[code]'],
];

function redactText(text: string | undefined): string | undefined {
  return (
    text && REDACTIONS.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text)
  );
}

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
