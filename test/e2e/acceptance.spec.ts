import { executeOperation } from '@/functions/src/entrypoints/executeOperation';
import { createWrongCode } from '@/test/support/createWrongCode';
import { captureScreen, DROP, expect, getPointNearPickup, setPosition, test } from '@/test/support/e2e';
import { enterSignInCode, openDeleteData, openTab, requestSignInCode } from '@/test/support/e2e/accountSteps';
import { acceptOffer, arriveAtPickup, enterOtp, getButton, goOnline } from '@/test/support/e2e/driverSteps';
import { openAddMoney, payThroughCheckout } from '@/test/support/e2e/moneySteps';
import { bookRide, chooseDrop, readOtp } from '@/test/support/e2e/riderSteps';
import { FLAT_AUTO_RULE, SAMPLE_AUTO_RULE } from '@/test/support/money/fareRules';
import { fakeGeoService } from '@/test/support/server/fakeGeoService';

test('1. Sign-in', async ({ server, openApp }) => {
  const page = await openApp();
  const code = await requestSignInCode(page, server);

  await enterSignInCode(page, createWrongCode(code));
  await expect(page.getByText('Invalid code')).toBeVisible();
  await enterSignInCode(page, code);
  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});

test('2. Wallet disabled', async ({ server, openApp }) => {
  const page = await openApp(await server.createRider());
  await chooseDrop(page);

  await expect(page.getByRole('radio', { name: 'Wallet' })).toBeDisabled();
  await expect(page.getByRole('radio', { name: 'Cash' })).toBeEnabled();
});

test('3. Fare estimate', async ({ server, openApp }) => {
  const rider = await server.createRider();
  await server.mergeDocument('fareRules', 'auto', SAMPLE_AUTO_RULE);
  await server.mergeDocument('recentPlaces', 'drop', { ...DROP, userId: rider.uid, usedAt: Date.now() });
  const page = await openApp(rider);
  // Travel time depends on the hour, so the real handler runs here with a GeoService of constant speed.
  const context = { ...server.context, geo: fakeGeoService };
  await page.route('**/handleAppRequest', async (route) => {
    const { operation, input } = route.request().postDataJSON().data;
    if (operation !== 'estimateFares') return route.continue();
    const estimate = await executeOperation(context, rider.uid, 'estimateFares', input);
    return route.fulfill({ json: { result: { ...estimate, serverTime: Date.now() } } });
  });

  await expect(page.getByTestId('pickup-marker')).toBeAttached();
  await getButton(page, DROP.label).click();
  await expect(page.getByRole('heading', { name: '5 km · 15 min' })).toBeVisible();
  await expect(page.getByTestId('fare-option-auto')).toContainText('₹105');
});

test('4. Matching and 5. Offer expiry', { tag: '@real-time' }, async ({ server, openApp }) => {
  test.slow();
  const driver = await server.createDriver({ vehicleType: 'bike', online: false });
  const driverPage = await openApp(driver, { position: getPointNearPickup(1000) });
  const riderPage = await openApp(await server.createRider());
  await goOnline(driverPage);
  await bookRide(riderPage, { vehicleType: 'bike' });

  await expect(driverPage.getByTestId('offer-card')).toContainText(/1(\.0)? km away/);
  await expect(driverPage.getByRole('timer')).toHaveText(/^(1[0-5]|[1-9])$/);
  const offer = await server.getPendingOffer(driver);
  const { requestedAt } = await server.getDocument('rides', offer.rideId);
  expect(offer.sentAt - requestedAt).toBeLessThan(5_000);
  expect(offer.expiresAt - offer.sentAt).toBe(15_000);

  await expect(driverPage.getByTestId('offer-card')).toBeHidden();
  await expect.poll(() => server.getDocument('offers', offer.id)).toMatchObject({ response: 'expired' });
  await expect(riderPage.getByRole('heading', { name: 'No drivers nearby' })).toBeVisible({
    timeout: 100_000,
  });
  const { status, endedAt } = await server.getDocument('rides', offer.rideId);
  expect(status).toBe('no_driver');
  expect(endedAt! - requestedAt).toBeGreaterThanOrEqual(90_000);
});

test('6. OTP check', async ({ server, openApp }) => {
  const driverPage = await openApp(await server.createDriver({ online: false }));
  const riderPage = await openApp(await server.createRider());
  await goOnline(driverPage);
  await bookRide(riderPage);
  await acceptOffer(driverPage);
  await arriveAtPickup(driverPage);
  const otp = await readOtp(riderPage);

  await enterOtp(driverPage, createWrongCode(otp));
  await expect(driverPage.getByText('Wrong OTP')).toBeVisible();
  await expect(getButton(driverPage, 'Start ride')).toBeDisabled();
  expect(await server.listDocuments('rides')).toMatchObject([{ status: 'arrived', otpVerified: false }]);

  await enterOtp(driverPage, otp);
  await expect(getButton(driverPage, 'Start ride')).toBeEnabled();
  await expect
    .poll(() => server.listDocuments('rides'))
    .toMatchObject([{ status: 'started', otpVerified: true }]);
  await captureScreen(driverPage, 'driver-trip-otp-verified');
});

test('7. Live tracking', async ({ server, openApp }) => {
  const rider = await server.createRider();
  const riderPage = await openApp(rider);
  const driverPage = await openApp(await server.createDriver({ online: false }), {
    position: getPointNearPickup(1000),
  });
  await goOnline(driverPage);
  await server.bookRide(rider);
  await acceptOffer(driverPage);
  const marker = riderPage.getByTestId('driver-marker');
  await expect(marker).toBeVisible();

  for (const point of [getPointNearPickup(950), getPointNearPickup(900)]) {
    await setPosition(driverPage, point);
    await expect.poll(() => server.listDocuments('pings', { lat: point.lat })).not.toEqual([]);
    await expect(marker).toHaveAttribute('data-lat', String(point.lat), { timeout: 5_000 });
  }
});

test('8. Wallet payment', async ({ server, openApp }) => {
  await server.mergeDocument('fareRules', 'auto', FLAT_AUTO_RULE);
  const rider = await server.createRider({ balance: 50_000 });
  const page = await openApp(rider);
  await bookRide(page, { paymentMethod: 'wallet' });
  const driver = await server.createDriver();
  await expect(() => server.getPendingOffer(driver)).toPass();
  await server.advanceRide((await server.getPendingOffer(driver)).rideId, driver, 'completed');

  await expect(page.getByTestId('amount-card')).toContainText('Paid from wallet₹120');
  await getButton(page, 'Close').click();
  await openTab(page, 'Wallet');
  await expect(page.getByTestId('wallet-balance')).toHaveText('₹380');
  await expect(page.getByTestId('wallet-txn')).toContainText(/Ride payment.*−₹120/);
  expect(await server.listDocuments('notifications', { userId: rider.uid, kind: 'payment' })).toHaveLength(1);
});

test('9. Failed top-up', async ({ server, openApp }) => {
  const page = await openApp(await server.createRider({ balance: 5000 }));
  await openAddMoney(page);
  await page.getByRole('radio', { name: '₹200' }).click();
  await Promise.all([
    page.getByTestId('toast').getByText('Payment failed').waitFor(),
    payThroughCheckout(page, 'Add ₹200', 'Decline'),
  ]);

  await getButton(page, 'Back').click();
  await expect(page.getByTestId('wallet-balance')).toHaveText('₹50');
  await expect(page.getByTestId('wallet-txn')).toContainText('₹200Failed');
});

test('10. Ride history', async ({ server, openApp }) => {
  const [rider, driver] = [await server.createRider(), await server.createDriver()];
  await server.mergeDocument('fareRules', 'auto', SAMPLE_AUTO_RULE);
  const page = await openApp(rider);
  await openTab(page, 'Rides');
  await expect(page.getByText('No rides yet')).toBeVisible();
  await captureScreen(page, 'ride-history-empty');

  const rideId = await server.bookRide(rider);
  await expect(page.getByTestId('ride-history')).toBeHidden();
  await server.advanceRide(rideId, driver, 'started');
  // Ending at the pickup bills minFare, which tells the final fare from the estimate.
  await driver.call('endRide', { rideId });
  await driver.call('confirmCashPayment', { rideId });
  await getButton(page, 'Close').click();
  await openTab(page, 'Rides');
  await expect(page.getByTestId('ride-card')).toContainText(/₹40.*Completed.*MG Road.*Indiranagar/);
});

test('11. Driver cannot go online', async ({ server, openApp }) => {
  const driver = await server.createDriver({ online: false });
  const page = await openApp(driver, { position: null });
  await page.getByRole('switch', { name: 'Online' }).click();

  await expect(page.getByText('Tipahi needs your location to find rides near you')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Online' })).not.toBeChecked();
  expect(await server.getDocument('driverProfiles', driver.uid)).toMatchObject({ online: false });
  await captureScreen(page, 'drive-location-denied');
});

test('12. Data deletion', async ({ server, openApp }) => {
  const rider = await server.createRider();
  const page = await openApp(rider);
  await openDeleteData(page);
  await getButton(page, 'Delete my data').click();
  await getButton(page, 'Yes, delete').click();

  await expect(page.getByTestId('delete-data')).toContainText('Deletion pending');
  expect((await server.getDocument('users', rider.uid)).deletionRequestedAt).toEqual(expect.any(Number));
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('account')).toContainText('Deletion pending');
});
