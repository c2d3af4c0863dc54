import { VEHICLE_TYPES } from '@/domain/account/vehicle';
import type { OperationResult } from '@/domain/api/operations';
import type { FareRule } from '@/domain/money/types';
import { listChangedFareFields } from '@/domain/operator/fareRules';
import type { FareRuleRecord } from '@/domain/operator/records';
import type { UserContext } from '@/functions/src/context';
import { createAuditEntry } from '@/functions/src/transactions/auditLog';
import { readFareRule } from '@/functions/src/transactions/readFareRule';
import type { DocumentReader } from '@/functions/src/transactions/requireDocuments';

async function readFareRuleRecord(
  reader: DocumentReader,
  vehicleType: FareRule['vehicleType'],
): Promise<FareRuleRecord> {
  const [rule, storedRule] = await Promise.all([
    readFareRule(reader, vehicleType),
    reader.get('fareRules', vehicleType),
  ]);
  return { rule, isDefault: !storedRule };
}

export async function getFareRules({ db }: UserContext): Promise<OperationResult<'getFareRules'>> {
  return {
    rules: await Promise.all(VEHICLE_TYPES.map((vehicleType) => readFareRuleRecord(db, vehicleType))),
  };
}

export function setFareRule(context: UserContext, rule: FareRule): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const { rule: previousRule, isDefault } = await readFareRuleRecord(transaction, rule.vehicleType);
    if (!isDefault && listChangedFareFields(previousRule, rule).length === 0) return;
    transaction.set('fareRules', { ...rule, id: rule.vehicleType });
    createAuditEntry(context, transaction, { action: 'fareRuleChanged', fareChange: { previousRule, rule } });
  });
}
