import type { OperationInput } from '@/domain/api/operations';
import type { ServerContext } from '@/functions/src/context';
import { sendCode } from '@/functions/src/transactions/signInCodes';

export function requestCode(
  context: ServerContext,
  { phone, language }: OperationInput<'requestCode'>,
): Promise<void> {
  return sendCode(context, { phone, purpose: 'signInCode', language: language ?? 'en' });
}
