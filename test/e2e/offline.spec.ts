import type { Locator, Page } from '@playwright/test';
import { millisecondsInMinute } from 'date-fns/constants';

import { getLocalUrl } from '@/dev/backend/environment';
import { captureScreen, expect, PICKUP_POINT, setOffline, test } from '@/test/support/e2e';
import {
  acceptOffer,
  arriveAtPickup,
  collectCash,
  dismissTrip,
  endRide,
  getButton,
  goOnline,
  startRide,
} from '@/test/support/e2e/driverSteps';
import type { E2eServer } from '@/test/support/e2e/e2eServer';
import { waitForStoredText } from '@/test/support/e2e/messagingSteps';
import type { TestUser } from '@/test/support/server';

function isBackendUrl({ origin }: URL) {
  return origin !== getLocalUrl('e2eApp');
}

/** Books a ride whose search and first offer last long enough for reloads on a slow machine. */
async function bookWithLongOffer(server: E2eServer, rider: TestUser, driver: TestUser) {
  const rideId = await server.bookRide(rider);
  const expiresAt = Date.now() + 5 * millisecondsInMinute;
  await server.mergeDocument('offers', (await server.getPendingOffer(driver)).id, { expiresAt });
  await server.mergeDocument('driverProfiles', driver.uid, { activeOfferExpiresAt: expiresAt });
  await server.mergeDocument('rides', rideId, { offerExpiresAt: expiresAt, deadlineAt: expiresAt });
  return rideId;
}

async function expectStepAfterReload(step: Locator) {
  await expect(step).toBeVisible();
  await step.page().reload();
  await expect(step).toBeVisible();
}

/** Expects `step` to stay while `changeServerState` runs offline, and `nextStep` to follow the reconnection. */
async function expectCatchUp(step: Locator, changeServerState: () => Promise<unknown>, nextStep: Locator) {
  const page = step.page();
  await expect(step).toBeVisible();
  await setOffline(page, true);
  await expect(page.getByTestId('offline-banner')).toContainText('No internet connection');
  await changeServerState();
  await expect(step).toBeVisible();
  await setOffline(page, false);
  await expect(nextStep).toBeVisible();
  await expect(page.getByTestId('offline-banner')).toBeHidden();
}

/** Reloads on a network that is connected but answers no request. */
async function reloadWithoutServer(page: Page) {
  await page.route(isBackendUrl, (route) => route.abort());
  await page.reload();
}

test('the rider reloads and goes offline in every ride state', async ({ server, openApp }) => {
  const [rider, driver] = [await server.createRider(), await server.createDriver()];
  const page = await openApp(rider);
  const steps = {
    idle: page.getByTestId('rider-home'),
    requested: page.getByTestId('searching'),
    accepted: page.getByText('Your driver is on the way'),
    arrived: page.getByText('Your driver has arrived'),
    started: page.getByText('On the way to your drop'),
    completed: page.getByRole('button', { name: /^Pay driver/ }),
    paid: page.getByText('Paid in cash'),
    noDriver: page.getByText('No drivers nearby, try again'),
    cancelled: page.getByText('Your driver cancelled'),
  };
  let rideId = '';
  const bookRide = async () => (rideId = await bookWithLongOffer(server, rider, driver));
  const advanceRide = (status: Parameters<E2eServer['advanceRide']>[2]) =>
    server.advanceRide(rideId, driver, status);
  const bookAgain = async () => {
    await driver.call('setDriverOnline', { online: true, position: PICKUP_POINT });
    await bookRide();
  };
  const transitions: [keyof typeof steps, () => Promise<unknown>][] = [
    ['requested', bookRide],
    ['accepted', () => advanceRide('accepted')],
    ['arrived', () => advanceRide('arrived')],
    ['started', () => advanceRide('started')],
    ['completed', () => advanceRide('completed')],
    ['paid', () => driver.call('confirmCashPayment', { rideId })],
    ['accepted', () => bookAgain().then(() => advanceRide('accepted'))],
    ['cancelled', () => driver.call('cancelRide', { rideId, reason: 'vehicle_problem' })],
    ['requested', async () => (rideId = await server.bookRide(rider, { vehicleType: 'cab' }))],
    ['noDriver', () => server.mergeDocument('rides', rideId, { deadlineAt: Date.now() })],
  ];

  let step = steps.idle;
  for (const [name, changeServerState] of transitions) {
    await test.step(name, async () => {
      await expectCatchUp(step, changeServerState, steps[name]);
      step = steps[name];
      await expectStepAfterReload(step);
    });
  }
});

test('the driver reloads and goes offline in every ride state', async ({ server, openApp }) => {
  const [rider, driver] = [await server.createRider(), await server.createDriver({ online: false })];
  const page = await openApp(driver);
  const waiting = page.getByText('Waiting for rides near you.');
  const offer = page.getByTestId('offer-card');
  let rideId = '';
  let messageCount = 0;
  const bookRide = async () => (rideId = await bookWithLongOffer(server, rider, driver));

  /** Only the driver can advance the ride, so a message from the rider shows the catch-up. */
  async function expectStepToSurvive(step: Locator) {
    messageCount += 1;
    const message = { rideId, senderId: rider.uid, text: 'Hello', sentAt: Date.now() };
    await expectCatchUp(
      step,
      () => server.mergeDocument('messages', `message-${messageCount}`, message),
      getButton(page, `Chat, ${messageCount} unread`),
    );
    await expectStepAfterReload(step);
  }

  await goOnline(page);
  await expectStepAfterReload(waiting);
  await expectCatchUp(page.getByTestId('driver-home'), bookRide, offer);
  await expectStepAfterReload(offer);
  await expectCatchUp(offer, () => rider.call('cancelRide', { rideId }), waiting);
  await expect(offer).toBeHidden();

  await expectCatchUp(page.getByTestId('driver-home'), bookRide, offer);
  await acceptOffer(page);
  await expectStepToSurvive(getButton(page, 'Arrived'));
  await arriveAtPickup(page);
  await expectStepToSurvive(page.getByLabel('Ride OTP'));
  await startRide(page, (await server.getDocument('rideOtps', rideId)).otp);
  await expectStepToSurvive(page.getByRole('heading', { name: 'Go to drop' }));

  await endRide(page);
  await expectStepAfterReload(getButton(page, 'Cash collected'));
  await setOffline(page, true);
  await collectCash(page);
  await setOffline(page, false);
  await expect.poll(() => server.getDocument('rides', rideId)).toMatchObject({ paymentStatus: 'paid' });
  await expectStepAfterReload(page.getByTestId('collection-card').getByText('Paid in cash'));
  await dismissTrip(page);

  await bookRide();
  await server.advanceRide(rideId, driver, 'accepted');
  const cancelled = page.getByTestId('driver-trip-cancelled');
  await expectCatchUp(getButton(page, 'Arrived'), () => rider.call('cancelRide', { rideId }), cancelled);
  await expectStepAfterReload(cancelled);
});

test(
  'the app opens on its stored trip while the server is unreachable',
  { tag: '@real-time' },
  async ({ server, openApp }) => {
    const [rider, driver] = [await server.createRider(), await server.createDriver()];
    const rideId = await server.bookRide(rider);
    await server.advanceRide(rideId, driver, 'accepted');
    const { otp } = await server.getDocument('rideOtps', rideId);
    const page = await openApp(rider);
    await waitForStoredText(page, 'snapshots', `"otp":"${otp}"`);

    await reloadWithoutServer(page);
    await expect(page.getByTestId('ride-otp')).toHaveText(otp);
    await expect(page.getByTestId('offline-banner')).toContainText('Cannot reach Tipahi');
    await captureScreen(page, 'trip-offline');

    await page.addInitScript(() => localStorage.setItem('tipahi.v1.snapshots', '{"user":'));
    await page.reload();
    await expect(page.getByText('Waiting for a connection')).toBeVisible();
    await captureScreen(page, 'loading-offline');
    await getButton(page, 'Try again').click();
    await page.unroute(isBackendUrl);
    await expect(page.getByTestId('ride-otp')).toHaveText(otp);
    await expect(page.getByTestId('offline-banner')).toBeHidden();
  },
);
