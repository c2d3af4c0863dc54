export const VEHICLE_TYPES = ['bike', 'auto', 'cab'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export interface Vehicle {
  vehicleType: VehicleType;
  /** Upper case, with no separators. */
  regNumber: string;
  makeModel: string;
  licenceNo: string;
}
