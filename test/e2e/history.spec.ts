import type { Ride } from '@/domain/ride/ride';
import {
  captureScreen,
  DROP_POINT,
  expect,
  getPointNearPickup,
  PICKUP_POINT,
  setOffline,
  test,
} from '@/test/support/e2e';
import { openTab } from '@/test/support/e2e/accountSteps';
import { getButton } from '@/test/support/e2e/driverSteps';
import { seedRideHistory } from '@/test/support/server/seedRideHistory';

const UNSTARTED_RIDE = { amountDue: null, startedAt: null, completedAt: null, otpVerified: false, path: [] };
const OLDER_RIDES: Partial<Ride>[] = [
  {
    ...UNSTARTED_RIDE,
    status: 'cancelled',
    cancelledBy: 'rider',
    cancelFee: 1000,
    cancelFeeStatus: 'due',
    vehicleType: 'bike',
  },
  {
    vehicleType: 'cab',
    amountDue: 114_800,
    dropLabel: 'Kempegowda International Airport, Terminal 2 Departures',
  },
  { ...UNSTARTED_RIDE, status: 'no_driver', driver: null },
];

test('a rider pages through history, pays and rates a ride, reads it offline and books the return', async ({
  server,
  openApp,
}) => {
  const [rider, driver] = [await server.createRider({ balance: 50_000 }), await server.createDriver()];
  const ride = await server.advanceRide(await server.bookRide(rider), driver, 'completed');
  const path = [PICKUP_POINT, getPointNearPickup(1300, 70), getPointNearPickup(2700, 98), DROP_POINT];
  await server.mergeDocument('rides', ride.id, { path });
  await seedRideHistory(server.firestore, ride, 24, (index) => ({
    paymentStatus: 'paid',
    cashDeadlineAt: null,
    ...OLDER_RIDES[index],
  }));
  const page = await openApp(rider);
  const rideCards = page.getByTestId('ride-card');
  const detail = page.getByTestId('ride-detail');

  await openTab(page, 'Rides');
  await expect(rideCards).toHaveCount(20);
  await captureScreen(page, 'ride-history');
  await rideCards.last().scrollIntoViewIfNeeded();
  await expect(rideCards).toHaveCount(25);

  await rideCards.filter({ hasText: 'Cancelled' }).click();
  await expect(detail).toContainText('The ₹10 cancellation fee is added to your next ride.');
  await expect(detail).not.toContainText('OTP verified');
  await captureScreen(page, 'ride-detail-cancelled');
  await getButton(page, 'Back').click();

  await rideCards.first().click();
  await expect(detail).toContainText(/OTP verified.*Ravi Kumar.*Fare details/);
  await captureScreen(page, 'ride-detail-unpaid');
  await page.getByRole('button', { name: 'Pay ₹' }).click();
  await page.getByRole('radio', { name: 'Wallet' }).click();
  await page.getByRole('button', { name: 'from wallet' }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await getButton(page, 'Submit rating').click();
  await getButton(page, 'Done').click();
  expect(await server.getDocument('rides', ride.id)).toMatchObject({ paymentStatus: 'paid', rating: 4 });

  // Blocking Firestore, rather than the network, lets the page load again with only its stored state.
  await page.route('**/google.firestore.v1.Firestore/**', (route) => route.abort());
  await page.reload();
  await openTab(page, 'Rides');
  await setOffline(page, true);
  await rideCards.first().click();
  await expect(detail).toContainText(/Completed.*Wallet/);
  await detail.getByTestId('fare-total').scrollIntoViewIfNeeded();
  await expect(getButton(page, 'Book again')).toBeDisabled();
  await captureScreen(page, 'ride-detail-offline');

  await page.unrouteAll();
  await setOffline(page, false);
  await getButton(page, 'Return trip').click();
  await expect(page.getByTestId('fare-select')).toContainText(/Indiranagar.*MG Road/);
});
