import type { CollectionName } from '@/domain/data/collections';
import type { Ride } from '@/domain/ride/ride';
import {
  anonymizeArray,
  anonymizeWhere,
  deleteOwnDocument,
  deleteWhere,
  deleteWithRide,
  moveOwnDocument,
  type DeletionStep,
} from '@/functions/src/operations/deletion/deletionSteps';

/** The steps that remove a user from a collection, or the reason why it needs none. */
export type DeletionTreatment<Name extends CollectionName> =
  [DeletionStep<Name>, ...DeletionStep<Name>[]] | { exemptionReason: string };

/** Two decimals are about 1 km. */
function coarsenDegrees(degrees: number): number {
  return Number(degrees.toFixed(2));
}

function anonymizeRider(ride: Ride): Partial<Ride> {
  return {
    riderFirstName: '',
    pickupLabel: ride.pickupLocality,
    pickupNote: null,
    pickupLat: coarsenDegrees(ride.pickupLat),
    pickupLng: coarsenDegrees(ride.pickupLng),
    dropLabel: ride.dropLocality,
    dropLat: coarsenDegrees(ride.dropLat),
    dropLng: coarsenDegrees(ride.dropLng),
    acceptPoint: null,
    path: [],
  };
}

/** The pickup and drop are the rider's data, so they stay until the rider is deleted. */
function anonymizeDriver(): Partial<Ride> {
  return { driver: null, acceptPoint: null, path: [] };
}

/** The operator's free text can name either party. */
function removeAuditNote(): { note: null } {
  return { note: null };
}

/** What data deletion does to each collection, in alphabetical order. A queried field needs its single-field index. */
export const DELETION_TREATMENTS: { [Name in CollectionName]: DeletionTreatment<Name> } = {
  auditLog: [
    anonymizeWhere('userId', removeAuditNote),
    anonymizeWhere('rideDriverId', removeAuditNote),
    anonymizeWhere('operatorId'),
  ],
  deletedAccounts: { exemptionReason: 'holds only the anonymous id' },
  deletionJobs: { exemptionReason: 'a job deletes itself when it completes' },
  driverBalances: [
    moveOwnDocument((source, target, id) => ({
      id,
      owedAmount: source.owedAmount + (target?.owedAmount ?? 0),
      recentDays: [],
    })),
  ],
  driverLedger: [anonymizeWhere('driverId')],
  driverPhotos: [deleteWhere('driverId')],
  driverProfiles: [deleteOwnDocument()],
  emergencyContacts: [deleteWhere('userId')],
  fareRules: { exemptionReason: 'holds no personal data' },
  messages: [deleteWhere('senderId'), deleteWithRide('rideId')],
  // The other party's notifications can quote a name, a registration or a message.
  notifications: [deleteWhere('userId'), deleteWithRide('rideId')],
  offers: [deleteWhere('driverId'), deleteWithRide('rideId')],
  paymentOrders: [anonymizeWhere('userId', () => ({ checkoutUrl: null }))],
  pings: [deleteWithRide('rideId')],
  rateLimits: { exemptionReason: 'holds counts under hashed ids, which expire within a day' },
  recentPlaces: [deleteWhere('userId')],
  rideOtps: [deleteWhere('riderId')],
  rides: [
    anonymizeWhere('riderId', anonymizeRider),
    anonymizeWhere('driverId', anonymizeDriver),
    anonymizeArray('offeredDriverIds'),
    anonymizeArray('excludedDriverIds'),
  ],
  savedPlaces: [deleteWhere('userId')],
  shareLinks: [deleteWhere('userId')],
  signInCodes: { exemptionReason: 'holds hashes under hashed ids, which expire in 5 minutes' },
  // An alert holds nothing about the other party, whose deletion therefore leaves it in place.
  sosAlerts: [deleteWhere('userId')],
  supportTickets: [deleteWhere('userId'), deleteWithRide('rideId')],
  users: [deleteOwnDocument()],
  vehicleRegistrations: [deleteWhere('userId')],
  wallets: [
    moveOwnDocument((source, target, id) => ({
      id,
      userId: id,
      balance: source.balance + (target?.balance ?? 0),
    })),
  ],
  walletTxns: [anonymizeWhere('userId')],
};
