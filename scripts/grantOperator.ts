import { parseArgs } from 'node:util';

import { phoneSchema } from '@/domain/account/phone';
import { normalizeLine } from '@/domain/normalizeText';
import { Database } from '@/functions/src/db/database';
import { setOperatorRole } from '@/functions/src/operations/operator/setOperatorRole';
import { connectProject } from '@/scripts/connectProject';

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { revoke: { type: 'boolean' } },
  });
  // The shell splits an unquoted number such as +91 98450 12345.
  const phoneText = positionals.join(' ');
  if (!phoneSchema.isValidSync(phoneText)) {
    throw new Error(`PHONE must be an Indian mobile number, received ${JSON.stringify(phoneText)}`);
  }
  const { projectId, firestore } = connectProject();

  const phone = phoneSchema.cast(phoneText);
  const db = new Database(firestore);
  const name = await setOperatorRole({ db, clock: Date }, phone, !values.revoke);
  console.log(
    `${normalizeLine(name)} (${phone}) is ${values.revoke ? 'not ' : ''}an operator of ${projectId}`,
  );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
