import { createHash } from 'node:crypto';

/** Derives a document id that does not contain `subject`, which can be a phone number or a uid. */
export function hashDocumentId(subject: string): string {
  return createHash('sha256').update(subject).digest('hex');
}
