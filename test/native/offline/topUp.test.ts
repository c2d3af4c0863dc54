import { AppState } from 'react-native';
import Toast from 'react-native-toast-message';

import { DEFAULT_DURATIONS } from '@/domain/durations';
import type { WalletTxn } from '@/domain/money/types';
import { topUpStarted } from '@/store/slices/topUpSlice';
import { changeAppState, flushPromises, resetDevice } from '@/test/support/native/device';
import { createDriverBackend } from '@/test/support/native/driverBackend';
import type { FakeBackend } from '@/test/support/native/fakeBackend';
import { launchStore } from '@/test/support/native/launchApp';

const TXN_ID = 'txn-1';
const showToast = jest.spyOn(Toast, 'show');
let fake: FakeBackend;

async function updateTxn(fields: Partial<WalletTxn>) {
  fake.mergeDocument('walletTxns', TXN_ID, fields);
  fake.notifyListeners();
  await flushPromises();
}

beforeEach(async () => {
  await resetDevice();
  showToast.mockClear();
  AppState.currentState = 'active';
  fake = createDriverBackend('offline');
  await updateTxn({ amount: 20_000, status: 'pending', createdAt: Date.now() });
  (await launchStore(fake.backend)).dispatch(topUpStarted(TXN_ID));
  await jest.advanceTimersByTimeAsync(1_000);
});

it('shows a result that arrived in the background once, on return to the foreground', async () => {
  changeAppState('background');
  await updateTxn({ status: 'success' });
  expect(showToast).not.toHaveBeenCalled();

  changeAppState('active');
  await updateTxn({ status: 'success' });
  expect(showToast.mock.calls).toEqual([[{ type: 'success', text1: '₹200 added to your wallet.' }]]);
});

it('shows a failure after the app was killed during the payment', async () => {
  fake.mergeDocument('walletTxns', TXN_ID, { status: 'failed' });
  await launchStore(fake.backend);
  expect(showToast.mock.calls).toMatchObject([[{ type: 'error' }]]);
});

it('shows no toast when an abandoned order expires', async () => {
  await updateTxn({ status: 'failed', createdAt: Date.now() - DEFAULT_DURATIONS.paymentOrderTimeoutMs });
  expect(showToast).not.toHaveBeenCalled();
});
