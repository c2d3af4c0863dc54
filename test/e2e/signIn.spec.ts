import { createWrongCode } from '@/test/support/createWrongCode';
import { captureScreen, expect, setOffline, test } from '@/test/support/e2e';
import {
  enterSignInCode,
  getField,
  NEW_PHONE,
  openTab,
  requestSignInCode,
} from '@/test/support/e2e/accountSteps';
import { getButton } from '@/test/support/e2e/driverSteps';
import { waitForStoredText } from '@/test/support/e2e/messagingSteps';

test('a driver signs up through bad input, a lost connection and relaunches', async ({ server, openApp }) => {
  const otherDriver = await server.createDriver({ online: false });
  const page = await openApp();
  await expect(getField(page, 'Mobile number')).toBeVisible();
  await captureScreen(page, 'sign-in-phone');

  await getField(page, 'Mobile number').fill('5876543210');
  await getButton(page, 'Send code').click();
  await expect(page.getByText('A mobile number starts with 6, 7, 8 or 9.')).toBeVisible();
  await expect(getField(page, 'Mobile number')).toHaveValue('5876543210');

  await getField(page, 'Mobile number').fill('+91 98765-43210');
  await setOffline(page, true);
  await getButton(page, 'Send code').click();
  await expect(page.getByText('Could not reach Tipahi')).toBeVisible();
  await captureScreen(page, 'sign-in-phone-error');
  await setOffline(page, false);
  await getButton(page, 'Try again').click();
  await expect(page.getByText('+91 98765 43210')).toBeVisible();

  await waitForStoredText(page, 'signIn', NEW_PHONE);
  await page.reload();
  const code = await server.waitForSmsCode(NEW_PHONE);
  await enterSignInCode(page, createWrongCode(code));
  await expect(page.getByText('Invalid code')).toBeVisible();
  await captureScreen(page, 'sign-in-code-error');
  await page.route('**/accounts:signInWithCustomToken*', (route) => route.abort(), { times: 1 });
  await enterSignInCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByText('Could not reach Tipahi')).toBeVisible();
  await getButton(page, 'Verify').click();

  await getField(page, 'Your name').fill(' K.  Manjunath ');
  await captureScreen(page, 'profile-setup');
  await page.getByRole('radio', { name: 'I want to drive' }).click();
  await waitForStoredText(page, 'signIn', 'driver');
  await page.reload();
  await expect(getField(page, 'Your name')).toHaveValue(' K.  Manjunath ');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Enter the make and model of your vehicle.')).toBeVisible();
  await getField(page, 'Registration number').fill(
    (await server.getDocument('driverProfiles', otherDriver.uid)).regNumber,
  );
  await getField(page, 'Make and model').fill('Bajaj RE');
  await getField(page, 'Driving licence number').fill('ka-01/2015/0012345');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('already on another Tipahi account')).toBeVisible();
  await captureScreen(page, 'profile-setup-driver-error');
  await getField(page, 'Registration number').fill('ka 01 ek 171');
  await getButton(page, 'Continue').click();

  await openTab(page, 'Account');
  await expect(page.getByTestId('profile-card')).toContainText(/K\. Manjunath.*Waiting for approval/);
  expect(await server.listDocuments('driverProfiles', { regNumber: 'KA01EK171' })).toHaveLength(1);
});

test('a rider replaces a void code, signs up, and leaves nothing stored after signing out', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  const voidCode = await requestSignInCode(page, server);
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await expect(
      server.callSignedOut('verifyCode', { phone: NEW_PHONE, code: createWrongCode(voidCode) }),
    ).rejects.toThrow('Invalid code');
  }
  await enterSignInCode(page, voidCode);
  await expect(page.getByText('Too many wrong tries')).toBeVisible();
  await getButton(page, 'Send a new code').click();
  await expect(page.getByText('We sent a new code.')).toBeVisible();
  await enterSignInCode(page, await server.waitForSmsCode(NEW_PHONE));
  await getField(page, 'Your name').fill('Meenakshi');
  await getButton(page, 'Continue').click();

  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await openTab(page, 'Account');
  await expect.poll(readStorage).toContain('Meenakshi');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'account-sign-out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(getField(page, 'Mobile number')).toHaveValue('');
  const [user] = await server.listDocuments('users');
  await expect.poll(readStorage).not.toMatch(new RegExp(`Meenakshi|98765 ?43210|${user!.id}`));

  await enterSignInCode(page, await requestSignInCode(page, server));
  await expect(page.getByTestId('rider-home')).toBeVisible();
});

test('sign-out waits until a queued cash confirmation is sent', async ({ server, openApp }) => {
  const [rider, driver] = [await server.createRider(), await server.createDriver()];
  const ride = await server.advanceRide(await server.bookRide(rider), driver, 'completed');
  const page = await openApp(driver);
  await getButton(page, 'Cash collected').click();
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Yes, I got it' }).click();
  await openTab(page, 'Account');
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'account-sign-out-waiting');
  await expect(page.getByText('Your last ride has not reached us yet.')).toBeVisible();

  await setOffline(page, false);
  await expect(page.getByTestId('sign-in-phone')).toBeVisible();
  expect((await server.getDocument('rides', ride.id)).paymentStatus).toBe('paid');
});
