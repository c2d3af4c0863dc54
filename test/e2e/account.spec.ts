import { getFunctionUrl } from '@/dev/backend/environment';
import { DELETION_GRACE_PERIOD_MS } from '@/domain/account/deletion';
import { PHOTO_SIZE_PX } from '@/domain/account/driverPhoto';
import { createWrongCode } from '@/test/support/createWrongCode';
import { captureScreen, expect, setOffline, test } from '@/test/support/e2e';
import { getField, openDeleteData, openTab } from '@/test/support/e2e/accountSteps';
import { getButton } from '@/test/support/e2e/driverSteps';

test('a rider edits the profile, withdraws a deletion request, and is signed out by deletion', async ({
  server,
  openApp,
}) => {
  const rider = await server.createRider({ balance: 25_050 });
  const page = await openApp(rider);
  await openTab(page, 'Account');
  await getButton(page, 'Edit profile').click();
  await getField(page, 'Your name').fill('Asha Venkatanarasimha Rao');
  await getField(page, 'Email').fill(' Asha@Example.com ');
  await setOffline(page, true);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Could not reach Tipahi')).toBeVisible();
  await captureScreen(page, 'edit-profile-error');
  await setOffline(page, false);
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('profile-card')).toContainText(/Venkatanarasimha.*asha@example\.com/);
  await captureScreen(page, 'account-rider');

  await openDeleteData(page);
  await expect(page.getByTestId('open-amounts')).toContainText('₹250.50');
  await captureScreen(page, 'delete-data');
  await getButton(page, 'Delete my data').click();
  await captureScreen(page, 'delete-data-confirm');
  await getButton(page, 'Yes, delete').click();
  await expect(getButton(page, 'Keep my account')).toBeVisible();
  await captureScreen(page, 'delete-data-pending');
  await getButton(page, 'Keep my account').click();
  await expect(page.getByText('Deletion pending')).toHaveCount(0);

  await server.mergeDocument('users', rider.uid, {
    deletionRequestedAt: Date.now() - DELETION_GRACE_PERIOD_MS,
  });
  await server.runHourlyJobs();
  await expect(page.getByTestId('sign-in-phone')).toBeVisible();
});

test("a driver's photo reaches the rider, and a vehicle change needs approval", async ({
  server,
  openApp,
}) => {
  const [rider, driver] = [await server.createRider(), await server.createDriver()];
  const page = await openApp(driver);
  await openTab(page, 'Account');
  await page.getByRole('button', { name: 'Your photo' }).click();
  await captureScreen(page, 'account-photo');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a photo').click();
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(page.getByTestId('profile-card').locator('img')).toHaveJSProperty(
    'naturalWidth',
    PHOTO_SIZE_PX,
  );
  await captureScreen(page, 'account-driver');

  const rideId = await server.bookRide(rider);
  await server.advanceRide(rideId, driver, 'accepted');
  const riderPage = await openApp(rider);
  await expect(riderPage.getByTestId('driver-card').locator('img')).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
  await rider.call('cancelRide', { rideId });
  await getButton(page, 'Done').click();

  await openTab(page, 'Account');
  await page.getByRole('button', { name: 'Vehicle and licence' }).click();
  await page.getByRole('radio', { name: 'Cab' }).click();
  await getField(page, 'Make and model').fill('Maruti Dzire');
  await captureScreen(page, 'edit-vehicle');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('account')).toContainText(/Waiting for approval.*Maruti Dzire/);
  await getButton(page, 'Your rides').click();
  await getButton(page, 'Book a ride').click();
  await expect(page.getByTestId('rider-home')).toBeVisible();
});

test('a person without the app requests deletion on the public page', async ({ server, page }) => {
  const rider = await server.createRider();
  const markup = '"><h1>injected</h1>';
  const response = await page.goto(getFunctionUrl('handleDeletionPage'));
  expect(response!.headers()['content-security-policy']).toContain("default-src 'none'");
  await getField(page, 'Mobile number').fill(markup);
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('alert')).toHaveText('A mobile number has 10 digits.');
  await expect(getField(page, 'Mobile number')).toHaveValue(markup);
  await captureScreen(page, 'deletion-page');

  await getField(page, 'Mobile number').fill(rider.phone.replace('+91', '0'));
  await getButton(page, 'Send code').click();
  const code = await server.waitForSmsCode(rider.phone);
  await getField(page, '6-digit code').fill(createWrongCode(code));
  await getButton(page, 'Delete my data').click();
  await expect(page.getByRole('alert')).toHaveText('Invalid code');
  await captureScreen(page, 'deletion-page-code');
  await getField(page, '6-digit code').fill(code);
  await getButton(page, 'Delete my data').click();
  await expect(page.getByRole('heading', { name: 'Deletion pending' })).toBeVisible();
  expect((await server.getDocument('users', rider.uid)).deletionRequestedAt).toEqual(expect.any(Number));
});
