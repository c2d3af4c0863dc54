import type { OperationInput, OperationResult } from '@/domain/api/operations';
import type { ServerContext } from '@/functions/src/context';
import { getOrCreateUid } from '@/functions/src/db/authUsers';
import { consumeCode } from '@/functions/src/transactions/signInCodes';

export async function verifyCode(
  context: ServerContext,
  { phone, code }: OperationInput<'verifyCode'>,
): Promise<OperationResult<'verifyCode'>> {
  const { auth } = context;
  await consumeCode(context, { phone, purpose: 'signInCode', code });
  return { token: await auth.createCustomToken(await getOrCreateUid(auth, phone)) };
}
