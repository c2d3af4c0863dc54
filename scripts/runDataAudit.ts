import { auditData } from '@/functions/src/operations/audit/auditData';
import { connectProject } from '@/scripts/connectProject';

async function main(): Promise<void> {
  const { projectId, firestore } = connectProject();
  const { documentCount, violations } = await auditData(firestore, Date.now());
  for (const { invariant, message } of violations) console.log(`${invariant}: ${message}`);
  console.log(`${violations.length} violations in ${documentCount} documents of ${projectId}`);
  if (violations.length > 0) process.exitCode = 1;
}

main().catch((error: Error) => {
  console.error(`The audit did not finish: ${error.message}`);
  process.exitCode = 2;
});
