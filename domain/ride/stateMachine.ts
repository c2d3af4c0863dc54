export type RideStatus =
  'requested' | 'accepted' | 'arrived' | 'started' | 'completed' | 'cancelled' | 'no_driver';

const NEXT_STATUSES: Record<RideStatus, readonly RideStatus[]> = {
  requested: ['accepted', 'cancelled', 'no_driver'],
  accepted: ['arrived', 'cancelled'],
  arrived: ['started', 'cancelled'],
  started: ['completed'],
  completed: [],
  cancelled: [],
  no_driver: [],
};

export const RIDE_STATUSES = Object.keys(NEXT_STATUSES) as RideStatus[];

export function canTransition(from: RideStatus, to: RideStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

export function isActiveStatus(status: RideStatus): boolean {
  return NEXT_STATUSES[status].length > 0;
}
