import { MAX_OTP_FAILURE_COUNT } from '@/domain/ride/ride';
import { captureScreen, expect, getPointNearPickup, SMALL_VIEWPORT, test } from '@/test/support/e2e';
import { cancelRide, readOtp } from '@/test/support/e2e/riderSteps';

test('searches again after a timeout and a driver cancellation, then follows the trip', async ({
  server,
  openApp,
}) => {
  const rider = await server.createRider();
  const page = await openApp(rider);
  const searchAgain = async () => {
    await page.getByRole('button', { name: 'Search again' }).click();
    await expect(page.getByText('Asking a driver near you')).toBeVisible();
    return (await server.getDocument('users', rider.uid)).activeRideId!;
  };

  const firstRideId = await server.bookRide(rider);
  await expect(page.getByTestId('searching')).toBeVisible();
  await server.mergeDocument('rides', firstRideId, { deadlineAt: Date.now() });
  await expect(page.getByText('No drivers nearby, try again')).toBeVisible();
  await captureScreen(page, 'searching-no-driver');

  const firstDriver = await server.createDriver({ position: getPointNearPickup(200) });
  const secondRideId = await searchAgain();
  await server.advanceRide(secondRideId, firstDriver, 'accepted');
  await firstDriver.call('cancelRide', { rideId: secondRideId, reason: 'vehicle_problem' });
  await expect(page.getByTestId('ride-outcome')).toContainText('The driver had a problem with the vehicle.');
  await captureScreen(page, 'searching-driver-cancelled');

  const driver = await server.createDriver({ name: 'Venkatanarasimha Raju Subramaniam' });
  await server.mergeDocument('driverProfiles', driver.uid, { ratingAvg: 4.8 });
  const rideId = await searchAgain();
  await server.advanceRide(rideId, driver, 'accepted');
  const sendPing = (distanceM: number, at: number) =>
    server.mergeDocument('pings', `${rideId}_${at}`, {
      ...getPointNearPickup(distanceM),
      rideId,
      riderId: rider.uid,
      driverId: driver.uid,
      heading: 180,
      accuracyM: 5,
      at,
    });

  await sendPing(900, Date.now() - 31_000);
  await expect(page.getByText('Driver location delayed')).toBeVisible();
  await captureScreen(page, 'rider-trip-delayed');
  await sendPing(700, Date.now());
  await expect(page.getByText('1.2 km from your pickup')).toBeVisible();
  expect(await readOtp(page)).toBe((await server.getDocument('rideOtps', rideId)).otp);
  await captureScreen(page, 'rider-trip-accepted');

  await server.advanceRide(rideId, driver, 'arrived');
  await sendPing(40, Date.now());
  await expect(page.getByText('Meet them at the pickup')).toBeVisible();
  await captureScreen(page, 'rider-trip-arrived');
  await page.setViewportSize(SMALL_VIEWPORT);
  await expect(page.getByTestId('ride-otp')).toBeInViewport({ ratio: 1 });

  await server.advanceRide(rideId, driver, 'started');
  await sendPing(0, Date.now());
  await expect(page.getByTestId('drop-marker')).toBeAttached();
  await expect(page.getByTestId('ride-otp')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Cancel ride' })).toBeHidden();
  await captureScreen(page, 'rider-trip-started');
});

test('cancels a locked ride free, and asks again when a fee starts', async ({ server, openApp }) => {
  const rider = await server.createRider();
  const page = await openApp(rider);
  const driver = await server.createDriver();
  const lockedRideId = await server.bookRide(rider);
  await server.advanceRide(lockedRideId, driver, 'arrived');
  await server.mergeDocument('rides', lockedRideId, { otpFailureCount: MAX_OTP_FAILURE_COUNT });
  await expect(page.getByText('This ride is locked')).toBeVisible();
  await captureScreen(page, 'rider-trip-locked');
  await cancelRide(page);
  await expect(page.getByTestId('rider-home')).toBeVisible();
  expect(await server.getDocument('rides', lockedRideId)).toMatchObject({
    cancelFee: 0,
    cancelReason: 'plans_changed',
  });

  const cabDriver = await server.createDriver({ vehicleType: 'cab' });
  const rideId = await server.bookRide(rider, { vehicleType: 'cab' });
  const { fareRule } = await server.advanceRide(rideId, cabDriver, 'accepted');
  const feeText = `₹${fareRule.cancelFee / 100}`;
  await page.getByRole('button', { name: 'Cancel ride' }).click();
  await expect(page.getByText('Cancelling now is free.')).toBeVisible();
  await server.advanceRide(rideId, cabDriver, 'arrived');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel ride' }).click();
  await expect(page.getByText('Cancelling is no longer free')).toBeVisible();
  expect((await server.getDocument('rides', rideId)).status).toBe('arrived');
  await captureScreen(page, 'rider-trip-cancel-fee');
  await page.getByRole('button', { name: `Cancel for ${feeText}` }).click();

  await expect(page.getByTestId('ride-outcome')).toContainText(`A cancellation fee of ${feeText}`);
  await page.getByRole('button', { name: 'Change ride' }).click();
  await expect(page.getByTestId('fare-option-cab')).toBeChecked();
  await page.setViewportSize(SMALL_VIEWPORT);
  await expect(page.getByText(`Plus ${feeText} for an earlier cancellation`)).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('book-ride')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'fare-select-carried-fee');
});
