import { readFileSync } from 'node:fs';

/** Counts the billed `get` and `exists` calls in the rules of `collection`, which the emulator does not report. */
export function countRuleLookups(collection: string) {
  const [rules] = new RegExp(`match /${collection}/.*?\\n {4}}`, 's').exec(
    readFileSync('firestore.rules', 'utf8'),
  )!;
  return rules.match(/\b(get|exists)\(\//g)?.length ?? 0;
}
