import { createWrongCode } from '@/test/support/createWrongCode';
import { expect, test } from '@/test/support/e2e';
import { enterSignInCode, openDeleteData, openTab, requestSignInCode } from '@/test/support/e2e/accountSteps';
import { getButton } from '@/test/support/e2e/driverSteps';

test('1. Sign-in', async ({ server, openApp }) => {
  const page = await openApp();
  const code = await requestSignInCode(page, server);

  await enterSignInCode(page, createWrongCode(code));
  await expect(page.getByText('Invalid code')).toBeVisible();
  await enterSignInCode(page, code);
  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});

test('10. Ride history', async ({ server, openApp }) => {
  const [rider, driver] = [await server.createRider(), await server.createDriver()];
  await server.mergeDocument('fareRules', 'auto', {
    vehicleType: 'auto',
    baseFare: 3000,
    perKm: 1200,
    perMin: 100,
    minFare: 4000,
    cancelFee: 1000,
  });
  const page = await openApp(rider);
  await openTab(page, 'Rides');
  await expect(page.getByText('No rides yet')).toBeVisible();

  const rideId = await server.bookRide(rider);
  await expect(page.getByTestId('ride-history')).toBeHidden();
  await server.advanceRide(rideId, driver, 'completed');
  await driver.call('confirmCashPayment', { rideId });
  await getButton(page, 'Close').click();
  await openTab(page, 'Rides');
  await expect(page.getByTestId('ride-card')).toContainText(/₹105.*Completed.*MG Road.*Indiranagar/);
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
