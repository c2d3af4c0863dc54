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

/** Replaces URL paths, tokens, e-mail and UPI addresses, positions, phone numbers and codes. */
export function redactText(text: string | undefined): string | undefined {
  return (
    text && REDACTIONS.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text)
  );
}
