import type { NavigatorScreenParams } from '@react-navigation/native';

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
  DriverWallet: undefined;
  LocationDisclosure: undefined;
  Main: NavigatorScreenParams<TabParamList> | undefined;
  Receipt: { rideId: string };
};
