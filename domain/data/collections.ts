import type { DeletedAccount, DeletionJob } from '@/domain/account/deletion';
import type { DriverPhoto } from '@/domain/account/driverPhoto';
import type { SignInCode } from '@/domain/account/signInCode';
import type { User } from '@/domain/account/user';
import type { VehicleRegistration } from '@/domain/account/vehicle';
import type { Message } from '@/domain/chat/message';
import type { DriverProfile } from '@/domain/driver/driverProfile';
import type { DriverBalance, LedgerEntry } from '@/domain/money/ledger';
import type { FareRule, PaymentOrder, Wallet, WalletTxn } from '@/domain/money/types';
import type { AppNotification } from '@/domain/notification/notification';
import type { AuditEntry } from '@/domain/operator/auditLog';
import type { RecentPlace, SavedPlace } from '@/domain/places/userPlaces';
import type { RateLimitCounter } from '@/domain/rateLimits';
import type { Offer } from '@/domain/ride/offer';
import type { Ping } from '@/domain/ride/ping';
import type { Ride, RideOtp } from '@/domain/ride/ride';
import type { EmergencyContact } from '@/domain/safety/emergencyContact';
import type { ShareLink } from '@/domain/safety/shareLink';
import type { SosAlert } from '@/domain/safety/sosAlert';
import type { SupportTicket } from '@/domain/support/ticket';

/** Every Firestore collection, in alphabetical order, with the type of its documents. */
interface Collections {
  auditLog: AuditEntry;
  deletedAccounts: DeletedAccount;
  deletionJobs: DeletionJob;
  driverBalances: DriverBalance;
  driverLedger: LedgerEntry;
  driverPhotos: DriverPhoto;
  driverProfiles: DriverProfile;
  emergencyContacts: EmergencyContact;
  fareRules: FareRule;
  messages: Message;
  notifications: AppNotification;
  offers: Offer;
  paymentOrders: PaymentOrder;
  pings: Ping;
  rateLimits: RateLimitCounter;
  recentPlaces: RecentPlace;
  rideOtps: RideOtp;
  rides: Ride;
  savedPlaces: SavedPlace;
  shareLinks: ShareLink;
  signInCodes: SignInCode;
  sosAlerts: SosAlert;
  supportTickets: SupportTicket;
  users: User;
  vehicleRegistrations: VehicleRegistration;
  wallets: Wallet;
  walletTxns: WalletTxn;
}

export type CollectionName = keyof Collections;
export type DocumentOf<Name extends CollectionName> = Collections[Name] & { id: string };
