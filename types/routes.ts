import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Point } from '@/domain/geo/point';
import type { FareRule } from '@/domain/money/types';
import type { RideFilter } from '@/domain/operator/rideActions';
import type { ContactSlot } from '@/domain/safety/emergencyContact';
import type { PlaceTarget } from '@/types/booking';
import type { SosTarget } from '@/types/safety';

/** What the `Main` route shows. `selectActiveScreen` derives it from state; nothing navigates to one. */
export type ActiveScreen =
  'Loading' | 'SignIn' | 'ProfileSetup' | 'Tabs' | 'Searching' | 'RiderTrip' | 'Payment' | 'DriverTrip';

export type TabParamList = {
  Drive: undefined;
  Earnings: undefined;
  Home: undefined;
  Rides: undefined;
  Wallet: undefined;
  Account: undefined;
};

type OperatorSectionParamList = {
  AllRides: { filter: RideFilter } | undefined;
  AuditLog: undefined;
  Drivers: undefined;
  Fares: undefined;
  Overview: undefined;
  Settlement: undefined;
  Support: undefined;
  Today: undefined;
};

export type OperatorSection = keyof OperatorSectionParamList;

export type OperatorStackParamList = OperatorSectionParamList & {
  DriverRecord: { driverId: string };
  EditFare: { rule: FareRule };
  RideChat: { rideId: string };
  RideRecord: { rideId: string };
};

export type OperatorScreenProps<Name extends keyof OperatorStackParamList> = NativeStackScreenProps<
  OperatorStackParamList,
  Name
>;

/** Routes in alphabetical order. */
export type RootStackParamList = {
  AddMoney: { suggestedAmount?: number } | undefined;
  Chat: { rideId: string };
  DeleteData: undefined;
  DriverRides: undefined;
  DriverWallet: undefined;
  EditContact: { slot: ContactSlot };
  EditPayout: undefined;
  EditProfile: undefined;
  EditVehicle: undefined;
  EmergencyContacts: undefined;
  FareSelect: undefined;
  LocationDisclosure: undefined;
  Main: NavigatorScreenParams<TabParamList> | undefined;
  Notifications: undefined;
  Operator: NavigatorScreenParams<OperatorStackParamList> | undefined;
  PlacePin: { target: PlaceTarget; center: Point | null };
  PlaceSearch: { target: PlaceTarget };
  Receipt: { rideId: string };
  ReportProblem: { rideId: string | null };
  Reports: undefined;
  RideDetail: { rideId: string };
  SavedPlaces: undefined;
  Sos: SosTarget | undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/** The routes that a relaunch restores. */
export const BOOKING_ROUTE_NAMES = [
  'FareSelect',
  'PlacePin',
  'PlaceSearch',
  'SavedPlaces',
] as const satisfies (keyof RootStackParamList)[];

export interface BookingRoute {
  name: (typeof BOOKING_ROUTE_NAMES)[number];
  params?: object;
}
