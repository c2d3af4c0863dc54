import { expect } from '@playwright/test';
import { inMemoryPersistence } from 'firebase/auth';

import { connectEmulators, DEV_FIREBASE_OPTIONS } from '@/dev/app/emulatorConnection';
import { getEmulatorAdmin } from '@/dev/backend/admin';
import { getFunctionUrl, getLocalPorts } from '@/dev/backend/environment';
import { createBackendClient } from '@/services/backend/client';
import { createFirebaseConnection } from '@/services/backend/connection';
import { calculateSignature, type GatewayServer } from '@/test/support/gatewayServer';
import type { TestUser } from '@/test/support/server/accountFixtures';
import { createDocumentAccess } from '@/test/support/server/documents';
import { PICKUP_POINT } from '@/test/support/server/places';
import { createRideFixtures } from '@/test/support/server/rideFixtures';

export const SECRETS = {
  SMS_GATEWAY_SECRET: 'sms-secret',
  CALL_GATEWAY_SECRET: 'call-secret',
  PAYMENT_GATEWAY_SECRET: 'payment-secret',
};
export const PROXY_PHONE = '+918040000000';

const VEHICLE = {
  vehicleType: 'auto',
  regNumber: 'KA01AB1234',
  makeModel: 'Bajaj RE',
  licenceNo: 'KA0120200001234',
} as const;
const OFFER_TIMEOUT_MS = 60_000;

async function signIn(smsGateway: GatewayServer, phone: string): Promise<TestUser> {
  const connection = createFirebaseConnection(DEV_FIREBASE_OPTIONS, inMemoryPersistence, phone);
  const client = createBackendClient(connectEmulators(connection, getLocalPorts()));
  await client.callOperation('requestCode', { phone });
  const message = smsGateway.requests.at(-1)!;
  expect(message).toMatchObject({ phone, template: 'signInCode' });
  const { token } = await client.callOperation('verifyCode', {
    phone,
    code: /\d{6}/.exec(`${message.text}`)![0],
  });
  return { uid: await client.signIn(token), phone, call: client.callOperation as TestUser['call'] };
}

async function postPaymentCallback(secret: string, fields: object) {
  const body = JSON.stringify(fields);
  const headers = {
    'Content-Type': 'application/json',
    'X-Tipahi-Signature': calculateSignature(secret, body),
  };
  return (await fetch(getFunctionUrl('handlePaymentCallback'), { method: 'POST', headers, body })).status;
}

/** Takes a ride from sign-in to payment through the functions' HTTP interface. */
export async function checkUpiRide(gateways: Record<'sms' | 'call' | 'payment', GatewayServer>) {
  const documents = createDocumentAccess(getEmulatorAdmin().firestore);
  const { bookRide, advanceRide } = createRideFixtures(documents);

  const rider = await signIn(gateways.sms, '+919845000001');
  const driver = await signIn(gateways.sms, '+919845000002');
  await rider.call('createProfile', { name: 'Asha Rao', role: 'rider' });
  await driver.call('createProfile', { name: 'Ravi Kumar', role: 'driver', vehicle: VEHICLE });
  await documents.mergeDocument('driverProfiles', driver.uid, { status: 'approved' });
  expect((await rider.call('searchPlaces', { query: 'Indiranagar' })).places).not.toEqual([]);

  // The driver goes online after the booking, so only a queued task can make the offer.
  const rideId = await bookRide(rider, { paymentMethod: 'upi' });
  await driver.call('setDriverOnline', { online: true, position: PICKUP_POINT });
  await expect.poll(() => documents.listDocuments('offers'), { timeout: OFFER_TIMEOUT_MS }).toHaveLength(1);

  await advanceRide(rideId, driver, 'accepted');
  expect(await rider.call('createCallSession', { rideId })).toMatchObject({ proxyPhone: PROXY_PHONE });
  expect(gateways.call.requests).toMatchObject([
    { rideId, callerPhone: rider.phone, calleePhone: driver.phone },
  ]);

  const { amountDue } = await advanceRide(rideId, driver, 'completed');
  const { gatewayCheckoutUrl } = await rider.call('payRide', { rideId, paymentMethod: 'upi' });
  expect(gatewayCheckoutUrl).toMatch(/^upi:/);
  expect(gateways.payment.requests).toMatchObject([{ amount: amountDue, currency: 'INR' }]);

  const result = { orderId: gateways.payment.requests[0]!.orderId, amount: amountDue, outcome: 'success' };
  expect(await postPaymentCallback(SECRETS.SMS_GATEWAY_SECRET, result)).toBe(401);
  expect(await postPaymentCallback(SECRETS.PAYMENT_GATEWAY_SECRET, result)).toBe(200);
  expect(await documents.getDocument('rides', rideId)).toMatchObject({ paymentStatus: 'paid' });
}
