import { expect, type Page } from '@playwright/test';

import type { VehicleType } from '@/domain/account/vehicle';
import type { PaymentMethod } from '@/domain/money/types';

interface BookingOptions {
  query?: string;
  vehicleType?: VehicleType;
  paymentMethod?: PaymentMethod;
}

/** On Search, chooses the first suggestion for `query`. */
export async function chooseSuggestion(page: Page, query: string) {
  await page.getByRole('textbox', { name: /^Search for/ }).fill(query);
  await page.getByTestId('place-suggestions').getByRole('button').first().click();
}

/** Goes from Home to Fare select, and waits for the fares. */
export async function chooseDrop(page: Page, query = 'Indiranagar') {
  await expect(page.getByTestId('rider-home').getByTestId('pickup-marker')).toBeAttached();
  await page.getByRole('button', { name: 'Where to?' }).click();
  await chooseSuggestion(page, query);
  await expect(page.getByTestId('fare-option-auto')).toBeVisible();
}

/** Goes from Home to Searching. */
export async function bookRide(
  page: Page,
  { query, vehicleType = 'auto', paymentMethod = 'cash' }: BookingOptions = {},
) {
  await chooseDrop(page, query);
  await page.getByTestId(`fare-option-${vehicleType}`).click();
  await page.getByRole('radio', { name: paymentMethod }).click();
  await page.getByTestId('book-ride').click();
  await expect(page.getByTestId('searching').or(page.getByTestId('rider-trip'))).toBeVisible();
}

export async function readOtp(page: Page) {
  const otp = page.getByTestId('ride-otp');
  await expect(otp).toHaveText(/^\d{4}$/);
  return (await otp.textContent())!;
}

/** On Trip, cancels at the fee that the dialog shows. */
export async function cancelRide(page: Page, reason = 'My plans changed') {
  await page.getByRole('button', { name: 'Cancel ride' }).click();
  await page.getByRole('radio', { name: reason }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Cancel/ })
    .click();
}
