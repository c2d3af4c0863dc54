import type { ParseKeys, TFunction } from 'i18next';

type MessageParams = Record<string, string | number>;

/** Translates a message whose key and parameters are data, so the compiler cannot match them to each other. */
export function translateMessage(t: TFunction, key: ParseKeys | ParseKeys[], params: MessageParams): string {
  const translate = t as (messageKey: typeof key, options: { replace: MessageParams }) => string;
  return translate(key, { replace: params });
}
