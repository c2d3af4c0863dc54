import { expect, type Page } from '@playwright/test';

import type { Point } from '@/domain/geo/point';
import { setPosition } from '@/test/support/e2e/device';
import { PICKUP_POINT } from '@/test/support/server/places';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export async function goOnline(page: Page) {
  await page.getByRole('switch', { name: 'Online' }).click();
  await expect(page.getByText('Waiting for rides near you.')).toBeVisible();
}

export async function acceptOffer(page: Page) {
  await getButton(page, 'Accept').click();
  await expect(getButton(page, 'Arrived')).toBeVisible();
}

export async function arriveAtPickup(page: Page, pickup: Point = PICKUP_POINT) {
  await setPosition(page, pickup);
  await expect(page.getByText('You are close')).toBeVisible();
  await getButton(page, 'Arrived').click();
  await expect(page.getByLabel('Ride OTP')).toBeVisible();
}

export async function enterOtp(page: Page, otp: string) {
  await page.getByLabel('Ride OTP').clear();
  await page.getByLabel('Ride OTP').pressSequentially(otp);
}

export async function startRide(page: Page, otp: string) {
  await enterOtp(page, otp);
  await getButton(page, 'Start ride').click();
  await expect(page.getByRole('heading', { name: 'Go to drop' })).toBeVisible();
}

/** Holds End ride, and returns the amount that the driver then sees, such as `₹40`. */
export async function endRide(page: Page) {
  await page.getByRole('button', { name: 'End ride' }).hover();
  await page.mouse.down();
  await expect(page.getByRole('heading', { name: 'Ride ended' })).toBeVisible();
  await page.mouse.up();
  return page.getByTestId('amount-to-collect').innerText();
}

export async function collectCash(page: Page) {
  await getButton(page, 'Cash collected').click();
  await expect(page.getByTestId('collection-card')).toContainText('Paid in cash');
}

/** Leaves the outcome of an ended or cancelled trip. */
export async function dismissTrip(page: Page) {
  await getButton(page, 'Done').click();
  await expect(page.getByTestId('driver-home')).toBeVisible();
}
