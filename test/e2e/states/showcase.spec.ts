import type { Page } from '@playwright/test';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { PHOTO_SIZE_PX } from '@/domain/account/driverPhoto';
import { getIndiaWeekStart } from '@/domain/indiaTime';
import { postLedgerEntry } from '@/functions/src/transactions/postLedgerEntry';
import { captureScreen, expect, getPointNearPickup, test } from '@/test/support/e2e';
import { getField, openTab } from '@/test/support/e2e/accountSteps';
import { acceptOffer, collectCash, dismissTrip, getButton, goOnline } from '@/test/support/e2e/driverSteps';
import type { E2eServer } from '@/test/support/e2e/e2eServer';
import { recordNotifications } from '@/test/support/e2e/messagingSteps';

const SAVED_PLACES = [
  { slot: 'home', label: 'Koramangala', lat: 12.9352, lng: 77.6245 },
  { slot: 'work', label: 'Indiranagar', lat: 12.9719, lng: 77.6412 },
] as const;
const RECENT_PLACES = [
  { label: 'Lalbagh West Gate', lat: 12.9485, lng: 77.5805 },
  { label: 'KSR Bengaluru Railway Station', lat: 12.9781, lng: 77.5696 },
];
const NEARBY_VEHICLES = [
  ['bike', 450, 60],
  ['bike', 620, 200],
  ['cab', 520, 290],
  ['cab', 560, 140],
] as const;
const DAILY_TRIP_COUNTS = [9, 11, 8, 12, 14, 15, 7];
const PORTRAIT_SVG = `<svg viewBox="0 0 100 100" width="${PHOTO_SIZE_PX}" style="background: #BFDFE9">
  <ellipse cx="50" cy="104" rx="40" ry="28" fill="#A48B58" />
  <path d="M42 62h16v16l-8 8-8-8z" fill="#96603C" />
  <circle cx="50" cy="38" r="22" fill="#211F1C" />
  <rect x="31" y="29" width="38" height="43" rx="18" fill="#B07548" />
  <path d="M42 46v1M58 46v1M42 59q8-5 16 0" fill="none" stroke="#211F1C" stroke-width="4" stroke-linecap="round" />
</svg>`;

test.use({ deviceScaleFactor: 2 });

async function renderPortrait(page: Page) {
  await page.setContent(PORTRAIT_SVG);
  return (await page.locator('svg').screenshot({ type: 'jpeg', scale: 'css' })).toString('base64');
}

/** Repeats the only ledger entry through the elapsed part of this week. */
async function seedWeekOfTrips(server: E2eServer) {
  const [entry] = await server.listDocuments('driverLedger');
  const weekStart = getIndiaWeekStart(entry!.createdAt);
  const tripTimes = DAILY_TRIP_COUNTS.flatMap((length, dayIndex) =>
    Array.from(
      { length },
      (_, index) => weekStart + dayIndex * millisecondsInDay + index * millisecondsInHour,
    ),
  ).filter((time) => time < entry!.createdAt);
  await server.context.db.runTransaction(async (transaction) => {
    for (const [index, createdAt] of tripTimes.entries()) {
      const earnedAmount = (70 + ((index * 37) % 110)) * 100;
      const paymentMethod = index % 3 === 0 ? 'upi' : 'cash';
      await postLedgerEntry(transaction, {
        ...entry!,
        id: `entry-${index}`,
        earnedAmount,
        cashAmount: paymentMethod === 'cash' ? earnedAmount : 0,
        owedAmount: paymentMethod === 'upi' ? earnedAmount : 0,
        trip: { ...entry!.trip!, paymentMethod },
        createdAt,
      });
    }
  });
}

test('a ride with everyday data and a driver photo, for the README', async ({ server, openApp, page }) => {
  const signInPage = await openApp();
  await getField(signInPage, 'Mobile number').fill('98765 43210');
  await captureScreen(signInPage, 'showcase-sign-in');

  const rider = await server.createRider({ balance: 42_000 });
  const driver = await server.createDriver({ name: 'Manjunath Gowda', online: false });
  await driver.call('setDriverPhoto', { jpegBase64: await renderPortrait(page) });
  await server.mergeDocument('driverProfiles', driver.uid, { regNumber: 'KA05AG4821', ratingAvg: 4.8 });
  for (const place of SAVED_PLACES)
    await server.mergeDocument('savedPlaces', `${rider.uid}_${place.slot}`, {
      ...place,
      userId: rider.uid,
      name: null,
    });
  for (const place of RECENT_PLACES)
    await server.mergeDocument('recentPlaces', place.label, {
      ...place,
      userId: rider.uid,
      usedAt: Date.now(),
    });
  const driverPage = await openApp(driver, { position: getPointNearPickup(650, 340) });
  await recordNotifications(driverPage);
  await goOnline(driverPage);
  for (const [vehicleType, distanceM, heading] of NEARBY_VEHICLES)
    await server.createDriver({ vehicleType, position: getPointNearPickup(distanceM, heading) });

  const riderPage = await openApp(rider);
  await expect(riderPage.getByTestId('vehicle-marker')).toHaveCount(NEARBY_VEHICLES.length + 1);
  await captureScreen(riderPage, 'showcase-home');
  await getButton(riderPage, 'Ride to Home').click();
  await riderPage.getByTestId('fare-option-auto').click();
  await captureScreen(riderPage, 'showcase-fare-select');
  await riderPage.getByTestId('book-ride').click();
  await expect(driverPage.getByTestId('offer-card')).toBeVisible();
  const { rideId } = await server.getPendingOffer(driver);
  await captureScreen(driverPage, 'showcase-offer');
  await acceptOffer(driverPage);
  await expect(riderPage.getByTestId('trip-eta')).toBeVisible();
  await expect(riderPage.getByTestId('driver-card').locator('img')).toBeAttached();
  await captureScreen(riderPage, 'showcase-rider-trip');

  await server.advanceRide(rideId, driver, 'completed');
  await collectCash(driverPage);
  await expect(riderPage.getByText('Paid in cash')).toBeVisible();
  await captureScreen(riderPage, 'showcase-payment');
  await dismissTrip(driverPage);
  await seedWeekOfTrips(server);
  await openTab(driverPage, 'Earnings');
  await expect(driverPage.getByTestId('earnings-week')).toContainText('trip');
  await captureScreen(driverPage, 'showcase-earnings');
});
