import type { SeedAccount } from '@/dev/seed/testLogins';
import type { VehicleType } from '@/domain/account/vehicle';

const DRIVERS: [name: string, vehicleType: VehicleType, makeModel: string][] = [
  ['Kiran Kumar', 'bike', 'Honda Activa'],
  ['Imran Pasha', 'bike', 'TVS Jupiter'],
  ['Basavaraj Patil', 'auto', 'Bajaj RE'],
  ['Lakshmi Devi', 'auto', 'Piaggio Ape'],
  ['Joseph Thomas', 'cab', 'Maruti Dzire'],
  ['Suresh Reddy', 'cab', 'Toyota Etios'],
];

export const SIMULATED_DRIVERS: SeedAccount[] = DRIVERS.map(([name, vehicleType, makeModel], index) => ({
  phone: `+91900000010${index}`,
  name,
  vehicle: { vehicleType, makeModel, regNumber: `KA01TT010${index}`, licenceNo: `KA012020000010${index}` },
}));

export const SIMULATED_RIDERS: SeedAccount[] = ['Priya Nair', 'Rahul Verma'].map((name, index) => ({
  phone: `+91900000020${index}`,
  name,
}));
