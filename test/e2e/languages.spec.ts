import { MESSAGES } from '@/locales/messages';
import { captureScreen, expect, SMALL_VIEWPORT, test } from '@/test/support/e2e';
import { signIn } from '@/test/support/e2e/accountSteps';
import { getButton } from '@/test/support/e2e/driverSteps';
import { listMessageTexts, waitForStoredText } from '@/test/support/e2e/messagingSteps';
import { readOtp } from '@/test/support/e2e/riderSteps';

const { hi, kn } = MESSAGES;

test('a driver in Kannada and a rider in Hindi complete a ride on small phones', async ({
  browser,
  server,
  openApp,
}) => {
  const [rider, driver] = await Promise.all([server.createRider(), server.createDriver({ online: false })]);
  const [riderPage, driverPage] = await Promise.all([openApp(rider, { locale: 'hi-IN' }), openApp()]);
  for (const page of [riderPage, driverPage]) await page.setViewportSize(SMALL_VIEWPORT);

  await test.step('the language follows the device or a choice, and is saved', async () => {
    await driverPage.getByRole('radio', { name: 'हिन्दी' }).click();
    await expect(getButton(driverPage, hi.signIn.sendCode)).toBeVisible();
    await captureScreen(driverPage, 'hi-sign-in');
    await signIn(driverPage, server, driver);

    await driverPage.getByRole('tab', { name: hi.account.title }).click();
    await driverPage.getByRole('radio', { name: 'ಕನ್ನಡ' }).click();
    await expect(driverPage.getByRole('tab', { name: kn.account.title })).toBeVisible();
    await captureScreen(driverPage, 'kn-account');
    await expect.poll(() => server.getDocument('users', driver.uid)).toMatchObject({ language: 'kn' });
    await expect.poll(() => server.getDocument('users', rider.uid)).toMatchObject({ language: 'hi' });
    await waitForStoredText(driverPage, 'device', '"language":"kn"');
    await driverPage.reload();
  });

  await test.step('the rider books and the driver accepts', async () => {
    await driverPage.getByRole('switch', { name: kn.driver.onlineSwitch }).click();
    await expect(driverPage.getByText(kn.driver.availability.waiting.message)).toBeVisible();
    await captureScreen(driverPage, 'kn-drive');
    await expect(riderPage.getByText(/के पास$/)).toBeVisible();
    await captureScreen(riderPage, 'hi-home');
    await getButton(riderPage, hi.booking.whereTo).click();
    await riderPage.getByRole('textbox', { name: hi.places.search.labels.drop }).fill('इंदिरानगर');
    await riderPage.getByTestId('place-suggestions').getByRole('button').first().click();
    await riderPage.getByTestId('fare-option-auto').click();
    await captureScreen(riderPage, 'hi-fare-select');
    await riderPage.getByTestId('book-ride').click();

    await expect(driverPage.getByTestId('offer-card')).toBeVisible();
    await captureScreen(driverPage, 'kn-offer');
    await getButton(driverPage, kn.offer.accept).click();
    await expect(driverPage.getByTestId('driver-trip').getByText(/^\w.* ಹತ್ತಿರ$/)).toBeVisible();
    await captureScreen(driverPage, 'kn-pickup');
    await expect(riderPage.getByText(hi.riderTrip.titles.accepted)).toBeVisible();
    await captureScreen(riderPage, 'hi-trip');
  });

  await test.step("each quick reply arrives in the reader's language", async () => {
    await riderPage.getByRole('button', { name: hi.chat.action }).click();
    await getButton(riderPage, hi.chat.quickReplies.atPickup).click();
    await driverPage.getByRole('button', { name: kn.chat.action }).click();
    await getButton(driverPage, kn.chat.quickReplies.onMyWay).click();

    for (const [page, { chat }] of [
      [riderPage, hi],
      [driverPage, kn],
    ] as const) {
      const { atPickup, onMyWay } = chat.quickReplies;
      await expect.poll(() => listMessageTexts(page)).toEqual([atPickup, onMyWay]);
    }
    await captureScreen(driverPage, 'kn-chat');
    await getButton(riderPage, hi.common.back).click();
    await getButton(driverPage, kn.common.back).click();
  });

  await test.step("the shared trip opens in the rider's language", async () => {
    const { activeRideId } = await server.getDocument('users', rider.uid);
    const { url } = await rider.call('createShareLink', { rideId: activeRideId! });
    const sharePage = await browser.newPage({ viewport: SMALL_VIEWPORT });
    await sharePage.goto(url);
    await expect(sharePage.getByText(hi.sharePage.statuses.accepted)).toBeVisible();
    await sharePage.getByRole('link', { name: hi.sharePage.pause }).click();
    await expect(sharePage.getByText(hi.sharePage.pausedNote)).toBeVisible();
    await captureScreen(sharePage, 'hi-share-page');
    await sharePage.close();
  });

  await test.step('the ride starts, ends and is paid in cash', async () => {
    await getButton(driverPage, kn.driverTrip.arrived).click();
    await driverPage.getByLabel(kn.driverTrip.otp.label).pressSequentially(await readOtp(riderPage));
    await expect(driverPage.getByText(kn.driverTrip.otp.verified)).toBeVisible();
    await captureScreen(driverPage, 'kn-otp');
    await getButton(driverPage, kn.driverTrip.startRide).click();
    await driverPage.getByRole('button', { name: kn.driverTrip.endRide }).hover();
    await driverPage.mouse.down();
    await expect(driverPage.getByRole('heading', { name: kn.driverTrip.collect.title })).toBeVisible();
    await driverPage.mouse.up();

    await expect(riderPage.getByTestId('payment-screen')).toContainText(hi.payment.amountDue);
    await captureScreen(riderPage, 'hi-payment');
    await captureScreen(driverPage, 'kn-collect');
    await getButton(driverPage, kn.earnings.unconfirmed.collected.action).click();
    await expect(driverPage.getByText(kn.driverTrip.collect.states.cash_collected.title)).toBeVisible();
    await expect(riderPage.getByTestId('payment-screen')).toContainText(hi.payment.paidWith.cash);
  });
});
