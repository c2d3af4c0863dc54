import { expect, type Page } from '@playwright/test';

interface DisplayedNotification {
  title: string;
  body?: string;
  onclick?: () => void;
}

declare global {
  interface Window {
    displayedNotifications: DisplayedNotification[];
  }
}

/** Replaces the Notification API, which headless Chromium cannot display or click, until the page reloads. */
export function recordNotifications(page: Page) {
  return page.evaluate(() => {
    window.displayedNotifications = [];
    function RecordedNotification(title: string, { body }: NotificationOptions) {
      const notification = { title, body, close() {} };
      window.displayedNotifications.push(notification);
      return notification;
    }
    const permission = { permission: 'granted', requestPermission: async () => 'granted' };
    Object.assign(window, { Notification: Object.assign(RecordedNotification, permission) });
  });
}

export function listNotificationTitles(page: Page) {
  return page.evaluate(() => window.displayedNotifications.map(({ title }) => title));
}

export async function tapNotification(page: Page, title: string) {
  await expect.poll(() => listNotificationTitles(page)).toContain(title);
  await page.evaluate(
    (expectedTitle) => window.displayedNotifications.find((item) => item.title === expectedTitle)!.onclick!(),
    title,
  );
}

export async function openChat(page: Page) {
  await page.getByRole('button', { name: /^Chat/ }).click();
  await expect(page.getByTestId('chat-screen')).toBeVisible();
}

export async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Returns the rendered messages, oldest first. */
export async function listMessageTexts(page: Page) {
  return (await page.getByTestId('message-text').allTextContents()).reverse();
}

/** Waits until the persisted slice contains `text`, since the app throttles its writes. */
export function waitForStoredText(page: Page, sliceName: string, text: string) {
  return expect
    .poll(() => page.evaluate((key) => localStorage.getItem(key) ?? '', `tipahi.v1.${sliceName}`))
    .toContain(text);
}
