import { LANGUAGES } from '@/domain/account/user';
import { CURRENT_LOCATION_LABEL, PINNED_LOCATION_LABEL } from '@/domain/places/placeLabels';
import { i18n } from '@/locales';
import { operatorErrors } from '@/locales/en/operatorErrors';
import { formatDateTime } from '@/locales/formatDate';
import { MESSAGES } from '@/locales/messages';
import { translateError } from '@/locales/translateError';
import { translatePlaceLabel } from '@/locales/translatePlaceLabel';

const UNICODE_SMS_SEGMENT_LENGTH = 70;
const SCRIPT_NAMES = { hi: 'Devanagari', kn: 'Kannada' };
const PARAMETER_PATTERN = /\{\{.*?\}\}/g;
const UNTRANSLATED_TERM_PATTERN = /\b(Tipahi|OTP|UPI|ID|SOS|SMS|am|pm)\b/g;

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function findMatchesByKey(messages: [string, string][], pattern: RegExp) {
  return Object.fromEntries(messages.map(([key, text]) => [key, [...(text.match(pattern) ?? [])].sort()]));
}

const englishMessages = flattenMessages(MESSAGES.en).filter(
  ([key]) => !key.startsWith('operator') && !(key.replace('errors.', '') in operatorErrors),
);

describe.each(LANGUAGES.filter((language) => language !== 'en'))('the %s translation', (language) => {
  const messages = flattenMessages(MESSAGES[language]);
  const t = i18n.getFixedT(language);

  it.each([
    ['parameters and formats', PARAMETER_PATTERN],
    ['numbers', /₹?\d+([.,]\d+)*/g],
  ])('has the English keys, each with the same %s', (_name, pattern) => {
    expect(findMatchesByKey(messages, pattern)).toEqual(findMatchesByKey(englishMessages, pattern));
  });

  it('writes each message in its own script', () => {
    const ownLetters = `\\p{Script=${SCRIPT_NAMES[language]}}`;
    const invalidMessages = messages.filter(([, text]) => {
      const letters = text
        .replace(PARAMETER_PATTERN, '')
        .replace(UNTRANSLATED_TERM_PATTERN, '')
        .replace(/\P{L}/gu, '');
      return letters && !new RegExp(`^${ownLetters}+$`, 'u').test(letters.replace(/[a-z]/gi, ''));
    });
    expect(invalidMessages).toEqual([]);
  });

  it('fits each code SMS and ride SMS in one segment', () => {
    const texts = [
      t('codeSms.signInCode', { code: '123456' }),
      t('codeSms.deletionCode', { code: '123456' }),
      t('fallbackSms.driverArrived', { regNumber: 'KA 01 AB 1234' }),
      t('fallbackSms.cancelledByDriver'),
    ];
    expect(texts.filter((text) => text.length > UNICODE_SMS_SEGMENT_LENGTH)).toEqual([]);
  });

  it('falls back to English for operator-only errors', () => {
    for (const code of Object.keys(operatorErrors) as (keyof typeof operatorErrors)[]) {
      const error = { code, params: {} };
      expect(translateError(t, error)).toBe(translateError(i18n.getFixedT('en'), error));
    }
  });
});

it('formats rupees, units and dates in the language of the message', () => {
  const t = i18n.getFixedT('kn');
  expect(t('wallet.currentBalance', { balance: 12_345_650 })).toBe('ಬ್ಯಾಲೆನ್ಸ್ ₹1,23,456.50');
  expect(t('payment.tripSummary', { distanceM: 5200, durationS: 900 })).toBe('5.2 ಕಿಮೀ · 15 ನಿಮಿಷ');
  expect(formatDateTime(t, Date.parse('2027-01-07T16:05+05:30'))).toBe('7 ಜನವರಿ 2027, 4:05 pm');
});

it.each([
  ['Near MG Road', 'MG Road के पास'],
  ['Nearby Stores', 'Nearby Stores'],
  [CURRENT_LOCATION_LABEL, 'अभी की लोकेशन'],
  [PINNED_LOCATION_LABEL, 'मैप पर चुनी जगह'],
])("shows the stored label '%s' in the reader's language", (label, expectedHindi) => {
  expect(translatePlaceLabel(i18n.getFixedT('hi'), label)).toBe(expectedHindi);
  expect(translatePlaceLabel(i18n.getFixedT('en'), label)).toBe(label);
});
