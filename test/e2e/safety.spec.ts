import type { Page } from '@playwright/test';

import { SHARE_GRACE_PERIOD_MS } from '@/domain/safety/shareLink';
import { executeOperation } from '@/functions/src/entrypoints/executeOperation';
import {
  captureScreen,
  expect,
  getPointNearPickup,
  getSystemRequests,
  PICKUP,
  setOffline,
  setPosition,
  test,
} from '@/test/support/e2e';
import { getField, openTab } from '@/test/support/e2e/accountSteps';
import { acceptOffer, getButton, goOnline } from '@/test/support/e2e/driverSteps';
import { waitForStoredText } from '@/test/support/e2e/messagingSteps';

const CONTACT = { slot: 1, name: 'Lakshmi Rao', phone: '+919731100001' } as const;

async function holdSosButton(page: Page) {
  const button = page.getByRole('button', { name: 'Send SOS' });
  await button.hover();
  await page.mouse.down();
  await expect(button).toBeHidden();
  await page.mouse.up();
}

function listOpenedUrls(page: Page) {
  return getSystemRequests(page).flatMap((request) =>
    request.kind === 'openUrl' ? decodeURIComponent(request.url) : [],
  );
}

async function shareTrip(page: Page) {
  const requests = getSystemRequests(page);
  requests.length = 0;
  await getButton(page, 'Share trip').click();
  await expect.poll(() => requests).toMatchObject([{ kind: 'shareText' }]);
  return /http[^"]+/.exec(JSON.stringify(requests))![0];
}

async function openConsole(page: Page) {
  await openTab(page, 'Account');
  await page.getByRole('button', { name: /^Operator/ }).click();
  await expect(page.getByTestId('operator-overview')).toBeVisible();
}

test(
  'a signed-out browser follows a shared ride until revocation or expiry',
  { tag: '@real-time' },
  async ({ server, openApp, page: viewer }) => {
    const [rider, driver] = [await server.createRider(), await server.createDriver()];
    const rideId = await server.bookRide(rider, { pickup: { ...PICKUP, label: '<b>Gate</b> 2, MG Road' } });
    const ride = await server.advanceRide(rideId, driver, 'accepted');
    const page = await openApp(rider);

    await viewer.goto(await shareTrip(page));
    await expect(viewer.getByText('Driver on the way to the pickup')).toBeVisible();
    await expect(viewer.getByText(ride.driver!.regNumber)).toBeVisible();
    await expect(viewer.getByText('<b>Gate</b> 2, MG Road')).toBeVisible();
    const point = getPointNearPickup(400);
    await server.advanceRide(rideId, driver, 'started');
    await server.mergeDocument('pings', 'ping', { ...point, rideId, at: Date.now() });
    await captureScreen(page, 'rider-trip-shared');
    await expect(viewer.getByRole('link', { name: 'Open in maps' })).toBeVisible({ timeout: 30_000 });
    await expect(viewer.getByRole('main')).toContainText(
      new RegExp(`Arrives in about.*${point.lat.toFixed(5)}`, 's'),
    );
    await viewer.getByRole('link', { name: 'Pause updates' }).click();
    await expect(viewer.getByRole('link', { name: 'Resume updates' })).toBeVisible();
    expect((await viewer.reload())!.headers()).not.toHaveProperty('refresh');
    await captureScreen(viewer, 'share-page');

    await getButton(page, 'Trip shared').click();
    await expect(getButton(page, 'Stop sharing')).toBeVisible();
    await captureScreen(page, 'share-dialog');
    await getButton(page, 'Stop sharing').click();
    await expect(page.getByText('The link no longer works')).toBeVisible();
    expect((await viewer.reload())!.status()).toBe(404);

    expect((await viewer.goto(await shareTrip(page)))!.status()).toBe(200);
    await server.advanceRide(rideId, driver, 'completed');
    await server.mergeDocument('rides', rideId, { endedAt: Date.now() - SHARE_GRACE_PERIOD_MS });
    await viewer.reload();
    await expect(viewer.getByRole('heading')).toHaveText('This link no longer works');
  },
);

test('a rider’s SOS without data opens a text, is sent on reconnection and outlasts the ride', async ({
  server,
  openApp,
  page: viewer,
}) => {
  const [rider, driver] = [await server.createRider(), await server.createDriver()];
  await server.createOperator();
  const page = await openApp(rider);

  await test.step('add a contact', async () => {
    await openTab(page, 'Account');
    await page.getByRole('button', { name: /^Emergency contacts/ }).click();
    await expect(page.getByText('No emergency contacts yet')).toBeVisible();
    await captureScreen(page, 'contacts-empty');
    await getButton(page, 'Add a contact').click();
    await getField(page, 'Name').fill(` ${CONTACT.name} `);
    await getField(page, 'Mobile number').fill(rider.phone);
    await getButton(page, 'Save').click();
    await expect(page.getByText('This is your own number')).toBeVisible();
    await captureScreen(page, 'contact-form');
    await getField(page, 'Mobile number').fill('097311-00001');
    await getButton(page, 'Save').click();
    await expect(page.getByText('+91 97311 00001')).toBeVisible();
    await captureScreen(page, 'contacts');
  });

  await driver.call('setDriverOnline', { online: true, position: getPointNearPickup(1000) });
  const { id: rideId } = await server.advanceRide(await server.bookRide(rider), driver, 'started');
  await expect(getButton(page, 'SOS, get help')).toBeVisible();
  await setOffline(page, true);
  await getButton(page, 'SOS, get help').click();
  await getButton(page, 'Call 112').click();
  await captureScreen(page, 'sos');
  await holdSosButton(page);
  await expect(page.getByText('Your SOS has not gone through')).toBeVisible();
  await expect
    .poll(() => listOpenedUrls(page))
    .toEqual([
      'tel:112',
      expect.stringMatching(/^sms:\+919731100001\?body=SOS.*maps\/place\/12\.9\d+,77\.\d+$/),
    ]);
  await captureScreen(page, 'sos-offline');

  await setOffline(page, false);
  await expect(page.getByText('Sent', { exact: true })).toHaveCount(2);
  await captureScreen(page, 'sos-active');
  const texts = await server.listSmsTexts(CONTACT.phone);
  expect(texts).toHaveLength(1);
  const url = /http\S+/.exec(texts[0]!)![0];

  await server.advanceRide(rideId, driver, 'completed');
  const point = getPointNearPickup(2500);
  await setPosition(page, point);
  await page.reload();
  await expect.poll(async () => (await viewer.request.get(url)).text()).toContain(point.lat.toFixed(5));
  await viewer.goto(`${url}&paused=1`);
  await captureScreen(viewer, 'sos-page');
  await captureScreen(page, 'sos-after-ride');

  await page.getByRole('button', { name: 'Sharing your live location' }).click();
  await getButton(page, 'I am safe now').click();
  await getButton(page, 'End SOS').click();
  await expect(page.getByText('Your location is no longer shared.')).toBeVisible();
  expect((await viewer.reload())!.status()).toBe(410);
});

test('a driver’s SOS passes a blocked outbox, and the operator sees it when SMS fails', async ({
  server,
  openApp,
}) => {
  const [rider, operator] = [await server.createRider(), await server.createOperator()];
  const driver = await server.createDriver({ online: false });
  await server.mergeDocument('emergencyContacts', `${driver.uid}_1`, { ...CONTACT, userId: driver.uid });
  const [page, consolePage] = await Promise.all([openApp(driver), openApp(operator)]);
  const alertCards = consolePage.getByTestId('sos-alert');
  await Promise.all([goOnline(page), openConsole(consolePage)]);
  await page.route(/documents:commit/, (route) =>
    route.request().postData()?.includes('/pings/') ? route.abort() : route.continue(),
  );
  const rideId = await server.bookRide(rider);
  await acceptOffer(page);
  await waitForStoredText(page, 'outbox', 'pings');
  await captureScreen(page, 'driver-trip-sos');

  await getButton(page, 'SOS, get help').click();
  const alertRequest = page.waitForRequest((request) => Boolean(request.postData()?.includes('raiseAlert')));
  await holdSosButton(page);
  await expect(alertCards).toContainText('Lakshmi Rao, +91 97311 00001: Sent');
  const latencyMs = Date.now() - (await alertRequest).timing().startTime;
  test.info().annotations.push({ type: 'SOS latency', description: `${Math.round(latencyMs)} ms` });
  expect(await server.listSmsTexts(CONTACT.phone)).toHaveLength(1);
  expect(await server.listSmsTexts(operator.phone)).toHaveLength(1);
  expect(await server.listDocuments('pings')).toEqual([]);

  await getButton(page, 'I am safe now').click();
  await getButton(page, 'End SOS').click();
  await expect(alertCards).toContainText('They ended the SOS');
  await getButton(consolePage, 'Close alert').click();
  await getField(consolePage, 'What happened').fill('Pressed by mistake');
  await getField(consolePage, 'What happened').press('Enter');
  await expect(alertCards).toHaveCount(0);

  const smsGateway = { sendMessage: () => Promise.reject(new Error('simulated SMS gateway failure')) };
  const context = { ...server.context, smsGateway, taskScheduler: { scheduleTask: async () => {} } };
  await page.route('**/handleAppRequest', async (route) => {
    const { operation, input } = route.request().postDataJSON().data;
    if (operation !== 'raiseAlert') return route.continue();
    const result = await executeOperation(context, driver.uid, 'raiseAlert', input);
    return route.fulfill({ json: { result: { ...result, serverTime: Date.now() } } });
  });
  await holdSosButton(page);
  await expect(alertCards).toContainText('Lakshmi Rao, +91 97311 00001: Not sent');
  await expect(page.getByText('Not sent', { exact: true })).toHaveCount(2);
  await captureScreen(page, 'sos-sms-failed');
  await captureScreen(consolePage, 'operator-alert');

  await page.unroute('**/handleAppRequest');
  await getButton(page, 'Send unsent texts again').click();
  await expect(page.getByText('Sent', { exact: true })).toHaveCount(2);
  await getButton(consolePage, 'Ride').click();
  await captureScreen(consolePage, 'operator-alert-strip');
  await consolePage.getByRole('button', { name: 'Open SOS alerts: 1' }).click();
  await expect(alertCards).toBeVisible();

  await server.advanceRide(rideId, driver, 'completed');
  await getButton(page, 'Back').click();
  await expect(
    page.getByTestId('driver-collect').getByRole('button', { name: 'SOS, get help' }),
  ).toBeVisible();
  await captureScreen(page, 'driver-collect-sos');
});
