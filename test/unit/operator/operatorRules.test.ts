import { parse } from 'papaparse';

import { upiIdSchema } from '@/domain/account/upiId';
import { DEFAULT_FARE_RULES } from '@/domain/money/fares';
import { formatRupeesInput, parseRupees } from '@/domain/money/rupees';
import {
  exceedsCancelFeeGuideline,
  fareRuleSchema,
  isLargeFareChange,
  previewFares,
} from '@/domain/operator/fareRules';
import { formatSettlementCsv } from '@/functions/src/operations/operator/formatSettlementCsv';

describe('formatSettlementCsv', () => {
  function parseRow(name: string | null) {
    const user = name === null ? null : { id: 'uid', name, phone: '+919845012345' };
    const csv = formatSettlementCsv([
      { id: 'uid', user, regNumber: 'KA01AB1234', payoutUpiId: null, owedAmount: 123_405 },
    ]);
    return parse<string[]>(csv).data[1];
  }

  it.each(['ಮಂಜುನಾಥ', 'Ravi "Anna", K.', 'Ravi\nKumar'])('keeps the name %j', (name) => {
    expect(parseRow(name)).toEqual(['uid', name, '98450 12345', 'KA01AB1234', '', '1234.05']);
  });

  it.each(['=1+1', '+A1', '-A1', '@SUM(A1)', '\tA1', ' =A1', '=A1\nRavi', '＝A1'])(
    'escapes the formula %j',
    (name) => {
      expect(parseRow(name)?.[1]).toBe(`'${name}`);
    },
  );

  it('leaves the name and phone of a deleted account empty', () => {
    expect(parseRow(null)?.slice(1, 3)).toEqual(['', '']);
  });
});

describe('upiIdSchema', () => {
  it.each([
    [' Ravi.K@OKAXIS ', 'ravi.k@okaxis'],
    ['ravi. k @ ybl', 'ravi.k@ybl'],
    ['೯೮೪೫೦12345-2@upi', '9845012345-2@upi'],
  ])('reads %j as %s', (text, expected) => expect(upiIdSchema.validateSync(text)).toBe(expected));

  it.each(['', 'ravi', '9845012345', 'ravi@gmail.com', 'ravi k@ybl', '=a1@upi', 'a@b@upi'])(
    'rejects %j',
    (text) => {
      expect(() => upiIdSchema.validateSync(text)).toThrow('payout.upiIdInvalid');
    },
  );
});

describe.each(Object.values(DEFAULT_FARE_RULES))('the default $vehicleType rule', (rule) => {
  it('is within the bounds and the cancellation fee guideline', () => {
    expect(fareRuleSchema.isValidSync(rule)).toBe(true);
    expect(exceedsCancelFeeGuideline(rule)).toBe(false);
  });

  it.each([
    ['perKm', 10],
    ['perKm', 0.1],
    ['minFare', 10],
  ] as const)('is refused or flagged with %s multiplied by %d', (field, factor) => {
    const typedRule = { ...rule, [field]: rule[field] * factor };
    expect(
      !fareRuleSchema.isValidSync(typedRule) || previewFares(rule, typedRule).some(isLargeFareChange),
    ).toBe(true);
  });
});

it.each([0, 5, 50, 1800, 12_345_678])('formats %d paise as text that parses back', (paise) => {
  expect(parseRupees(formatRupeesInput(paise))).toBe(paise);
});
