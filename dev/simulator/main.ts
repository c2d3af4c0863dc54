import { inMemoryPersistence } from 'firebase/auth';

import { connectEmulators, DEV_FIREBASE_OPTIONS } from '@/dev/app/emulatorConnection';
import { getEmulatorAdmin } from '@/dev/backend/admin';
import { getLocalPorts } from '@/dev/backend/environment';
import { createFakeSmsGateway } from '@/dev/functions/fakeGateways';
import { seedAccount, type SignedInAccount } from '@/dev/seed/seedAccount';
import { TEST_LOGINS, type SeedAccount } from '@/dev/seed/testLogins';
import { SIMULATED_DRIVERS, SIMULATED_RIDERS } from '@/dev/simulator/accounts';
import { City } from '@/dev/simulator/city';
import { CITY_CENTER } from '@/dev/simulator/route';
import { SimulatedDriver } from '@/dev/simulator/simulatedDriver';
import { SimulatedRider } from '@/dev/simulator/simulatedRider';
import { createBackendClient } from '@/services/backend/client';
import { createFirebaseConnection } from '@/services/backend/connection';

/** Seeds one account at a time, since each concurrent request makes the Functions emulator start a worker. */
async function seedAccounts(accounts: SeedAccount[]): Promise<SignedInAccount[]> {
  const signedInAccounts: SignedInAccount[] = [];
  for (const account of accounts) {
    const connection = createFirebaseConnection(DEV_FIREBASE_OPTIONS, inMemoryPersistence, account.phone);
    const client = createBackendClient(connectEmulators(connection, getLocalPorts()));
    signedInAccounts.push(await seedAccount(getEmulatorAdmin(), client, account));
  }
  return signedInAccounts;
}

async function runSimulator(): Promise<void> {
  await seedAccounts(TEST_LOGINS);
  const driverAccounts = await seedAccounts(SIMULATED_DRIVERS);
  const riderAccounts = await seedAccounts(SIMULATED_RIDERS);

  const { firestore } = getEmulatorAdmin();
  const simulatedUserIds = [...driverAccounts, ...riderAccounts].map(({ uid }) => uid);
  const city = new City(firestore, simulatedUserIds, {
    smsGateway: createFakeSmsGateway(firestore),
    log: console.log,
  });
  const drivers = driverAccounts.map((account) => new SimulatedDriver(city, account, CITY_CENTER));
  for (const driver of drivers) await driver.goOnline();
  console.log('simulator ready');

  await Promise.all([
    ...drivers.map((driver) => driver.serveRides()),
    ...riderAccounts.map((account) => new SimulatedRider(city, account).takeRides()),
  ]);
}

runSimulator().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
