import type { Vehicle } from '@/domain/account/vehicle';

export interface SeedAccount {
  /** E.164. */
  phone: string;
  name: string;
  /** Makes the account an approved driver. */
  vehicle?: Vehicle;
  isOperator?: boolean;
  /** A top-up in paise. */
  walletBalance?: number;
}

export const TEST_LOGINS: (SeedAccount & { label: string })[] = [
  { label: 'Rider', phone: '+919000000001', name: 'Asha Rao', walletBalance: 50_000 },
  {
    label: 'Driver',
    phone: '+919000000002',
    name: 'Manjunath Gowda',
    vehicle: {
      vehicleType: 'auto',
      regNumber: 'KA01TT0002',
      makeModel: 'Bajaj RE',
      licenceNo: 'KA0120200000002',
    },
  },
  { label: 'Operator', phone: '+919000000003', name: 'Farah Khan', isOperator: true },
];
