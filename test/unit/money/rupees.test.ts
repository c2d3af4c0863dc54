import { assert, integer, property } from 'fast-check';

import { formatRupees, parseRupees } from '@/domain/money/rupees';
import { suggestTopUpAmount, topUpFormSchema } from '@/domain/money/wallet';

describe('parseRupees', () => {
  it.each([
    ['1,000', 100_000],
    ['₹ 500', 50_000],
    ['250.50', 25_050],
    ['250.5', 25_050],
    ['19.99', 1999],
    ['250.', 25_000],
    ['.5', 50],
    [' Rs. 200/- ', 20_000],
    ['1,00,000', 10_000_000],
    ['५००', 50_000],
    ['೨೦೦', 20_000],
  ])('converts %j to %d paise', (text, expectedAmount) => {
    expect(parseRupees(text)).toBe(expectedAmount);
  });

  it.each(['', '₹', '.', '-50', '1e3', '0x10', '10,50', '12.345', '1.2.3', 'ten'])('rejects %j', (text) => {
    expect(parseRupees(text)).toBeNull();
  });

  it('inverts formatRupees', () => {
    assert(
      property(integer({ min: 0, max: 1_000_000_000 }), (amount) => {
        expect(parseRupees(formatRupees(amount))).toBe(amount);
      }),
      { seed: 1 },
    );
  });
});

describe('topUpFormSchema', () => {
  it.each(['10', '10,000'])('accepts the limit %j', (amountText) => {
    expect(topUpFormSchema.isValidSync({ amountText })).toBe(true);
  });

  it.each([
    ['9.99', 'wallet.amountOutOfRange'],
    ['10000.01', 'wallet.amountOutOfRange'],
    ['', 'wallet.amountInvalid'],
    ['abc', 'wallet.amountInvalid'],
  ])('rejects %j with %s', (amountText, expectedMessage) => {
    expect(() => topUpFormSchema.validateSync({ amountText })).toThrow(expectedMessage);
  });
});

describe('suggestTopUpAmount', () => {
  it.each([
    [0, 10_500, 11_000],
    [10_450, 10_500, 1000],
    [0, 2_000_000, 1_000_000],
  ])('for a balance of %d and a fare of %d returns %d', (balance, fare, expectedAmount) => {
    expect(suggestTopUpAmount(balance, fare)).toBe(expectedAmount);
  });
});
