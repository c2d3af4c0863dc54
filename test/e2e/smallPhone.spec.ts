import type { Locator } from '@playwright/test';

import {
  captureScreen,
  DROP,
  expect,
  getPointNearPickup,
  KEYBOARD_VIEWPORT,
  setFontScale,
  SMALL_VIEWPORT,
  test,
} from '@/test/support/e2e';
import { acceptOffer, arriveAtPickup, getButton, goOnline } from '@/test/support/e2e/driverSteps';
import { bookRide, chooseDrop, readOtp } from '@/test/support/e2e/riderSteps';

const LARGE_FONT_SCALE = 1.3;

test.use({ viewport: SMALL_VIEWPORT });

async function expectFullyVisible(...locators: Locator[]) {
  for (const locator of locators) await expect.soft(locator).toBeInViewport({ ratio: 1 });
}

test('a recent place takes three taps and a saved place two, with the last vehicle and payment', async ({
  server,
  openApp,
}) => {
  const rider = await server.createRider({ balance: 50_000 });
  const workPlace = { ...getPointNearPickup(3000), label: 'Benson Town', slot: 'work', name: null } as const;
  await server.mergeDocument('savedPlaces', `${rider.uid}_work`, { ...workPlace, userId: rider.uid });
  const page = await openApp(rider);
  await bookRide(page, { query: DROP.label, vehicleType: 'bike', paymentMethod: 'wallet' });

  for (const [buttonNames, dropLabel] of [
    [['Where to?', DROP.label, 'Book Bike'], DROP.label],
    [['Ride to Work', 'Book Bike'], workPlace.label],
  ] as const) {
    await getButton(page, 'Cancel').click();
    for (const name of buttonNames) await page.getByRole('button', { name }).click();
    await expect(page.getByTestId('searching')).toBeVisible();
    expect(await server.listDocuments('rides', { status: 'requested' })).toMatchObject([
      { dropLabel, vehicleType: 'bike', paymentMethod: 'wallet' },
    ]);
  }
});

test('Book, Accept, Decline and the OTP are fully visible at font scale 1.3', async ({ server, openApp }) => {
  const riderPage = await openApp(await server.createRider());
  const driverPage = await openApp(await server.createDriver({ online: false }));
  for (const page of [riderPage, driverPage]) await setFontScale(page, LARGE_FONT_SCALE);
  await goOnline(driverPage);
  await captureScreen(riderPage, 'large-text-home');

  await chooseDrop(riderPage);
  await expectFullyVisible(riderPage.getByTestId('book-ride'));
  await captureScreen(riderPage, 'large-text-fare-select');
  await riderPage.getByTestId('book-ride').click();

  await expectFullyVisible(getButton(driverPage, 'Accept'), getButton(driverPage, 'Decline'));
  await captureScreen(driverPage, 'large-text-offer');
  await acceptOffer(driverPage);

  await readOtp(riderPage);
  await expectFullyVisible(riderPage.getByTestId('ride-otp'));
  await captureScreen(riderPage, 'large-text-rider-trip');

  await arriveAtPickup(driverPage);
  await captureScreen(driverPage, 'large-text-driver-otp');
  await driverPage.setViewportSize(KEYBOARD_VIEWPORT);
  await expectFullyVisible(driverPage.getByLabel('Ride OTP'), getButton(driverPage, 'Start ride'));
});
