import { expect, type Page } from '@playwright/test';

import { openTab } from './accountSteps';
import { getButton } from './driverSteps';

export async function openConsole(page: Page) {
  await openTab(page, 'Account');
  await page.getByRole('button', { name: /Operator/ }).click();
  await expect(page.getByTestId('operator-overview')).toBeVisible();
}

export async function goBack(page: Page, screenCount = 1) {
  for (let index = 0; index < screenCount; index += 1) await getButton(page, 'Back').click();
}

export async function confirmDialog(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
