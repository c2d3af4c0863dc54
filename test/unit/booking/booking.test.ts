import { getNextSearchCheckAt, resolvePaymentChoice } from '@/domain/ride/booking';

describe('resolvePaymentChoice', () => {
  const conditions = { preferredMethod: 'wallet', isGatewayAvailable: true, fare: 10_500 } as const;

  it.each([
    [10_500, 'wallet'],
    [10_499, 'cash'],
    [undefined, 'wallet'],
  ])('resolves a remembered wallet with balance %s to %s', (walletBalance, expectedMethod) => {
    expect(resolvePaymentChoice({ ...conditions, walletBalance })).toMatchObject({
      method: expectedMethod,
      isEnabled: { wallet: expectedMethod === 'wallet' },
    });
  });

  it('replaces UPI with cash when no gateway is configured', () => {
    expect(
      resolvePaymentChoice({
        ...conditions,
        preferredMethod: 'upi',
        isGatewayAvailable: false,
        walletBalance: 0,
      }),
    ).toEqual({
      method: 'cash',
      isEnabled: { cash: true, upi: false, wallet: false },
    });
  });
});

describe('getNextSearchCheckAt', () => {
  it.each([
    ['2 s after the offer expires', 15_000, 0, 17_000],
    ['every 10 s without an offer', null, 20_000, 30_000],
    ['2 s after the search deadline', null, 85_000, 92_000],
    ['every 3 s while a step is overdue', 15_000, 17_000, 20_000],
  ])('checks %s', (_description, offerExpiresAt, checkedAt, expectedTime) => {
    expect(getNextSearchCheckAt({ offerExpiresAt, deadlineAt: 90_000 }, checkedAt)).toBe(expectedTime);
  });
});
