import { readFile } from 'node:fs/promises';

import { calculateFare, DEFAULT_FARE_RULES } from '@/domain/money/fares';
import { formatRupees } from '@/domain/money/rupees';
import { captureScreen, expect, setOffline, test } from '@/test/support/e2e';
import { enterSignInCode, getField, openTab, requestSignInCode } from '@/test/support/e2e/accountSteps';
import { getButton, goOnline } from '@/test/support/e2e/driverSteps';
import { confirmDialog, goBack, openConsole } from '@/test/support/e2e/operatorSteps';
import { chooseDrop } from '@/test/support/e2e/riderSteps';
import { listMoneyViolations, takeRide } from '@/test/support/money';
import { FLAT_AUTO_RULE } from '@/test/support/money/fareRules';
import { cancelWithFee } from '@/test/support/operator';

test('a new driver goes online once approved, and sees the reason for a suspension', async ({
  server,
  openApp,
}) => {
  const operator = await server.createOperator();
  const driverPage = await openApp();
  await enterSignInCode(driverPage, await requestSignInCode(driverPage, server));
  await getField(driverPage, 'Your name').fill('Manjunath Gowda');
  await driverPage.getByRole('radio', { name: 'I want to drive' }).click();
  await getField(driverPage, 'Registration number').fill('ka 01 ek 171');
  await getField(driverPage, 'Make and model').fill('Bajaj RE');
  await getField(driverPage, 'Driving licence number').fill('KA01 20150012345');
  await getButton(driverPage, 'Continue').click();
  await expect(driverPage.getByTestId('driver-home')).toContainText('Approval pending');

  const page = await openApp(operator);
  await openConsole(page);
  await expect(page.getByTestId('open-Drivers')).toContainText('1');
  await captureScreen(page, 'operator-overview');
  await setOffline(page, true);
  await page.getByTestId('open-Drivers').click();
  await expect(page.getByText('Could not load this')).toBeVisible();
  await captureScreen(page, 'operator-drivers-offline');
  await setOffline(page, false);
  await expect(page.getByTestId('operator-driver-card')).toContainText(
    /Manjunath.*Bajaj RE.*KA0120150012345/,
  );
  await captureScreen(page, 'operator-drivers');
  await page.getByTestId('operator-driver-card').click();
  await expect(getButton(page, 'Approve')).toBeVisible();
  await captureScreen(page, 'operator-driver');
  await getButton(page, 'Approve').click();
  await expect(driverPage.getByTestId('driver-home')).not.toContainText('Approval pending');
  await goOnline(driverPage);

  await goBack(page);
  await expect(page.getByText('No drivers', { exact: true })).toBeVisible();
  await getField(page, 'Phone or registration').fill('KA-01-EK-0171');
  await page.getByTestId('operator-driver-card').click();
  await getButton(page, 'Suspend').click();
  await confirmDialog(page, 'Suspend driver');
  await expect(page.getByText('Give a reason.')).toBeVisible();
  await getField(page, 'Reason').fill('Your licence has expired');
  await confirmDialog(page, 'Suspend driver');
  await expect(driverPage.getByTestId('driver-home')).toContainText('Your licence has expired');

  await server.mergeDocument('users', operator.uid, { isOperator: false });
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await expect(page.getByRole('button', { name: /Operator/ })).toHaveCount(0);
});

test('a fare edit changes the next quote and not a booked ride', async ({ server, openApp }) => {
  const [operator, rider, driver] = await Promise.all([
    server.createOperator(),
    server.createRider(),
    server.createDriver(),
  ]);
  const bookedRide = await server.advanceRide(await server.bookRide(rider), driver, 'accepted');
  const page = await openApp(operator);
  await openConsole(page);
  await page.getByTestId('open-Fares').click();
  await expect(page.getByTestId('fare-rule-auto')).toBeVisible();
  await captureScreen(page, 'operator-fares');
  await page.getByTestId('fare-rule-auto').click();

  await getField(page, 'Per km').fill('300');
  await getButton(page, 'Review and save').click();
  await expect(page.getByText('Enter ₹2 to ₹75.')).toBeVisible();
  await getField(page, 'Per km').fill('30');
  await expect(page.getByTestId('fare-preview')).toContainText('₹90 → ₹150');
  await captureScreen(page, 'operator-fare-editor');
  await getButton(page, 'Review and save').click();
  await expect(page.getByRole('dialog')).toContainText(/₹18 → ₹30.*large change/);
  await captureScreen(page, 'operator-fare-confirmation');
  await confirmDialog(page, 'Save fares');
  await expect(page.getByTestId('fare-rule-auto')).toBeVisible();
  await expect(page.getByTestId('fare-rule-auto')).toContainText('Per km₹30');

  const { finalFare, actualDistanceM, actualDurationS } = await server.advanceRide(
    bookedRide.id,
    driver,
    'completed',
  );
  expect(finalFare).toBe(
    calculateFare(DEFAULT_FARE_RULES.auto, { distanceM: actualDistanceM!, durationS: actualDurationS! }),
  );
  await goBack(page, 2);
  await openTab(page, 'Home');
  const estimate = page.waitForResponse((response) =>
    Boolean(response.request().postData()?.includes('estimateFares')),
  );
  await chooseDrop(page);
  const expectedFare = calculateFare(
    { ...DEFAULT_FARE_RULES.auto, perKm: 3000 },
    (await (await estimate).json()).result,
  );
  await expect(page.getByTestId('fare-option-auto')).toContainText(formatRupees(expectedFare));
});

test('a report gets an answer, and a refund whose response is lost reaches the wallet once', async ({
  server,
  openApp,
}) => {
  const [operator, rider, driver] = await Promise.all([
    server.createOperator(),
    server.createRider(),
    server.createDriver(),
  ]);
  const { rideId } = await takeRide(server, rider, driver, 'cash');
  await driver.call('confirmCashPayment', { rideId });
  await server.mergeDocument('messages', 'message', {
    rideId,
    senderId: driver.uid,
    text: 'Give 40 extra for traffic',
    sentAt: Date.now(),
  });
  const riderPage = await openApp(rider);
  await openTab(riderPage, 'Rides');
  await riderPage.getByTestId('ride-card').click();
  await riderPage.getByRole('button', { name: /Report a problem/ }).click();
  await getButton(riderPage, 'Send report').click();
  await expect(riderPage.getByText('Choose what it is about.')).toBeVisible();
  await riderPage.getByRole('radio', { name: 'Fare or fee' }).click();
  await getField(riderPage, 'What happened?').fill('The driver took ₹40 more than the fare.');
  await captureScreen(riderPage, 'support-report');
  await getButton(riderPage, 'Send report').click();
  await expect(riderPage.getByTestId('ride-detail')).toBeVisible();

  const page = await openApp(operator);
  await openConsole(page);
  await page.getByTestId('open-Support').click();
  await expect(page.getByTestId('ticket-card')).toContainText('₹40 more');
  await captureScreen(page, 'operator-support');
  await getButton(page, 'Open ride').click();
  await expect(page.getByTestId('ride-timeline')).toContainText(
    /Booked.*accepted.*arrived.*Started.*Completed.*Paid/,
  );
  await captureScreen(page, 'operator-ride');
  await page.getByRole('button', { name: /Open chat/ }).click();
  await expect(page.getByText('Give 40 extra for traffic')).toBeVisible();
  await captureScreen(page, 'operator-chat');
  await goBack(page);

  await getButton(page, 'Refund to wallet').click();
  await getField(page, 'Amount').fill('4,000');
  await getField(page, 'Reason').fill('Overcharged in cash');
  await confirmDialog(page, 'Refund');
  await expect(page.getByText('Enter an amount up to')).toBeVisible();
  await getField(page, 'Amount').fill('40');
  await page.route('**/handleAppRequest', async (route) => {
    if (!route.request().postData()?.includes('refundRide')) return route.continue();
    await route.fetch();
    return route.abort();
  });
  await confirmDialog(page, 'Refund');
  await expect(page.getByRole('dialog')).toContainText('Could not reach Tipahi');
  await captureScreen(page, 'operator-refund');
  await page.unrouteAll({ behavior: 'wait' });
  await confirmDialog(page, 'Refund');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('operator-ride-summary')).toContainText('₹40 refunded');
  await getButton(page, 'Answer').click();
  await getField(page, 'Your answer').fill('Sorry. ₹40 is back in your wallet.');
  await confirmDialog(page, 'Send answer');
  await expect(page.getByTestId('ride-timeline')).toContainText(/Opened the chat.*Refunded ₹40.*Answered/);
  await page.getByText('Offers', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'operator-ride-timeline');

  await goBack(riderPage);
  await openTab(riderPage, 'Wallet');
  await expect(riderPage.getByTestId('wallet-balance')).toHaveText('₹40');
  await expect(riderPage.getByTestId('wallet-txn')).toHaveCount(1);
  await openTab(riderPage, 'Account');
  await riderPage.getByRole('button', { name: /Your reports/ }).click();
  await expect(riderPage.getByTestId('ticket-card')).toContainText('₹40 is back in your wallet.');
  await captureScreen(riderPage, 'support-reports');
});

test('on a wide screen, the operator settles a dispute, waives a fee and pays a driver', async ({
  server,
  openApp,
}) => {
  const [operator, rider, driver] = await Promise.all([
    server.createOperator(),
    server.createRider(),
    server.createDriver(),
  ]);
  await server.mergeDocument('fareRules', 'auto', FLAT_AUTO_RULE);
  await driver.call('disputeCashPayment', { rideId: (await takeRide(server, rider, driver, 'cash')).rideId });
  await cancelWithFee(server, rider, driver);
  const driverPage = await openApp(driver);
  await openTab(driverPage, 'Earnings');
  await getButton(driverPage, 'Report a problem').click();
  await driverPage.getByRole('radio', { name: 'Payment' }).click();
  await getField(driverPage, 'What happened?').fill('She left without paying.');
  await getButton(driverPage, 'Send report').click();
  await openTab(driverPage, 'Account');
  await driverPage.getByRole('button', { name: /Payout UPI ID/ }).click();
  await getField(driverPage, 'UPI ID').fill('Ravi.K@okaxis ');
  await captureScreen(driverPage, 'account-payout');
  await getButton(driverPage, 'Save').click();
  await expect(driverPage.getByRole('button', { name: /Payout UPI ID/ })).toContainText('ravi.k@okaxis');

  const page = await openApp(operator);
  await page.setViewportSize({ width: 1280, height: 800 });
  await openConsole(page);
  await page.getByTestId('open-Disputes').click();
  await page.getByTestId('operator-ride-card').click();
  await expect(page.getByTestId('ticket-card')).toContainText('She left without paying.');
  await getButton(page, 'Settle dispute').click();
  await page.getByRole('radio', { name: /Tipahi pays the driver/ }).click();
  await getField(page, 'Reason').fill('Could not reach the rider');
  await captureScreen(page, 'operator-dispute');
  await confirmDialog(page, 'Settle');
  await expect(page.getByTestId('ride-timeline')).toContainText('Tipahi paid ₹120');

  await openTab(page, 'Rides');
  await page.getByRole('radio', { name: 'Past' }).click();
  await expect(page.getByTestId('operator-ride-card')).toHaveCount(2);
  await captureScreen(page, 'operator-rides');
  await page.getByText('₹10 fee due').click();
  await getButton(page, 'Waive the fee').click();
  await getField(page, 'Reason').fill('Wrong gate');
  await confirmDialog(page, 'Waive fee');
  await expect(page.getByTestId('operator-ride-summary')).toContainText('₹10 fee waived');

  await server.advanceRide(await server.bookRide(rider), driver, 'accepted');
  await openTab(page, 'Rides');
  await page.getByText('Driver on the way').click();
  await getButton(page, 'Cancel this ride').click();
  await getField(page, 'Reason').fill('Flat tyre');
  await confirmDialog(page, 'Cancel ride');
  await expect(driverPage.getByTestId('driver-trip-cancelled')).toContainText('Report a problem');
  await captureScreen(driverPage, 'driver-trip-cancelled-by-operator');

  await openTab(page, 'Settlement');
  await expect(page.getByTestId('settlement-row')).toContainText('₹120');
  await captureScreen(page, 'operator-settlement');
  const download = page.waitForEvent('download');
  await getButton(page, 'Export CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('"ravi.k@okaxis","120.00"');
  await page.getByTestId('settlement-row').click();
  await getButton(page, 'All ₹120').click();
  await getField(page, 'Bank reference').fill('4029 1837 5561');
  await captureScreen(page, 'operator-payout');
  await confirmDialog(page, 'Record payout');
  await expect(page.getByText('Every driver is paid')).toBeVisible();

  await openTab(page, 'Today');
  await expect(page.getByTestId('day-money')).toContainText('Payouts (1)₹120');
  await captureScreen(page, 'operator-today');
  await openTab(page, 'Audit log');
  await expect(page.getByTestId('audit-entry')).toContainText([
    'Paid out ₹120',
    'Exported',
    'Cancelled',
    'Waived',
    'Settled',
  ]);
  await captureScreen(page, 'operator-audit-log');
  await getButton(driverPage, 'Done').click();
  await openTab(driverPage, 'Earnings');
  await expect(driverPage.getByTestId('ledger-entry').first()).toContainText(/Paid out to you.*₹120/);
  await driverPage.getByTestId('ledger-entry').last().scrollIntoViewIfNeeded();
  await captureScreen(driverPage, 'earnings-payout');
  expect(await listMoneyViolations(server)).toEqual([]);
});
