export const VEHICLE_TYPES = ['bike', 'auto', 'cab'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export interface Vehicle {
  vehicleType: VehicleType;
  /** Upper case, with no separators. */
  regNumber: string;
  makeModel: string;
  licenceNo: string;
}

/** Reserves a registration number for one account. `id` comes from `getRegistrationId`. */
export interface VehicleRegistration {
  id: string;
  userId: string;
}

/** Drops the leading zeros around the series letters, since KA01EK0171 and KA1EK171 are the same vehicle. */
export function getRegistrationId(regNumber: string): string {
  return /^[A-Z]{2}\d+$/.test(regNumber) ? regNumber : regNumber.replace(/([A-Z])0+(?=\d)/g, '$1');
}

/** Example: `KA01AB1234` gives `KA 01 AB 1234`, as on the plate. */
export function formatRegNumber(regNumber: string): string {
  return (regNumber.match(/[A-Z]+|\d+/g) ?? []).join(' ');
}

export function pickVehicle({ vehicleType, regNumber, makeModel, licenceNo }: Vehicle): Vehicle {
  return { vehicleType, regNumber, makeModel, licenceNo };
}

export function isSameVehicle(first: Vehicle, second: Vehicle): boolean {
  return JSON.stringify(pickVehicle(first)) === JSON.stringify(pickVehicle(second));
}
