import { DEFAULT_FARE_RULES } from '@/domain/money/fares';
import { captureScreen, DROP, expect, getPointNearPickup, setOffline, test } from '@/test/support/e2e';
import { waitForStoredText } from '@/test/support/e2e/messagingSteps';
import { chooseDrop, chooseSuggestion } from '@/test/support/e2e/riderSteps';

test('searches, pins a pickup and books, with a relaunch on each screen', async ({ server, openApp }) => {
  const page = await openApp(await server.createRider({ balance: 50_000 }));
  await expect(page.getByRole('button', { name: /^Pickup: Near / })).toBeVisible();
  await server.createDriver({ vehicleType: 'auto', position: getPointNearPickup(500, 45) });
  await server.createDriver({ vehicleType: 'cab', position: getPointNearPickup(600, 240) });
  await page.reload();
  await expect(page.getByTestId('vehicle-marker')).toHaveCount(2);
  await captureScreen(page, 'rider-home');

  await test.step('search', async () => {
    await page.getByRole('button', { name: 'Where to?' }).click();
    const searchField = page.getByRole('textbox', { name: 'Search for a drop' });
    await searchField.fill('zzqqxx');
    await expect(page.getByText('No places found')).toBeVisible();
    await captureScreen(page, 'search-empty');
    await waitForStoredText(page, 'booking', 'PlaceSearch');
    await page.reload();
    await searchField.fill('  koramangla ');
    await expect(page.getByTestId('place-credits')).toContainText('GeoNames');
    await captureScreen(page, 'search-results');
    await page.getByTestId('place-suggestions').getByRole('button').first().click();
    await expect(page.getByRole('button', { name: /^Drop: Koramangala/ })).toBeVisible();
  });

  await test.step('pin', async () => {
    await page.getByRole('button', { name: /^Pickup:/ }).click();
    await page.getByRole('button', { name: 'Choose on map' }).click();
    await expect(page.getByTestId('pin-label')).toHaveText(/^Near /);
    await captureScreen(page, 'place-pin');
    await waitForStoredText(page, 'booking', 'PlacePin');
    await page.reload();
    await expect(page.getByTestId('pin-label')).toHaveText(/^Near /);
    await page.mouse.move(195, 200);
    await page.mouse.down();
    await page.mouse.move(195, 450, { steps: 5 });
    await page.mouse.up();
    await page.getByRole('button', { name: 'Confirm pickup' }).click();
  });

  await test.step('fare select', async () => {
    await page.getByTestId('fare-option-cab').click();
    await page.getByRole('radio', { name: 'Wallet' }).click();
    await page.getByRole('button', { name: 'Add note' }).click();
    await page.getByRole('textbox', { name: 'Note for the driver' }).fill(' Gate 2,  ಚಹಾ stall ');
    await captureScreen(page, 'pickup-note');
    await page.getByRole('button', { name: 'Save' }).click();
    await captureScreen(page, 'fare-select');
    await waitForStoredText(page, 'booking', 'Gate 2');
    await page.reload();
    await page.getByRole('button', { name: /^Book Cab/ }).click();
  });

  await expect(page.getByTestId('searching')).toBeVisible();
  await captureScreen(page, 'searching');
  const [ride] = await server.listDocuments('rides');
  expect(ride).toMatchObject({
    vehicleType: 'cab',
    paymentMethod: 'wallet',
    pickupNote: 'Gate 2, ಚಹಾ stall',
  });
  expect(ride!.pickupLat).toBeGreaterThan(getPointNearPickup(100).lat);

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page
    .getByTestId('rider-home')
    .getByRole('button', { name: /^Koramangala/ })
    .click();
  await expect(page.getByTestId('fare-option-cab')).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Wallet' })).toBeChecked();
});

test('saves places and takes a typed pickup when location is denied', async ({ server, openApp }) => {
  const page = await openApp(await server.createRider(), { position: null });
  await expect(page.getByTestId('location-banner')).toBeVisible();
  await expect(page.getByTestId('pickup-marker')).toHaveCount(0);
  await captureScreen(page, 'rider-home-no-location');

  await page.getByRole('button', { name: 'Add Home' }).click();
  await chooseSuggestion(page, 'Jayanagar');
  await page.getByRole('button', { name: 'Saved places' }).click();
  await page.getByRole('button', { name: 'Add a place' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Type a name for this place.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Gym');
  await page.getByRole('button', { name: 'Continue' }).click();
  await chooseSuggestion(page, 'Domlur');
  await page.getByRole('button', { name: 'Rename Gym' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Amma’s house');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Remove Amma’s house' })).toBeVisible();
  await captureScreen(page, 'saved-places');
  await page.getByRole('button', { name: 'Remove Amma’s house' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  expect(await server.listDocuments('savedPlaces')).toMatchObject([{ slot: 'home', label: 'Jayanagar' }]);

  await page.getByRole('button', { name: 'Ride to Home' }).click();
  await expect(page.getByRole('heading', { name: 'Where from?' })).toBeVisible();
  await captureScreen(page, 'search-pickup');
  await chooseSuggestion(page, 'Jayanagar');
  await expect(page.getByText('The drop is too close.')).toBeVisible();
  await expect(page.getByTestId('book-ride')).toBeDisabled();
  await captureScreen(page, 'fare-select-too-close');

  await page.getByRole('button', { name: /^Pickup:/ }).click();
  await setOffline(page, true);
  await page.getByRole('textbox').fill('Hebbal');
  await expect(page.getByText('Could not search')).toBeVisible();
  await captureScreen(page, 'search-offline');
  await setOffline(page, false);
  await page.getByTestId('place-suggestions').getByRole('button').first().click();
  await expect(page.getByTestId('book-ride')).toBeEnabled();
});

test('books once at the fare shown, despite a fare change and a lost request', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createRider());
  await chooseDrop(page);
  const bookButton = page.getByTestId('book-ride');

  await setOffline(page, true);
  await expect(bookButton).toBeDisabled();
  await captureScreen(page, 'fare-select-offline');
  await setOffline(page, false);

  const attemptedRideIds: string[] = [];
  await page.route('**/handleAppRequest', async (route) => {
    const { operation, input } = route.request().postDataJSON().data;
    const attemptCount = operation === 'bookRide' ? attemptedRideIds.push(input.rideId) : 0;
    if (attemptCount === 1)
      await server.mergeDocument('fareRules', 'auto', { ...DEFAULT_FARE_RULES.auto, minFare: 45_000 });
    await (attemptCount === 2 ? route.abort() : route.continue());
  });
  await bookButton.click();
  await expect(page.getByText('The fare is now ₹450.')).toBeVisible();
  await expect(bookButton).toHaveText('Book Auto · ₹450');
  await captureScreen(page, 'fare-select-fare-changed');
  await bookButton.click();
  await expect(page.getByText('Could not reach Tipahi.')).toBeVisible();
  await bookButton.click();

  await expect(page.getByTestId('searching')).toBeVisible();
  expect(await server.listDocuments('rides')).toMatchObject([{ id: attemptedRideIds[0], estFare: 45_000 }]);
});

test('says on Home what stands in the way of a booking', async ({ server, openApp }) => {
  const [rider, driver] = [await server.createRider(), await server.createDriver()];
  await server.advanceRide(await server.bookRide(rider, { paymentMethod: 'upi' }), driver, 'completed');
  await server.mergeDocument('savedPlaces', `${rider.uid}_work`, {
    ...DROP,
    userId: rider.uid,
    slot: 'work',
    name: null,
  });
  const page = await openApp(rider);
  const workShortcut = page.getByRole('button', { name: 'Ride to Work' });

  await workShortcut.click();
  await page.getByTestId('book-ride').click();
  await expect(page.getByText('for your earlier ride before you book again')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await setOffline(page, true);
  await expect(workShortcut).toBeDisabled();
  await captureScreen(page, 'rider-home-offline-unpaid');
  await setOffline(page, false);
  await expect(workShortcut).toBeEnabled();

  await server.mergeDocument('users', rider.uid, { deletionRequestedAt: Date.now() });
  await expect(page.getByRole('button', { name: 'Where to?' })).toBeDisabled();
  await page.getByRole('button', { name: 'View payment' }).click();
  await expect(page.getByRole('button', { name: /^Pay ₹/ })).toBeVisible();
});
