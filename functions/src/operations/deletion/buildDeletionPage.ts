import type { ParseKeys, TFunction } from 'i18next';
import { ValidationError } from 'yup';

import { getDeletionDueTime } from '@/domain/account/deletion';
import { phoneSchema } from '@/domain/account/phone';
import { signInCodeSchema } from '@/domain/account/signInCode';
import { OperationError, type ErrorCode } from '@/domain/api/errors';
import type { ServerContext } from '@/functions/src/context';
import { ignoreMissingAuthUser } from '@/functions/src/db/authUsers';
import { queueDataDeletion } from '@/functions/src/operations/deletion/deletionRequests';
import { renderCodePage, renderOutcomePage, renderPhonePage } from '@/functions/src/pages/deletionPages';
import type { PageRequest, PublicPage } from '@/functions/src/pages/renderPage';
import { consumeCode, sendCode } from '@/functions/src/transactions/signInCodes';
import { i18n } from '@/locales';
import { translateError } from '@/locales/translateError';
import { translateMessage } from '@/locales/translateMessage';

const MAX_FIELD_LENGTH = 64;
const HTTP_STATUSES: Partial<Record<ErrorCode, number>> = { rate_limited: 429, sms_failed: 503 };

function readField(value: unknown): string {
  return typeof value === 'string' ? value.slice(0, MAX_FIELD_LENGTH) : '';
}

/** Rethrows any error that is not a refusal. */
function describeRefusal(t: TFunction, error: unknown): { status: number; message: string } {
  if (error instanceof ValidationError)
    return { status: 400, message: translateMessage(t, error.message as ParseKeys, {}) };
  if (!(error instanceof OperationError)) throw error;
  return { status: HTTP_STATUSES[error.code] ?? 400, message: translateError(t, error) };
}

/** Returns when the account will be deleted, or null if `phone` has no profile. */
async function queueDeletionByPhone(context: ServerContext, phone: string): Promise<number | null> {
  const authUser = await ignoreMissingAuthUser(context.auth.getUserByPhoneNumber(phone));
  if (!authUser) return null;
  if (await context.db.get('users', authUser.uid))
    return getDeletionDueTime(await queueDataDeletion(context, authUser.uid));
  // The user never finished profile setup, so the Auth user is all that is stored.
  await ignoreMissingAuthUser(context.auth.deleteUser(authUser.uid));
  return null;
}

/** Whether a number has an account shows only after its code is verified. */
export async function buildDeletionPage(
  context: ServerContext,
  { method, params, language }: PageRequest,
): Promise<PublicPage> {
  const t = i18n.getFixedT(language);
  if (method === 'GET') return renderPhonePage(t);
  const typedPhone = readField(params.phone);
  const isCodeStep = params.code !== undefined && phoneSchema.isValidSync(typedPhone);
  try {
    const phone = phoneSchema.validateSync(typedPhone);
    if (!isCodeStep) {
      await sendCode(context, { phone, purpose: 'deletionCode', language });
      return renderCodePage(t, phone);
    }
    const code = signInCodeSchema.validateSync(readField(params.code));
    await consumeCode(context, { phone, purpose: 'deletionCode', code });
    return renderOutcomePage(t, await queueDeletionByPhone(context, phone));
  } catch (error) {
    const { status, message } = describeRefusal(t, error);
    return { ...(isCodeStep ? renderCodePage : renderPhonePage)(t, typedPhone, message), status };
  }
}
