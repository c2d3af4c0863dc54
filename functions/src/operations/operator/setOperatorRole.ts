import { OperationError } from '@/domain/api/errors';
import type { ServerContext } from '@/functions/src/context';
import { queryUserByPhone } from '@/functions/src/db/queries/operatorQueries';
import { createAuditEntry } from '@/functions/src/transactions/auditLog';

/** The only writer of isOperator after sign-up. No callable reaches it. Returns the user's name. */
export function setOperatorRole(
  { db, clock }: Pick<ServerContext, 'db' | 'clock'>,
  phone: string,
  isOperator: boolean,
): Promise<string> {
  return db.runTransaction(async (transaction) => {
    const [user] = await transaction.query(queryUserByPhone(phone));
    if (!user)
      throw new OperationError('not_found', `no profile has phone ${phone}; sign up in the app first`);
    if (user.isOperator !== isOperator) {
      transaction.update('users', user.id, { isOperator });
      createAuditEntry({ uid: null, clock }, transaction, {
        action: isOperator ? 'operatorGranted' : 'operatorRevoked',
        userId: user.id,
      });
    }
    return user.name;
  });
}
