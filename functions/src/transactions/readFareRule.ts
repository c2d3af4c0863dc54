import type { VehicleType } from '@/domain/account/vehicle';
import { DEFAULT_FARE_RULES } from '@/domain/money/fares';
import type { FareRule } from '@/domain/money/types';
import type { DocumentReader } from '@/functions/src/transactions/requireDocuments';

/** Returns the operator's rule, or the default until the operator has stored one. */
export async function readFareRule(reader: DocumentReader, vehicleType: VehicleType): Promise<FareRule> {
  const { baseFare, perKm, perMin, minFare, cancelFee } = {
    ...DEFAULT_FARE_RULES[vehicleType],
    ...(await reader.get('fareRules', vehicleType)),
  };
  return { vehicleType, baseFare, perKm, perMin, minFare, cancelFee };
}
