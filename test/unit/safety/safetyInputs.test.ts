import { contactSchema } from '@/domain/safety/emergencyContact';
import { createSmsUrl } from '@/domain/safety/safetyUrls';

const PHONES = ['+919731100001', '+919731100002'];

it.each([
  ['android', 0, 'sms:?body=A%20%26%20B%3F'],
  ['android', 2, 'sms:+919731100001,+919731100002?body=A%20%26%20B%3F'],
  ['ios', 0, 'sms:&body=A%20%26%20B%3F'],
  ['ios', 1, 'sms:+919731100001&body=A%20%26%20B%3F'],
  ['ios', 2, 'sms:/open?addresses=+919731100001,+919731100002&body=A%20%26%20B%3F'],
])('creates the sms: URL for %s with %i recipients', (platform, recipientCount, expectedUrl) => {
  expect(createSmsUrl(PHONES.slice(0, recipientCount), 'A & B?', platform)).toBe(expectedUrl);
});

describe('contactSchema', () => {
  const context = { ownPhone: '+919845000001', otherPhones: ['+919731100002'] };
  const validateContact = (name: string, phone: string) =>
    contactSchema.validateSync({ name, phone }, { context });

  it('normalizes typed input', () => {
    expect(validateContact('  Amma ', '097311-00001')).toEqual({ name: 'Amma', phone: PHONES[0] });
  });

  it.each([
    [' ', '9731100001', 'accountValidation.nameRequired'],
    ['Amma', '', 'accountValidation.phoneRequired'],
    ['Amma', '112', 'accountValidation.phoneLength'],
    ['Amma', '98450 00001', 'safety.contacts.ownPhone'],
    ['Amma', '+91 97311 00002', 'safety.contacts.duplicatePhone'],
  ])('rejects name %j with phone %j', (name, phone, expectedKey) => {
    expect(() => validateContact(name, phone)).toThrow(expectedKey);
  });
});
