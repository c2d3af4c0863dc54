import { millisecondsInDay } from 'date-fns/constants';

import { getIndiaWeekStart } from '@/domain/indiaTime';
import { postLedgerEntry } from '@/functions/src/transactions/postLedgerEntry';
import { captureScreen, expect, getSystemRequests, setOffline, test } from '@/test/support/e2e';
import { getField, openTab, signIn } from '@/test/support/e2e/accountSteps';
import { collectCash, getButton, goOnline } from '@/test/support/e2e/driverSteps';
import { openAddMoney, payThroughCheckout, rateRide } from '@/test/support/e2e/moneySteps';
import { chooseDrop } from '@/test/support/e2e/riderSteps';
import { takeRide } from '@/test/support/money';
import { FLAT_AUTO_RULE, SAMPLE_AUTO_RULE } from '@/test/support/money/fareRules';

test('a failed UPI payment is retried, and another is switched to cash', async ({ server, openApp }) => {
  test.slow();
  await server.mergeDocument('fareRules', 'auto', FLAT_AUTO_RULE);
  const [rider, driver] = [await server.createRider(), await server.createDriver({ online: false })];
  const [page, driverPage] = [await openApp(rider), await openApp(driver)];
  const collectionCard = driverPage.getByTestId('collection-card');
  await goOnline(driverPage);
  async function failUpiPayment() {
    const rideId = await server.bookRide(rider, { paymentMethod: 'upi' });
    await server.advanceRide(rideId, driver, 'accepted');
    await expect(page.getByTestId('rider-trip')).toBeVisible();
    await expect(getButton(driverPage, 'Arrived')).toBeVisible();
    await server.advanceRide(rideId, driver, 'completed');
    await payThroughCheckout(page, 'Pay ₹120 by UPI', 'Decline');
    await expect(page.getByText('UPI payment failed')).toBeVisible();
    await expect(collectionCard).toBeVisible();
    await expect(getButton(driverPage, 'Cash collected')).toBeHidden();
  }

  await failUpiPayment();
  await captureScreen(page, 'payment-upi-failed');
  await getButton(page, 'Try UPI again').click();
  await expect(page.getByText('Waiting for your UPI payment')).toBeVisible();
  await page.reload();
  await payThroughCheckout(page, 'Open payment again', 'Pay');
  await expect(page.getByTestId('amount-card')).toContainText('Paid by UPI');
  await captureScreen(page, 'payment-paid');
  await rateRide(page);
  await getButton(page, 'Done').click();
  await expect(page.getByTestId('rider-home')).toBeVisible();
  await getButton(driverPage, 'Done').click();

  await failUpiPayment();
  await page.getByRole('radio', { name: 'Cash' }).click();
  await getButton(page, 'Pay driver ₹120').click();
  await expect(page.getByText('Waiting for your driver to confirm')).toBeVisible();
  await captureScreen(page, 'payment-cash-pending');
  await collectCash(driverPage);
  await expect(page.getByTestId('amount-card')).toContainText('Paid in cash');

  const [cashRide] = await server.listDocuments('rides', { paymentMethod: 'cash' });
  await rider.call('rateRide', { rideId: cashRide!.id, rating: 4 });
  await expect(page.getByText('Thanks for your rating')).toBeVisible();
  await expect(async () => {
    await page.reload();
    await expect(page.getByTestId('rider-home')).toBeVisible({ timeout: 5_000 });
  }).toPass();
});

test('a wallet is topped up to cover a fare with a cancellation fee', async ({ server, openApp }) => {
  test.slow();
  await server.mergeDocument('fareRules', 'auto', { ...SAMPLE_AUTO_RULE, cancelFee: 20_000 });
  const [rider, driver] = [await server.createRider(), await server.createDriver()];
  const cancelledRide = await server.advanceRide(await server.bookRide(rider), driver, 'arrived');
  await rider.call('cancelRide', { rideId: cancelledRide.id, acceptedCancelFee: 20_000 });
  const page = await openApp(rider);
  await openTab(page, 'Wallet');
  await expect(page.getByText('No transactions yet')).toBeVisible();
  await captureScreen(page, 'wallet-empty');

  await openAddMoney(page);
  await getField(page, 'Amount').fill('5');
  await getField(page, 'Amount').press('Enter');
  await expect(page.getByText('Add between ₹10 and ₹10,000')).toBeVisible();
  await captureScreen(page, 'add-money-invalid');
  await getField(page, 'Amount').fill('₹ 250.50');
  await payThroughCheckout(page, 'Add ₹250.50', 'Decline');
  await payThroughCheckout(page, 'Add ₹250.50', 'Pay');
  await expect(page.getByTestId('add-money-screen')).toBeHidden();
  await expect(page.getByTestId('wallet-balance')).toHaveText('₹250.50');

  await driver.call('setDriverOnline', { online: true, position: cancelledRide.acceptPoint });
  const rideId = await server.bookRide(rider, { paymentMethod: 'wallet' });
  await expect(page.getByTestId('searching')).toBeVisible();
  await server.advanceRide(rideId, driver, 'completed');
  await expect(page.getByText(/Your wallet is ₹[\d.]+ short/)).toBeVisible();
  await captureScreen(page, 'payment-wallet-short');
  await getButton(page, 'Add money').click();
  await payThroughCheckout(page, `Add ₹${await getField(page, 'Amount').inputValue()}`, 'Pay');
  await page.getByRole('button', { name: /^Pay .* from wallet/ }).click();
  await getButton(page, 'View receipt').click();

  await expect(page.getByTestId('receipt-screen')).toContainText('Earlier cancellation fee₹200');
  await captureScreen(page, 'receipt');
  await getButton(page, 'Share receipt').click();
  await expect
    .poll(() => getSystemRequests(page).at(-1))
    .toMatchObject({ text: expect.stringContaining('Paid from wallet') });
  await getButton(page, 'Done').click();
  await openTab(page, 'Wallet');
  await expect(page.getByTestId('wallet-txn')).toContainText([
    /Ride payment/,
    /Top-up/,
    /\+₹250.50/,
    /Failed/,
  ]);
  await captureScreen(page, 'wallet');

  await setOffline(page, true);
  await openAddMoney(page);
  await expect(page.getByText('Connect to the internet to add money.')).toBeVisible();
  await captureScreen(page, 'add-money-offline');
});

test('Earnings separates cash from what is owed, and pages through trips', async ({ server, openApp }) => {
  test.slow();
  await server.mergeDocument('fareRules', 'auto', FLAT_AUTO_RULE);
  const [rider, driver] = [await server.createRider(), await server.createDriver({ online: false })];
  const { rideId } = await takeRide(server, rider, driver, 'cash');
  await driver.call('setDriverOnline', { online: false });
  const [entry] = await server.listDocuments('driverLedger');
  await server.context.db.runTransaction(async (transaction) => {
    for (let index = 0; index < 24; index += 1) {
      const amount = 10_000 + index * 1000;
      await postLedgerEntry(transaction, {
        ...entry!,
        id: `entry-${index}`,
        status: 'settled',
        earnedAmount: amount,
        owedAmount: amount,
        trip: { ...entry!.trip!, paymentMethod: 'upi' },
        createdAt: getIndiaWeekStart(entry!.createdAt) - ((index + 1) * millisecondsInDay) / 4,
      });
    }
  });
  const page = await openApp(driver);
  const screen = page.getByTestId('earnings-screen');
  await expect(page.getByTestId('driver-home')).toContainText('Did you get ₹120 in cash?');
  await openTab(page, 'Earnings');

  await expect(screen.getByTestId('earnings-today')).toContainText('₹1201 trip');
  await expect(screen.getByTestId('earnings-owed')).toContainText('₹5,160');
  await captureScreen(page, 'earnings-unconfirmed');
  await screen.getByRole('button', { name: 'Not paid' }).click();
  await getButton(page, 'Report not paid').click();
  await screen.getByTestId('ledger-entry').getByRole('button', { name: 'Not paid' }).click();
  await getButton(page, 'Yes, I got it').click();
  await expect(screen.getByTestId('earnings-week')).toContainText('Cash collected₹120');
  expect(await server.getDocument('rides', rideId)).toMatchObject({ paymentStatus: 'paid' });

  await page.getByRole('radio', { name: 'Last week' }).click();
  await expect(screen.getByTestId('earnings-week')).toContainText('₹5,16024 trips');
  await captureScreen(page, 'earnings');
  await expect(async () => {
    await screen.getByTestId('ledger-entry').last().scrollIntoViewIfNeeded();
    expect(await screen.getByTestId('ledger-entry').count()).toBe(25);
  }).toPass();
  await captureScreen(page, 'earnings-trips');
});

test('UPI and Add money are shown as unavailable without a gateway', async ({ server, openApp }) => {
  const [rider, driver] = [await server.createRider(), await server.createDriver()];
  const page = await openApp();
  await page.route('**/handleAppRequest', async (route) => {
    if (route.request().postDataJSON()?.data.operation !== 'getServiceStatus') return route.continue();
    const response = await route.fetch();
    const { result } = await response.json();
    return route.fulfill({ response, json: { result: { ...result, isPaymentAvailable: false } } });
  });
  await signIn(page, server, rider);

  await openTab(page, 'Wallet');
  await expect(page.getByText('Adding money is unavailable')).toBeVisible();
  await captureScreen(page, 'wallet-unavailable');
  await openTab(page, 'Home');
  await chooseDrop(page);
  await expect(page.getByRole('radio', { name: 'UPI' })).toBeDisabled();
  await page.getByTestId('book-ride').click();
  await expect(page.getByTestId('searching')).toBeVisible();
  await expect(() => server.getPendingOffer(driver)).toPass();
  await server.advanceRide((await server.getPendingOffer(driver)).rideId, driver, 'completed');
  await expect(page.getByRole('button', { name: 'Pay driver' })).toBeEnabled();
  await expect(page.getByRole('radio', { name: 'UPI' })).toContainText('Unavailable');
  await setOffline(page, true);
  await expect(page.getByText('You can still hand cash to your driver')).toBeVisible();
  await captureScreen(page, 'payment-offline');
});
