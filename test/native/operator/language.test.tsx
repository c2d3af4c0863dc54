import { fireEvent, screen } from '@testing-library/react-native';

import { MESSAGES } from '@/locales/messages';
import { resetDevice } from '@/test/support/native/device';
import { pressButton, renderApp, settleRequests } from '@/test/support/native/renderApp';
import { createRiderBackend, RIDER_ID } from '@/test/support/native/riderBackend';

const { hi } = MESSAGES;

const DEVANAGARI_PATTERN = /\p{Script=Devanagari}/u;

beforeEach(resetDevice);

it('shows the console and its dialogs in English while the app is in Hindi', async () => {
  const fake = createRiderBackend({
    getSettlementTotal: () => ({ count: 1, amount: 12_000 }),
    listSettlements: () => ({
      items: [{ id: 'deleted-1', owedAmount: 12_000, user: null, regNumber: null, payoutUpiId: null }],
      nextCursor: null,
    }),
  });
  fake.mergeDocument('users', RIDER_ID, { isOperator: true });
  await renderApp(fake);
  for (const label of ['Account', 'हिन्दी']) {
    fireEvent.press(screen.getByText(label));
    await settleRequests();
  }
  expect(screen.getByText(hi.account.signOut)).toBeOnTheScreen();

  await pressButton(/Operator/);
  await pressButton(/Settlement/);
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  await pressButton(/Deleted account/);

  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  expect(screen.queryAllByText(DEVANAGARI_PATTERN)).toHaveLength(0);
});
