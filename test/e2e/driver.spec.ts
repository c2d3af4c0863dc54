import type { Page } from '@playwright/test';

import { movePoint } from '@/dev/simulator/route';
import type { Point } from '@/domain/geo/point';
import { formatRupees } from '@/domain/money/rupees';
import { createWrongCode } from '@/test/support/createWrongCode';
import {
  captureScreen,
  expect,
  getPointNearPickup,
  getSystemRequests,
  PICKUP_POINT,
  setOffline,
  setPosition,
  SMALL_VIEWPORT,
  test,
} from '@/test/support/e2e';
import {
  acceptOffer,
  arriveAtPickup,
  collectCash,
  dismissTrip,
  endRide,
  enterOtp,
  getButton,
  goOnline,
  startRide,
} from '@/test/support/e2e/driverSteps';

const CLOCK_ERROR_MS = 600_000;

/** Moves the phone, and waits until it has stored a ping from there. */
async function driveTo(page: Page, point: Point) {
  await setPosition(page, point);
  await page.waitForFunction(
    (text) =>
      Object.entries(localStorage).some(([key, value]) => key.endsWith('driverTrip') && value.includes(text)),
    `"lat":${point.lat},"lng":${point.lng}`,
    { polling: 200 },
  );
}

test('a driver with a wrong clock and a small screen answers offers and loses rides', async ({
  server,
  openApp,
}) => {
  const rider = await server.createRider();
  const driver = await server.createDriver({ online: false });
  const page = await openApp(driver, { position: getPointNearPickup(1000) });
  await page.setViewportSize(SMALL_VIEWPORT);
  await page.clock.setSystemTime(Date.now() + CLOCK_ERROR_MS);
  await goOnline(page);

  await test.step('an offer covers a dialog on another tab, and counts down on server time', async () => {
    await page.getByRole('tab', { name: 'Account' }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    const rideId = await server.bookRide(rider);
    const { expiresAt, id: offerId } = await server.getPendingOffer(driver);

    const remainingS = Number(await page.getByRole('timer').innerText());
    expect(remainingS).toBeLessThanOrEqual(15);
    expect(remainingS).toBeGreaterThanOrEqual(Math.floor((expiresAt - Date.now()) / 1000));
    await expect(getButton(page, 'Accept')).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Decline')).toBeInViewport({ ratio: 1 });
    await getButton(page, 'Decline').click();
    await expect(page.getByTestId('offer-card')).toBeHidden();
    expect(await server.getDocument('offers', offerId)).toMatchObject({ response: 'declined' });
    await rider.call('cancelRide', { rideId });
  });

  await test.step('five wrong OTPs lock the ride, which the driver then cancels', async () => {
    const rideId = await server.bookRide(rider, { pickupNote: 'Gate 2, next to the flower stall' });
    await acceptOffer(page);
    await expect(page.getByText('Gate 2, next to the flower stall')).toBeVisible();
    await captureScreen(page, 'driver-trip-pickup');
    await getButton(page, 'Navigate').click();
    await expect
      .poll(() => getSystemRequests(page))
      .toEqual([
        { kind: 'openUrl', url: expect.stringContaining(`${PICKUP_POINT.lat},${PICKUP_POINT.lng}`) },
      ]);

    await getButton(page, 'Arrived').click();
    await captureScreen(page, 'driver-trip-far-arrival');
    await getButton(page, 'Yes, I am here').click();
    const wrongOtp = createWrongCode((await server.getDocument('rideOtps', rideId)).otp);
    for (const remainingCount of [4, 3, 2, 1]) {
      await enterOtp(page, wrongOtp);
      await expect(page.getByText(`Tries left: ${remainingCount}`)).toBeVisible();
    }
    await captureScreen(page, 'driver-trip-wrong-otp');
    await enterOtp(page, wrongOtp);
    await expect(page.getByText('Ride locked')).toBeVisible();
    await captureScreen(page, 'driver-trip-locked');

    await expect.poll(() => server.listDocuments('pings', { rideId })).not.toEqual([]);
    await getButton(page, 'Cancel ride').click();
    await dismissTrip(page);
    const ride = await server.getDocument('rides', rideId);
    expect(ride).toMatchObject({ cancelledBy: 'driver', cancelReason: 'otp_locked' });
    for (const { at } of await server.listDocuments('pings', { rideId })) {
      expect(Math.abs(at - ride.acceptedAt!)).toBeLessThan(CLOCK_ERROR_MS / 2);
    }
  });

  await test.step('the driver cancels with a reason', async () => {
    const rideId = await server.bookRide(await server.createRider());
    await acceptOffer(page);
    await getButton(page, 'Cancel ride').click();
    await page.getByRole('radio', { name: 'Problem with my vehicle' }).click();
    await captureScreen(page, 'driver-trip-cancel');
    await page.getByRole('dialog').getByRole('button', { name: 'Cancel ride' }).click();
    await dismissTrip(page);
    expect(await server.getDocument('rides', rideId)).toMatchObject({ cancelReason: 'vehicle_problem' });
  });

  await test.step('the rider cancels after the driver has arrived', async () => {
    const otherRider = await server.createRider();
    const rideId = await server.bookRide(otherRider);
    await acceptOffer(page);
    await arriveAtPickup(page);
    await expect.poll(() => server.listDocuments('pings', { rideId, ...PICKUP_POINT })).not.toEqual([]);
    const { fareRule } = await server.getDocument('rides', rideId);
    await otherRider.call('cancelRide', { rideId, acceptedCancelFee: fareRule.cancelFee });
    await expect(page.getByRole('heading', { name: 'The rider cancelled' })).toBeVisible();
    await expect(
      page.getByText(`${formatRupees(fareRule.cancelFee)} cancellation fee is added`),
    ).toBeVisible();
    await captureScreen(page, 'driver-trip-cancelled');
    await dismissTrip(page);
  });

  await test.step('signing out sets the driver offline', async () => {
    await page.getByRole('tab', { name: 'Account' }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect
      .poll(() => server.getDocument('driverProfiles', driver.uid))
      .toMatchObject({ online: false });
  });
});

test('Drive says why no offer can come', async ({ server, openApp }) => {
  const driver = await server.createDriver({ status: 'pending' });
  const page = await openApp(driver);
  const expectAvailability = async (text: string, screenName: string) => {
    await expect(page.getByTestId('driver-availability')).toContainText(text);
    await captureScreen(page, `drive-${screenName}`);
  };

  await expectAvailability('Approval pending', 'pending');
  await expect(page.getByRole('switch')).toBeHidden();
  await server.mergeDocument('driverProfiles', driver.uid, { status: 'approved' });
  await expectAvailability('You are offline', 'offline');
  await page.goto('/?androidPrompts');
  await getButton(page, 'Go online').click();
  await expect(page.getByRole('heading', { name: 'Location while you drive' })).toBeVisible();
  await captureScreen(page, 'drive-location-disclosure');
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('dialog', { name: 'Keep Tipahi running' })).toBeVisible();
  await captureScreen(page, 'drive-battery-advice');
  await page.getByRole('dialog').getByRole('button', { name: 'Not now' }).click();
  await expectAvailability('Waiting for rides', 'online');
  await setOffline(page, true);
  await expectAvailability('No signal', 'no-signal');
  await setOffline(page, false);

  const secondPosition = getPointNearPickup(2000);
  const secondPage = await openApp(driver, { position: secondPosition });
  await getButton(secondPage, 'Use this phone').click();
  await expectAvailability('Online on another phone', 'other-phone');
  await expect
    .poll(() => server.getDocument('driverProfiles', driver.uid))
    .toMatchObject({ lastLat: secondPosition.lat });
  await server.bookRide(await server.createRider());
  await expect(secondPage.getByTestId('offer-card')).toBeVisible();
  await expect(page.getByTestId('offer-card')).toBeHidden();
  await captureScreen(secondPage, 'driver-offer');

  await server.mergeDocument('driverProfiles', driver.uid, {
    status: 'suspended',
    statusReason: 'Your licence has expired.',
    online: false,
  });
  await expect(page.getByText('Reason: Your licence has expired.')).toBeVisible();
  await expectAvailability('Account suspended', 'suspended');
});

test(
  'a trip that ends without signal costs the same as with signal, within a rupee',
  { tag: '@real-time' },
  async ({ server, openApp }) => {
    const fareRule = { baseFare: 4000, perKm: 1800, perMin: 100, minFare: 4000, cancelFee: 300 };
    await server.mergeDocument('fareRules', 'auto', { vehicleType: 'auto', ...fareRule });
    const prepareTrip = async () => {
      const page = await openApp(await server.createDriver({ online: false }));
      await goOnline(page);
      const rideId = await server.bookRide(await server.createRider());
      await acceptOffer(page);
      await arriveAtPickup(page);
      return { page, rideId, otp: (await server.getDocument('rideOtps', rideId)).otp };
    };
    const online = await prepareTrip();
    const offline = await prepareTrip();
    const trips = [online, offline];
    let point = PICKUP_POINT;
    const driveBoth = async (headings: number[]) => {
      for (const heading of headings) {
        point = movePoint(point, 70, heading);
        await Promise.all(trips.map(({ page }) => driveTo(page, point)));
      }
    };

    await Promise.all(trips.map(({ page, otp }) => startRide(page, otp)));
    await driveBoth([90, 90, 90, 90]);
    await setOffline(offline.page, true);
    // The second half turns back, so a straight line across it would be 280 m too short.
    await driveBoth([0, 0, 90, 180, 180]);
    await captureScreen(offline.page, 'driver-trip-drop');
    const [, provisionalFare] = await Promise.all(trips.map(({ page }) => endRide(page)));

    await expect(offline.page.getByTestId('collection-card')).toContainText(/Collect cash.*Provisional fare/);
    await captureScreen(offline.page, 'driver-collect-provisional');
    await collectCash(offline.page);
    await dismissTrip(offline.page);
    await expect(offline.page.getByText('Your last ride is saved on this phone.')).toBeVisible();
    expect(await server.getDocument('rides', offline.rideId)).toMatchObject({ status: 'started' });

    await getButton(online.page, 'Not paid').click();
    await getButton(online.page, 'Report not paid').click();
    await expect(online.page.getByText('Marked as not paid')).toBeVisible();
    await captureScreen(online.page, 'driver-collect-disputed');

    // The app is killed without signal, and relaunched with it.
    await offline.page.goto('about:blank');
    await setOffline(offline.page, false);
    await offline.page.goto('/');
    await expect
      .poll(() => server.getDocument('rides', offline.rideId))
      .toMatchObject({ paymentStatus: 'paid' });
    await expect(offline.page.getByTestId('today-summary')).toContainText(`1 trip${provisionalFare}`);

    const onlineRide = await server.getDocument('rides', online.rideId);
    const offlineRide = await server.getDocument('rides', offline.rideId);
    expect(offlineRide.actualDistanceM).toBeGreaterThan(500);
    expect(formatRupees(offlineRide.amountDue!)).toBe(provisionalFare);
    expect(Math.abs(offlineRide.amountDue! - onlineRide.amountDue!)).toBeLessThanOrEqual(100);
  },
);
