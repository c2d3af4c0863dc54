import { expect, type Page } from '@playwright/test';

import { getButton } from '@/test/support/e2e/driverSteps';
import type { E2eServer } from '@/test/support/e2e/e2eServer';
import type { TestUser } from '@/test/support/server/accountFixtures';

export const NEW_PHONE = '+919876543210';

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function signIn(page: Page, server: E2eServer, user: TestUser) {
  const customToken = await server.context.auth.createCustomToken(user.uid);
  await page.evaluate((token) => window.signInWithToken(token), customToken);
}

/** Submits NEW_PHONE on the Phone screen, and returns the code from the SMS. */
export async function requestSignInCode(page: Page, server: E2eServer, typedPhone = '98765 43210') {
  await getField(page, 'Mobile number').fill(typedPhone);
  await getButton(page, 'Send code').click();
  await expect(getField(page, '6-digit code')).toBeVisible();
  return server.waitForSmsCode(NEW_PHONE);
}

export async function enterSignInCode(page: Page, code: string) {
  await getField(page, '6-digit code').clear();
  await getField(page, '6-digit code').fill(code);
}

export async function openDeleteData(page: Page) {
  await openTab(page, 'Account');
  await getButton(page, 'Delete my data').click();
  await expect(page.getByText('What is deleted')).toBeVisible();
}
