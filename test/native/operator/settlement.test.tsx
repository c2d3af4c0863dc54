import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { resetDevice } from '@/test/support/native/device';
import { pressButton, renderApp, settleRequests } from '@/test/support/native/renderApp';
import { createRiderBackend, RIDER_ID } from '@/test/support/native/riderBackend';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV = '"Name"\r\n"Ravi"';

beforeEach(resetDevice);

it('hands the CSV to the share sheet, and reports a failure to open it', async () => {
  const fake = createRiderBackend({
    getSettlementTotal: () => ({ count: 1, amount: 12_000 }),
    listSettlements: () => ({
      items: [{ id: 'deleted-1', owedAmount: 12_000, user: null, regNumber: null, payoutUpiId: null }],
      nextCursor: null,
    }),
    exportSettlements: () => ({ fileName: 'settlement.csv', csv: CSV, isTruncated: false }),
  });
  fake.mergeDocument('users', RIDER_ID, { isOperator: true });
  await renderApp(fake);
  fireEvent.press(screen.getByText('Account'));
  await settleRequests();
  await pressButton(/Operator/);
  await pressButton(/Settlement/);
  expect(screen.getByTestId('settlement-row')).toHaveTextContent(/Deleted account.*No UPI ID.*₹120/);

  await pressButton(/Export CSV/);

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect([uri, options?.mimeType]).toEqual([expect.stringMatching(/\/settlement\.csv$/), 'text/csv']);
  expect(await new File(uri).text()).toBe(CSV);

  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('no activity'));
  await pressButton(/Export CSV/);
  expect(shareAsync).toHaveBeenCalledTimes(2);
  expect(screen.getByText('Could not share the file. Please try again.')).toBeOnTheScreen();
});
