import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Point } from '@/domain/geo/point';
import type { PlaceTarget } from '@/types/booking';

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

/** Routes in alphabetical order. */
export type RootStackParamList = {
  AddMoney: { suggestedAmount?: number } | undefined;
  Chat: { rideId: string };
  DeleteData: undefined;
  DriverRides: undefined;
  DriverWallet: undefined;
  EditProfile: undefined;
  EditVehicle: undefined;
  FareSelect: undefined;
  LocationDisclosure: undefined;
  Main: NavigatorScreenParams<TabParamList> | undefined;
  Notifications: undefined;
  PlacePin: { target: PlaceTarget; center: Point | null };
  PlaceSearch: { target: PlaceTarget };
  Receipt: { rideId: string };
  RideDetail: { rideId: string };
  SavedPlaces: undefined;
};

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
