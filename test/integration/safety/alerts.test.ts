import { randomUUID } from 'node:crypto';

import { RATE_LIMITS } from '@/domain/rateLimits';
import { listSmsStatuses } from '@/domain/safety/sosAlert';
import type { SmsMessage } from '@/functions/src/gateways/types';
import { createTestServer } from '@/test/support/server';
import { expectRefusal } from '@/test/support/server/expectRefusal';
import { openSharePage } from '@/test/support/server/openSharePage';

const PHONES = ['+919731100001', '+919731100002'] as const;

async function setUpStartedRide() {
  const messages: SmsMessage[] = [];
  const failingPhones = new Set<string>();
  const sendMessage = jest.fn(async (message: SmsMessage) => {
    if (failingPhones.has(message.phone)) throw new Error('simulated SMS gateway failure');
    if (message.template.startsWith('sos')) messages.push(message);
  });
  const server = createTestServer({ smsGateway: { sendMessage } });
  const [rider, driver, operator] = await Promise.all([
    server.createRider(),
    server.createDriver(),
    server.createOperator(),
  ]);
  for (const slot of [1, 2] as const) {
    const contact = { userId: rider.uid, slot, name: `Contact ${slot}`, phone: PHONES[slot - 1]! };
    await server.mergeDocument('emergencyContacts', `${rider.uid}_${slot}`, contact);
  }
  const ride = await server.advanceRide(await server.bookRide(rider), driver, 'started');
  const raiseAlert = async (sender = rider, alertId: string = randomUUID()) =>
    (await sender.call('raiseAlert', { alertId, rideId: ride.id })).alert;
  const listRecipients = () => messages.map(({ phone }) => phone).sort();
  return {
    server,
    rider,
    driver,
    operator,
    ride,
    raiseAlert,
    messages,
    listRecipients,
    failingPhones,
    sendMessage,
  };
}

it('texts each contact and operator once, however the request is repeated', async () => {
  const { server, rider, operator, ride, raiseAlert, messages, listRecipients } = await setUpStartedRide();

  await Promise.all([raiseAlert(rider, 'alert'), raiseAlert(rider, 'alert')]);
  const alert = await raiseAlert();
  await server.advanceTime(60_000);

  expect(await server.listDocuments('sosAlerts')).toHaveLength(1);
  expect(listSmsStatuses(alert)).toEqual(['sent', 'sent', 'sent']);
  expect(listRecipients()).toEqual([...PHONES, operator.phone]);
  for (const { text } of messages) {
    expect(text).toContain(alert.url);
    expect(text).toContain(ride.driver!.regNumber);
  }
});

it('reports each failed message, and retries only those', async () => {
  const { server, operator, raiseAlert, listRecipients, failingPhones } = await setUpStartedRide();
  failingPhones.add(PHONES[1]).add(operator.phone);

  const alert = await raiseAlert();
  expect(listSmsStatuses(alert)).toEqual(['sent', 'failed', 'failed']);
  failingPhones.clear();
  await server.advanceTime(30_000);

  expect(listSmsStatuses(await server.getDocument('sosAlerts', alert.id))).toEqual(['sent', 'sent', 'sent']);
  expect(listRecipients()).toEqual([...PHONES, operator.phone]);
});

it('commits the alert before calling the gateway, and stops retrying after 5 attempts', async () => {
  const { server, rider, raiseAlert, sendMessage } = await setUpStartedRide();
  const alertCounts: number[] = [];
  sendMessage.mockImplementation(async () => {
    alertCounts.push((await server.listDocuments('sosAlerts')).length);
    throw new Error('simulated SMS gateway failure');
  });

  await raiseAlert(rider, 'alert');
  expect(alertCounts).toEqual([1, 1, 1]);
  await server.advanceTime(600_000);

  expect(await server.getDocument('sosAlerts', 'alert')).toMatchObject({
    smsAttemptCount: 5,
    closedAt: null,
  });
});

it('tells the other party nothing, and refuses their close even as an operator', async () => {
  const { server, driver, raiseAlert, listRecipients } = await setUpStartedRide();
  await server.mergeDocument('users', driver.uid, { isOperator: true });
  const readSharedData = () =>
    Promise.all(
      (['rides', 'notifications', 'messages', 'users', 'driverProfiles'] as const).map((name) =>
        server.listDocuments(name),
      ),
    );
  const expectedData = await readSharedData();

  const { id: alertId } = await raiseAlert();

  expect(await readSharedData()).toEqual(expectedData);
  expect(listRecipients()).not.toContain(driver.phone);
  await expectRefusal(driver.call('endAlert', { alertId }), 'not_found');
  await expectRefusal(driver.call('closeAlert', { alertId, note: 'Fine' }), 'forbidden');
  await expectRefusal(raiseAlert(driver, alertId), 'forbidden');
});

it('follows the sender after the ride, and stays open for the operator once the sender ends it', async () => {
  const { server, rider, driver, ride, raiseAlert } = await setUpStartedRide();
  const { id: alertId, url } = await raiseAlert();
  await server.advanceRide(ride.id, driver, 'completed');
  server.clock.advance(86_400_000);
  const sendPosition = (lat: number, offsetMs: number) =>
    rider.call('updateAlertPosition', { position: { lat, lng: 77.5, at: server.clock.now() + offsetMs } });

  await sendPosition(13.1, 3_600_000);
  server.clock.advance(10_000);
  await sendPosition(13.2, 0);
  await sendPosition(13.3, -5_000);
  expect((await openSharePage(server, url)).markup).toContain('query=13.2,77.5');

  await rider.call('endAlert', { alertId });
  expect(await sendPosition(13.4, 0)).toEqual({ hasActiveAlert: false });
  expect(await openSharePage(server, url)).toEqual({
    status: 410,
    markup: expect.not.stringContaining('77.5'),
  });
  expect(await server.getDocument('sosAlerts', alertId)).toMatchObject({
    endedBy: 'sender',
    closedAt: null,
    purgeAt: null,
  });
});

it('shows a driver’s contacts the vehicle position, but not the rider’s addresses', async () => {
  const { server, driver, ride, raiseAlert } = await setUpStartedRide();
  await server.mergeDocument('pings', 'ping', {
    rideId: ride.id,
    lat: 12.98,
    lng: 77.61,
    at: server.clock.now(),
  });
  const { markup } = await openSharePage(server, (await raiseAlert(driver)).url);
  expect(markup).toContain('query=12.98,77.61');
  expect(markup).not.toContain(ride.dropLabel);
});

it('lets only an operator close an alert, with one audit entry', async () => {
  const { server, rider, operator, raiseAlert } = await setUpStartedRide();
  const { id, url } = await raiseAlert();
  const input = { alertId: id, note: 'Home safe' };

  await expectRefusal(rider.call('closeAlert', input), 'forbidden');
  await operator.call('closeAlert', input);
  await operator.call('closeAlert', input);

  expect((await openSharePage(server, url)).status).toBe(410);
  expect(await raiseAlert(rider, id)).toMatchObject({ endedBy: 'operator', closedAt: server.clock.now() });
  expect(await server.listDocuments('auditLog')).toMatchObject([
    { action: 'alertClosed', operatorId: operator.uid, userId: rider.uid, note: 'Home safe' },
  ]);
});

it('limits repeated alerts, but accepts a first one after the ride and during a pending deletion', async () => {
  const { server, rider, driver, ride, raiseAlert } = await setUpStartedRide();
  for (let count = 0; count < RATE_LIMITS.alertsPerRideParty.maxCount; count += 1) {
    await driver.call('endAlert', { alertId: (await raiseAlert(driver)).id });
  }
  await expectRefusal(raiseAlert(driver), 'rate_limited');

  await server.advanceRide(ride.id, driver, 'completed');
  await rider.call('requestDataDeletion', {});
  expect(await raiseAlert(rider)).toMatchObject({ role: 'rider', endedAt: null });
  await server.mergeDocument('rides', 'next-ride', { ...ride, id: 'next-ride' });
  expect(await driver.call('raiseAlert', { alertId: 'next', rideId: 'next-ride' })).toMatchObject({
    alert: { endedAt: null },
  });
});
