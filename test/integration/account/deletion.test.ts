import { randomUUID } from 'node:crypto';

import { setLogLevel } from 'firebase/firestore/lite';

import { DELETION_GRACE_PERIOD_MS } from '@/domain/account/deletion';
import { pickVehicle } from '@/domain/account/vehicle';
import { DELETION_BATCH_SIZE } from '@/functions/src/operations/deletion/deletionSteps';
import { scanDatabase } from '@/test/support/deletion/scanDatabase';
import { getOrder, sendCallback, startTopUp } from '@/test/support/money';
import {
  connectClient,
  createTestServer,
  PICKUP,
  PICKUP_POINT,
  type TestServer,
  type TestUser,
} from '@/test/support/server';
import { expectRefusal } from '@/test/support/server/expectRefusal';
import { seedRideHistory } from '@/test/support/server/seedRideHistory';

let server: TestServer;
let rider: TestUser;
let driver: TestUser;

beforeEach(async () => {
  server = createTestServer();
  [rider, driver] = [await server.createRider(), await server.createDriver()];
});

async function deleteAccount(user: TestUser) {
  await user.call('requestDataDeletion', {});
  server.clock.advance(DELETION_GRACE_PERIOD_MS);
  await server.runHourlyJobs();
}

const findUser = ({ uid }: TestUser) => server.context.db.get('users', uid);

describe('a deletion request', () => {
  it('keeps its first date when repeated, and takes effect exactly 14 days after it', async () => {
    await rider.call('requestDataDeletion', {});
    server.clock.advance(14 * 86_400_000 - 1);
    await rider.call('requestDataDeletion', {});
    await server.runHourlyJobs();
    expect(await findUser(rider)).not.toBeNull();
    server.clock.advance(1);
    await server.runHourlyJobs();
    expect(await findUser(rider)).toBeNull();
    expect(await findUser(driver)).not.toBeNull();
  });

  it('blocks new rides until it is withdrawn', async () => {
    const rideId = await server.bookRide(rider);
    const offer = await server.getPendingOffer(driver);
    for (const user of [rider, driver]) await user.call('requestDataDeletion', {});
    const refusal = { code: 'deletion_pending' };
    expect(await server.getDocument('offers', offer.id)).toMatchObject({ response: 'declined' });
    await rider.call('cancelRide', { rideId });
    await expect(server.bookRide(rider)).rejects.toMatchObject(refusal);
    await expect(
      driver.call('setDriverOnline', { online: true, position: PICKUP_POINT }),
    ).rejects.toMatchObject(refusal);
    expect((await server.getDocument('driverProfiles', driver.uid)).online).toBe(false);

    await rider.call('withdrawDataDeletion', {});
    server.clock.advance(DELETION_GRACE_PERIOD_MS);
    await server.runHourlyJobs();
    await expect(server.bookRide(rider)).resolves.toEqual(expect.any(String));
  });
});

describe('the scheduled deletion', () => {
  it('waits for an active ride', async () => {
    const ride = await server.advanceRide(await server.bookRide(rider), driver, 'started');
    await deleteAccount(rider);
    expect(await findUser(rider)).toMatchObject({ activeRideId: ride.id });
    await server.runSweepJobs();
    await server.runHourlyJobs();
    expect(await scanDatabase(server, [rider.uid])).toEqual([]);
  });

  it('resumes after repeated crashes, over more than one batch', async () => {
    const ride = await server.advanceRide(await server.bookRide(rider), driver, 'completed');
    await seedRideHistory(server.firestore, ride, DELETION_BATCH_SIZE);
    await server.mergeDocument('wallets', rider.uid, { balance: 700 });
    await rider.call('requestDataDeletion', {});
    server.clock.advance(DELETION_GRACE_PERIOD_MS);
    const { db } = server.context;
    const runTransaction = db.runTransaction.bind(db);

    let runCount = 0;
    for (let isComplete = false; !isComplete && runCount < 50; runCount += 1) {
      const spy = jest.spyOn(db, 'runTransaction').mockRejectedValue(new Error('crash'));
      // Each run crashes one commit later than the run before it.
      for (let index = 0; index <= runCount; index += 1) spy.mockImplementationOnce(runTransaction);
      isComplete = await server.runHourlyJobs().then(
        () => true,
        () => false,
      );
      spy.mockRestore();
      await expectRefusal(rider.call('createProfile', { name: 'Asha', role: 'rider' }), 'unauthenticated');
    }

    expect(runCount).toBeGreaterThan(3);
    expect(await scanDatabase(server, [rider.uid, 'Asha', PICKUP.label])).toEqual([]);
    const [account] = await server.listDocuments('deletedAccounts');
    expect(await server.listDocuments('rides', { riderId: account!.id })).toHaveLength(
      DELETION_BATCH_SIZE + 1,
    );
    expect((await server.getDocument('wallets', account!.id)).balance).toBe(700);
  });

  it('deletes the other accounts when one fails', async () => {
    await driver.call('requestDataDeletion', {});
    jest.spyOn(server.context.auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable'));
    await expect(deleteAccount(rider)).rejects.toThrow('1 documents of deletionJobs could not be processed');
    expect(await server.listDocuments('deletionJobs')).toHaveLength(1);
    await server.runHourlyJobs();
    expect(await scanDatabase(server, [rider.uid, driver.uid])).toEqual([]);
  });

  it('keeps a balance, a debt and a late top-up under the anonymous id', async () => {
    await server.mergeDocument('wallets', rider.uid, { balance: 700 });
    const ride = await server.advanceRide(await server.bookRide(rider), driver, 'completed');
    const order = await startTopUp(rider, 20_000);
    await deleteAccount(rider);
    const [account] = await server.listDocuments('deletedAccounts');
    expect(await server.getDocument('rides', ride.id)).toMatchObject({
      riderId: account!.id,
      amountDue: ride.amountDue,
      paymentStatus: 'unpaid',
    });

    await sendCallback(server, order, 'success');
    await driver.call('confirmCashPayment', { rideId: ride.id });
    expect((await server.getDocument('wallets', account!.id)).balance).toBe(20_700);
    expect(await scanDatabase(server, [rider.uid])).toEqual([]);
  });

  it("credits a fare that is paid after the driver's deletion to the anonymous id", async () => {
    const ride = await server.advanceRide(
      await server.bookRide(rider, { paymentMethod: 'upi' }),
      driver,
      'completed',
    );
    await deleteAccount(driver);
    const order = getOrder(await rider.call('payRide', { rideId: ride.id, paymentMethod: 'upi' }));
    await sendCallback(server, order, 'success');
    await rider.call('rateRide', { rideId: ride.id, rating: 4 });

    const [account] = await server.listDocuments('deletedAccounts');
    expect((await server.getDocument('driverBalances', account!.id)).owedAmount).toBe(ride.finalFare);
    expect(await scanDatabase(server, [driver.uid])).toEqual([]);
  });

  it('lets a token that is still valid write nothing', async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    const client = connectClient(server, driver);
    await deleteAccount(driver);
    const outcomes = await Promise.allSettled([
      client.updateUser(driver.uid, { name: 'Ravi' }),
      client.updateDriverPosition(driver.uid, PICKUP_POINT, 'device-1'),
      client.setRecentPlace(driver.uid, PICKUP),
      client.setSavedPlace(driver.uid, { slot: 'home', name: null }, PICKUP),
      driver.call('createProfile', { name: 'Ravi', role: 'rider' }),
      driver.call('createTopUp', { txnId: randomUUID(), amount: 20_000 }),
      driver.call('setDriverOnline', { online: true, position: PICKUP_POINT }),
      driver.call('setDriverPhoto', { jpegBase64: '/9j/4AAQ' }),
      driver.call('withdrawDataDeletion', {}),
      server.bookRide(driver),
    ]);
    expect(outcomes.map(({ status }) => status)).toEqual(outcomes.map(() => 'rejected'));
    expect(await scanDatabase(server, [driver.uid])).toEqual([]);
  });

  it('frees the phone number and the registration', async () => {
    const { phone, uid } = driver;
    const vehicle = pickVehicle(await server.getDocument('driverProfiles', uid));
    await deleteAccount(driver);
    await server.callSignedOut('requestCode', { phone });
    await server.callSignedOut('verifyCode', { phone, code: server.smsMessages.at(-1)!.text.slice(0, 6) });
    expect((await server.context.auth.getUserByPhoneNumber(phone)).uid).not.toBe(uid);
    const newDriver = await server.createUser();
    await expect(
      newDriver.call('createProfile', { name: 'Ravi', role: 'driver', vehicle }),
    ).resolves.toBeUndefined();
  });
});
