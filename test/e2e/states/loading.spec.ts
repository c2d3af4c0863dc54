import type { Page } from '@playwright/test';

import type { BackendFault } from '@/dev/e2e/bridge';
import { captureScreen, expect, test } from '@/test/support/e2e';
import { openTab, signIn } from '@/test/support/e2e/accountSteps';
import { getButton } from '@/test/support/e2e/driverSteps';
import type { E2eServer } from '@/test/support/e2e/e2eServer';
import { openChat, waitForStoredText } from '@/test/support/e2e/messagingSteps';
import { goBack, openConsole } from '@/test/support/e2e/operatorSteps';
import type { TestUser } from '@/test/support/server';

const SESSION_COLLECTIONS = ['users', 'driverProfiles', 'rides'];
const OPERATOR_SECTIONS = ['Drivers', 'Support', 'Today', 'AllRides', 'Fares', 'Settlement', 'AuditLog'];

function setBackendFault(page: Page, fault: BackendFault | undefined) {
  return page.evaluate((backendFault) => void (window.backendFault = backendFault), fault);
}

async function signInWithFault(page: Page, server: E2eServer, user: TestUser, fault: BackendFault) {
  await setBackendFault(page, fault);
  await signIn(page, server, user);
}

for (const [state, kind] of [
  ['loading', 'pending'],
  ['load-error', 'error'],
] as const) {
  const fault = { kind, exemptNames: SESSION_COLLECTIONS };
  const totalFault = { kind, exemptNames: [] };
  const captureState = async (page: Page, screenName: string) => {
    const indicator = kind === 'pending' ? page.getByRole('progressbar') : getButton(page, 'Try again');
    await expect.soft(indicator.first(), `${state} state of ${screenName}`).toBeVisible({ timeout: 5_000 });
    await captureScreen(page, `${state}-${screenName}`);
  };

  test(`${state}: launch`, async ({ server, openApp }) => {
    const page = await openApp();
    await signInWithFault(page, server, await server.createRider(), totalFault);
    await captureState(page, 'launch');
  });

  test(`${state}: lists of a rider and an operator`, async ({ server, openApp }) => {
    const page = await openApp();
    await signInWithFault(page, server, await server.createOperator(), fault);
    await expect(page.getByTestId('rider-home')).toBeVisible();
    await captureScreen(page, `${state}-home`);
    await getButton(page, 'Notifications').click();
    await captureState(page, 'notifications');
    await goBack(page);
    for (const name of ['Rides', 'Wallet']) {
      await openTab(page, name);
      await captureState(page, name.toLowerCase());
    }

    await openTab(page, 'Account');
    for (const name of ['Emergency contacts', 'Saved places', 'Your reports', 'Delete my data']) {
      await page.getByTestId('account').getByRole('button', { name }).click();
      await captureState(page, name.toLowerCase().replaceAll(' ', '-'));
      await goBack(page);
    }

    await openConsole(page);
    await captureScreen(page, `${state}-operator-overview`);
    for (const section of OPERATOR_SECTIONS) {
      await page.getByTestId(`open-${section}`).click();
      await captureState(page, `operator-${section.toLowerCase()}`);
      await goBack(page);
    }
  });

  test(`${state}: screens of a driver`, async ({ server, openApp }) => {
    const page = await openApp();
    await signInWithFault(page, server, await server.createDriver({ online: false }), fault);
    await expect(page.getByTestId('driver-home')).toBeVisible();
    await captureScreen(page, `${state}-drive`);
    await openTab(page, 'Earnings');
    await captureState(page, 'earnings');
  });

  test(`${state}: screens of a ride`, async ({ server, openApp }) => {
    const rider = await server.createRider();
    const page = await openApp(rider);
    await expect(page.getByRole('button', { name: /^Pickup: Near / })).toBeVisible();
    await getButton(page, 'Where to?').click();
    await setBackendFault(page, fault);
    await page.getByRole('textbox').fill('Hebbal');
    await captureState(page, 'search');

    await setBackendFault(page, undefined);
    await page.getByRole('textbox').fill('Indiranagar');
    const suggestion = page.getByTestId('place-suggestions').getByRole('button').first();
    await expect(suggestion).toBeVisible();
    await setBackendFault(page, fault);
    await suggestion.click();
    await captureState(page, 'fare-select');

    const driver = await server.createDriver();
    const rideId = await server.bookRide(rider);
    await server.advanceRide(rideId, driver, 'accepted');
    await expect(page.getByTestId('rider-trip')).toBeVisible();
    await captureScreen(page, `${state}-rider-trip`);
    await openChat(page);
    await captureState(page, 'chat');

    await setBackendFault(page, undefined);
    // A recent ride opens from the device's storage, so the notification must name another one.
    const [notification] = await server.listDocuments('notifications', { messageKey: 'driverAssigned' });
    await server.mergeDocument('notifications', notification!.id, { rideId: 'older-ride' });
    await rider.call('cancelRide', { rideId });
    await page.getByRole('button', { name: /^Notifications/ }).click();
    await setBackendFault(page, totalFault);
    await page.getByTestId('notification').filter({ hasText: 'Driver on the way' }).click();
    await expect(page.getByTestId('ride-detail')).toBeVisible();
    await captureState(page, 'ride-detail');
  });
}

test('a render error shows the crash screen, which recovers', async ({ server, openApp }) => {
  const rider = await server.createRider();
  const page = await openApp(rider);
  await openTab(page, 'Account');
  await page.evaluate(() => void (window.reportError = () => undefined));

  await server.firestore.doc(`users/${rider.uid}`).update({ name: 1 });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'crash');

  await server.mergeDocument('users', rider.uid, { name: 'Meera Nair' });
  await waitForStoredText(page, 'snapshots', 'Meera Nair');
  await getButton(page, 'Try again').click();
  await expect(page.getByTestId('rider-home')).toBeVisible();
});
