import { expect, type Page } from '@playwright/test';

import { openTab } from '@/test/support/e2e/accountSteps';
import { getSystemRequests } from '@/test/support/e2e/device';
import { getButton } from '@/test/support/e2e/driverSteps';

export async function openAddMoney(page: Page) {
  await openTab(page, 'Wallet');
  await getButton(page, 'Add money').click();
  await expect(page.getByTestId('add-money-screen')).toBeVisible();
}

/** Presses the app's `buttonName`, opens the checkout URL that it hands to the system, and answers there. */
export async function payThroughCheckout(page: Page, buttonName: string, answer: 'Pay' | 'Decline') {
  const requests = getSystemRequests(page);
  const requestIndex = requests.length;
  await getButton(page, buttonName).click();
  await expect.poll(() => requests[requestIndex]?.kind).toBe('openUrl');

  const checkoutPage = await page.context().newPage();
  await checkoutPage.goto((requests[requestIndex] as { url: string }).url);
  await getButton(checkoutPage, answer).click();
  await expect(checkoutPage.getByText('go back to Tipahi')).toBeVisible();
  await checkoutPage.close();
}

/** Goes from a paid Payment screen to Receipt. */
export async function rateRide(page: Page, rating = 5) {
  await page.getByRole('radio', { name: `${rating} star` }).click();
  await getButton(page, 'Submit rating').click();
  await expect(page.getByTestId('receipt-screen')).toBeVisible();
}
