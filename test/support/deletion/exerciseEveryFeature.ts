import { randomUUID } from 'node:crypto';

import type { Role } from '@/domain/account/user';
import type { BackendClient } from '@/services/backend/client';
import { getOrder, sendCallback, topUpWallet } from '@/test/support/money';
import {
  connectClient,
  DROP,
  getPointNearPickup,
  PICKUP,
  type TestServer,
  type TestUser,
} from '@/test/support/server';

type Party = TestUser & { client: BackendClient };
type Scenario = { server: TestServer } & Record<Role, Party>;
/** The strings that must be gone once that party is deleted. */
type PersonalData = Partial<Record<Role, string[]>>;

/** A feature that stores personal data adds an entry. Each leaves the driver online and both parties free. */
const FEATURE_EXERCISES: Record<string, (scenario: Scenario) => Promise<PersonalData>> = {
  async editProfiles({ server, rider, driver }) {
    const jpegBase64 = '/9j/4AAQSkZJRg==';
    await rider.client.updateUser(rider.uid, { name: 'Meenakshi Sundaram', email: 'meena@example.com' });
    await driver.client.updateUser(driver.uid, { name: 'Basavaraj Patil', email: 'basava@example.com' });
    await driver.call('setDriverPhoto', { jpegBase64 });
    for (const { phone } of [rider, driver]) await server.callSignedOut('requestCode', { phone });
    const { regNumber, licenceNo, lastLat } = await server.getDocument('driverProfiles', driver.uid);
    return {
      rider: [rider.uid, rider.phone.slice(3), 'Meenakshi', 'Sundaram', 'meena@example.com'],
      driver: [
        driver.uid,
        driver.phone.slice(3),
        'Basavaraj',
        'Patil',
        'basava@example.com',
        regNumber,
        licenceNo,
        jpegBase64,
        String(lastLat),
      ],
    };
  },

  async savePlaces({ rider, driver }) {
    for (const [{ client, uid }, place] of [
      [rider, { lat: 12.93217, lng: 77.58431, label: '14 Jacaranda Lane' }],
      [driver, { lat: 13.02468, lng: 77.54913, label: '9 Tamarind Cross' }],
    ] as const) {
      await client.setSavedPlace(uid, { slot: 'home', name: null }, place);
      await client.setRecentPlace(uid, place);
    }
    return { rider: ['Jacaranda', '12.93217'], driver: ['Tamarind', '13.02468'] };
  },

  async topUpWallets({ server, rider, driver }) {
    for (const party of [rider, driver]) await topUpWallet(server, party, 50_000);
    return {};
  },

  async cancelRides({ server, rider, driver }) {
    const previousRideId = (await server.advanceRide(await server.bookRide(rider), driver, 'accepted')).id;
    await driver.call('cancelRide', { rideId: previousRideId });
    await rider.call('cancelRide', { rideId: await server.bookRide(rider, { previousRideId }) });
    const { id, fareRule } = await server.advanceRide(await server.bookRide(rider), driver, 'arrived');
    await rider.call('cancelRide', { rideId: id, acceptedCancelFee: fareRule.cancelFee });
    return { rider: [PICKUP.label, DROP.label, String(PICKUP.lat), String(DROP.lng)] };
  },

  async chatAndCall({ server, rider, driver }) {
    const rideId = (await server.advanceRide(await server.bookRide(rider), driver, 'accepted')).id;
    const texts = ['I am in a green kurta', 'Parked near the temple'] as const;
    await rider.client.createMessage({ id: randomUUID(), rideId, senderId: rider.uid, text: texts[0] });
    await driver.client.createMessage({ id: randomUUID(), rideId, senderId: driver.uid, text: texts[1] });
    for (const party of [rider, driver]) await party.call('createCallSession', { rideId });
    await rider.call('cancelRide', { rideId });
    return { rider: [...texts], driver: [...texts] };
  },

  async shareTripAndRaiseAlerts({ server, rider, driver }) {
    const rideId = (await server.advanceRide(await server.bookRide(rider), driver, 'accepted')).id;
    const operator = await server.createOperator();
    const { url } = await rider.call('createShareLink', { rideId });

    async function raiseAlert({ call, client, uid }: Party, name: string, phone: string, lat: number) {
      await client.setEmergencyContact({ userId: uid, slot: 1, name, phone });
      const position = { lat, lng: 77.6, at: server.clock.now() };
      const { alert } = await call('raiseAlert', { alertId: randomUUID(), rideId, position });
      await operator.call('closeAlert', { alertId: alert.id, note: `Home with ${name}` });
      return [name, phone.slice(3), String(lat), alert.token];
    }

    const personalData = {
      rider: [
        new URL(url).searchParams.get('t')!,
        ...(await raiseAlert(rider, 'Kamakshi', '+919731104455', 12.95731)),
      ],
      driver: await raiseAlert(driver, 'Gangamma', '+919731106677', 12.94862),
    };
    await rider.call('cancelRide', { rideId });
    return personalData;
  },

  async completeRides({ server, rider, driver }) {
    const point = getPointNearPickup(2000, 88);
    for (const paymentMethod of ['cash', 'upi', 'wallet'] as const) {
      const rideId = await server.bookRide(rider, { paymentMethod, pickupNote: 'Blue gate by the bakery' });
      const { estDurationS } = await server.advanceRide(rideId, driver, 'started');
      const at = server.clock.now() - (estDurationS / 2) * 1000;
      await driver.client.createPings([
        { ...point, rideId, riderId: rider.uid, driverId: driver.uid, heading: 90, accuracyM: 5, at },
      ]);
      await server.advanceRide(rideId, driver, 'completed');
      if (paymentMethod === 'cash') await driver.call('confirmCashPayment', { rideId });
      if (paymentMethod === 'upi')
        await sendCallback(
          server,
          getOrder(await rider.call('payRide', { rideId, paymentMethod })),
          'success',
        );
      await rider.call('rateRide', { rideId, rating: 5 });
    }
    return { rider: ['Blue gate', String(point.lng)], driver: [String(point.lng)] };
  },

  async contactOperator({ server, rider, driver }) {
    const operator = await server.createOperator();
    const [ride] = await server.listDocuments('rides', { paymentStatus: 'paid' });
    const rideId = ride!.id;
    const texts = ['Left a red umbrella', 'Basavaraj will return it to Meenakshi'] as const;
    for (const party of [rider, driver]) {
      const ticketId = randomUUID();
      await party.call('createSupportTicket', { ticketId, rideId, category: 'lostItem', message: texts[0] });
      await operator.call('answerSupportTicket', { ticketId, answer: texts[1] });
    }
    await operator.call('refundRide', { requestId: randomUUID(), rideId, amount: 500, reason: texts[1] });
    await operator.call('openRideChat', { requestId: randomUUID(), rideId });

    const [upiId, reference, reason] = ['basava.auto@okaxis', 'UTR402918375561', 'Licence has expired'];
    await driver.call('setPayoutUpiId', { upiId });
    await operator.call('recordPayout', {
      requestId: randomUUID(),
      driverId: driver.uid,
      amount: 500,
      reference,
    });
    await operator.call('setDriverStatus', { driverId: driver.uid, status: 'suspended', reason });
    // The rider approves the driver, so that a deleted uid is also an operatorId.
    await server.mergeDocument('users', rider.uid, { isOperator: true });
    await rider.call('setDriverStatus', { driverId: driver.uid, status: 'approved' });
    await server.mergeDocument('users', rider.uid, { isOperator: false });
    await driver.call('setDriverOnline', { online: true, position: getPointNearPickup(1000) });
    return { rider: [...texts], driver: [...texts, upiId, reference, reason] };
  },

  async bookAsDriver({ server, driver }) {
    const pickup = { ...getPointNearPickup(700, 200), label: '3 Gulmohar Street' };
    const drop = { ...getPointNearPickup(5000, 200), label: '8 Banyan Avenue' };
    await driver.call('cancelRide', { rideId: await server.bookRide(driver, { pickup, drop }) });
    await driver.call('setDriverOnline', { online: true, position: getPointNearPickup(1000) });
    return { driver: ['Gulmohar', 'Banyan', String(pickup.lat)] };
  },
};

export async function exerciseEveryFeature(server: TestServer) {
  const connectParty = (user: TestUser): Party => ({ ...user, client: connectClient(server, user) });
  const parties = {
    rider: connectParty(await server.createRider()),
    driver: connectParty(await server.createDriver()),
  };
  const personalData: Record<Role, string[]> = { rider: [], driver: [] };
  for (const exerciseFeature of Object.values(FEATURE_EXERCISES)) {
    const { rider = [], driver = [] } = await exerciseFeature({ server, ...parties });
    personalData.rider.push(...rider);
    personalData.driver.push(...driver);
  }
  return { parties, personalData };
}
