import { millisecondsInHour } from 'date-fns/constants';

import { FAKE_PROXY_PHONE } from '@/dev/functions/fakeGateways';
import { MAX_MESSAGE_LENGTH, MESSAGE_PAGE_SIZE } from '@/domain/chat/message';
import { PAGE_SIZE } from '@/domain/data/query';
import { createNotification } from '@/functions/src/transactions/notifications';
import { captureScreen, expect, getSystemRequests, setOffline, test } from '@/test/support/e2e';
import { getButton } from '@/test/support/e2e/driverSteps';
import {
  listMessageTexts,
  listNotificationTitles,
  openChat,
  recordNotifications,
  sendMessage,
  tapNotification,
  waitForStoredText,
} from '@/test/support/e2e/messagingSteps';

const TYPED_TEXTS = [
  '<b>Gate 2</b> & {{name}} $t(chat.send)',
  'ನಾನು ಗೇಟ್ ಬಳಿ ಇದ್ದೇನೆ',
  'Blue kurta 👩🏽‍🦱🛺\nNear the ATM',
];

test('the rider and the driver chat and call without seeing a phone number', async ({ server, openApp }) => {
  const [rider, driver] = [await server.createRider(), await server.createDriver()];
  const rideId = await server.bookRide(rider);
  await server.advanceRide(rideId, driver, 'accepted');
  const riderPage = await openApp(rider);
  const driverPage = await openApp(driver);
  const input = riderPage.getByRole('textbox', { name: 'Message' });

  await test.step('Call dials the proxy number', async () => {
    await getButton(riderPage, 'Call').click();
    await expect
      .poll(() => getSystemRequests(riderPage))
      .toEqual([{ kind: 'openUrl', url: `tel:${FAKE_PROXY_PHONE}` }]);
  });

  await test.step('a failed call offers chat', async () => {
    await setOffline(riderPage, true);
    await getButton(riderPage, 'Call').click();
    await expect(riderPage.getByRole('dialog')).toContainText('Could not call');
    await captureScreen(riderPage, 'call-failed');
    await getButton(riderPage, 'Send a message').click();
    await expect(riderPage.getByText('No messages yet')).toBeVisible();
    await captureScreen(riderPage, 'chat-empty');
  });

  await test.step('messages typed offline arrive as typed, once, in order', async () => {
    for (const text of TYPED_TEXTS) await sendMessage(riderPage, text);
    await expect(riderPage.getByText('Waiting for internet')).toHaveCount(TYPED_TEXTS.length);
    await input.fill('a'.repeat(MAX_MESSAGE_LENGTH + 1));
    await expect(riderPage.getByText('A message can have 500 characters. Remove 1.')).toBeVisible();
    await expect(getButton(riderPage, 'Send')).toBeDisabled();
    await captureScreen(riderPage, 'chat-offline');
    await input.fill('An unsent draft');
    await waitForStoredText(riderPage, 'chat', 'An unsent draft');

    // The reload interrupts the upload.
    await recordNotifications(driverPage);
    await setOffline(riderPage, false);
    await riderPage.reload();
    await expect(getButton(driverPage, 'Chat, 3 unread')).toBeVisible();
    await captureScreen(driverPage, 'driver-trip-unread');
    await tapNotification(driverPage, 'Asha');
    await expect.poll(() => listMessageTexts(driverPage)).toEqual(TYPED_TEXTS);
    expect(await server.listDocuments('messages')).toHaveLength(TYPED_TEXTS.length);
  });

  await test.step('a quick reply shows on the Trip screen until it is read', async () => {
    await getButton(driverPage, 'I am on my way').click();
    await expect(getButton(riderPage, 'Chat with your driver, 1 unread')).toContainText('I am on my way');
    await captureScreen(riderPage, 'trip-unread');
    await openChat(riderPage);
    await expect.poll(() => listMessageTexts(riderPage)).toEqual([...TYPED_TEXTS, 'I am on my way']);
    await expect(input).toHaveValue('An unsent draft');
    await getButton(driverPage, 'Back').click();
    await expect(getButton(driverPage, 'Chat')).toBeVisible();
    for (const [page, { phone }] of [
      [riderPage, driver],
      [driverPage, rider],
    ] as const) {
      expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(phone.slice(-10));
    }
    await driverPage.close();
  });

  await test.step('a refused message stays on screen and can be sent again', async () => {
    const json = { error: { status: 'PERMISSION_DENIED', message: 'Denied' } };
    await riderPage.route(/documents:commit/, (route) => route.fulfill({ status: 403, json }), { times: 1 });
    await sendMessage(riderPage, 'See you soon');
    await expect(getButton(riderPage, 'Not sent. Try again')).toBeVisible();
    await captureScreen(riderPage, 'chat');
    await getButton(riderPage, 'Not sent. Try again').click();
    await expect.poll(() => server.listDocuments('messages', { text: 'See you soon' })).toHaveLength(1);
  });

  await test.step('a long chat renders only the messages near the viewport, and loads older ones', async () => {
    const messageCount = 2.5 * MESSAGE_PAGE_SIZE;
    const batch = server.firestore.batch();
    const startTime = Date.now();
    for (let index = 1; index <= messageCount; index += 1) {
      const message = {
        rideId,
        senderId: driver.uid,
        text: `Message ${index}`,
        sentAt: new Date(startTime + index),
      };
      batch.create(server.firestore.collection('messages').doc(), message);
    }
    await batch.commit();
    await expect(riderPage.getByTestId('message-list').getByText(`Message ${messageCount}`)).toBeInViewport();
    expect((await listMessageTexts(riderPage)).length).toBeLessThanOrEqual(MESSAGE_PAGE_SIZE);

    const list = riderPage.getByTestId('message-list');
    await expect(async () => {
      await list.evaluate((element) => void (element.scrollTop = element.scrollHeight));
      await expect(list.getByText('See you soon')).toBeAttached({ timeout: 500 });
    }).toPass({ intervals: [100] });
    await expect(getButton(riderPage, 'Show more')).toHaveCount(0);
    await list.evaluate((element) => void (element.scrollTop = 0));
  });

  await test.step('the chat stays open for 1 h after the ride', async () => {
    await server.advanceRide(rideId, driver, 'completed');
    await expect(riderPage.getByTestId('payment-screen')).toBeVisible();
    await openChat(riderPage);
    await expect(getButton(riderPage, 'Call')).toBeHidden();
    await server.mergeDocument('rides', rideId, { endedAt: Date.now() - millisecondsInHour + 1_000 });
    await expect(riderPage.getByText('This chat has closed')).toBeVisible();
    await expect(input).toBeHidden();
  });
});

test('notifications are displayed, listed, marked as read and opened', async ({ server, openApp }) => {
  const [rider, driver] = [await server.createRider(), await server.createDriver()];
  const page = await openApp(rider);
  const cards = page.getByTestId('notification');
  await recordNotifications(page);
  await getButton(page, 'Notifications').click();
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await captureScreen(page, 'notifications-empty');

  const rideId = await server.bookRide(rider);
  await server.advanceRide(rideId, driver, 'arrived');
  await expect.poll(() => listNotificationTitles(page)).toEqual(['Driver on the way', 'Your driver is here']);
  await expect
    .poll(() => server.listDocuments('notifications', { messageKey: 'driverArrived' }))
    .toMatchObject([{ acknowledgedAt: expect.any(Number), read: false }]);

  await driver.call('cancelRide', { rideId, reason: 'vehicle_problem' });
  await page
    .getByTestId('ride-outcome')
    .getByRole('button', { name: /^(Back|Close)/ })
    .first()
    .click();
  await tapNotification(page, 'Your driver cancelled');
  await expect(page.getByRole('button', { name: 'Search again' })).toBeVisible();
  await page
    .getByTestId('ride-outcome')
    .getByRole('button', { name: /^(Back|Close)/ })
    .first()
    .click();

  await expect(getButton(page, 'Notifications, 2 unread')).toBeVisible();
  await captureScreen(page, 'home-unread');
  await getButton(page, 'Notifications, 2 unread').click();
  await cards.filter({ hasText: 'Driver on the way' }).click();
  await expect(page.getByTestId('ride-detail')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: /^Unread/ })).toHaveCount(1);

  await server.context.db.runTransaction((transaction) => {
    for (let index = 1; index <= PAGE_SIZE; index += 1) {
      const clock = { now: () => Date.now() - index * millisecondsInHour };
      createNotification({ ...server.context, clock }, transaction, {
        userId: rider.uid,
        messageKey: 'topUpSucceeded',
        messageParams: { amount: index * 10_000 },
      });
    }
  });
  await expect(cards.filter({ hasText: '₹100 ' })).toBeVisible();
  await captureScreen(page, 'notifications');
  expect(await listNotificationTitles(page)).not.toContain('Money added');
  const oldestCard = cards.filter({ hasText: '₹2,000' });
  await expect(async () => {
    await cards.last().scrollIntoViewIfNeeded();
    await expect(oldestCard).toBeVisible({ timeout: 500 });
  }).toPass();

  await getButton(page, 'Mark all as read').click();
  await expect(page.getByRole('button', { name: /^Unread/ })).toHaveCount(0);
  await oldestCard.click();
  await expect(page.getByTestId('wallet-screen')).toBeVisible();
});
