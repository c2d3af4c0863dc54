import { formatPhoneNumber, phoneSchema } from '@/domain/account/phone';
import { emailSchema, nameSchema, newProfileSchema, vehicleSchema } from '@/domain/account/profileSchemas';
import { signInCodeSchema } from '@/domain/account/signInCode';
import { getRegistrationId } from '@/domain/account/vehicle';

const parseVehicleField = (field: string, text: string) =>
  vehicleSchema.validateSyncAt(field, { [field]: text });

describe('phone numbers', () => {
  it.each([
    '+91 98765-43210',
    '098765 43210',
    '919876543210',
    '0091 98765 43210',
    '(+91) 9876543210',
    ' 98765\u00a043210\n',
    '\u202a+91 98765 43210\u202c',
    '९८७६५४३२१०',
    '೯೮೭೬೫೪೩೨೧೦',
  ])('normalises %j', (text) => {
    expect(phoneSchema.validateSync(text)).toBe('+919876543210');
  });

  it('drops a prefix only where ten digits remain, for every mobile series', () => {
    expect(phoneSchema.validateSync('9198765432')).toBe('+919198765432');
    for (let series = 600; series <= 999; series += 1) {
      const digits = `${series}1234567`;
      for (const prefix of ['', '0', '91', '+91'])
        expect(phoneSchema.validateSync(prefix + digits)).toBe(`+91${digits}`);
    }
  });

  it.each([
    ['5876543210', 'phonePrefix'],
    ['98765', 'phoneLength'],
    ['98765432101', 'phoneLength'],
    ['call me', 'phoneLength'],
    ['+1 415 555 2671', 'phoneCountry'],
    [' ', 'phoneRequired'],
  ])('rejects %j with %s', (text, messageKey) => {
    expect(() => phoneSchema.validateSync(text)).toThrow(`accountValidation.${messageKey}`);
  });

  it('formats a number in groups of five', () => {
    expect(formatPhoneNumber('+919876543210')).toBe('+91 98765 43210');
  });
});

describe('sign-in codes', () => {
  it.each(['012 345', ' 012345\n', '012-345', '०१२३४५'])('normalises %j', (text) => {
    expect(signInCodeSchema.validateSync(text)).toBe('012345');
  });

  it.each(['12345', '1234567', 'abcdef', 123456])('rejects %j', (value) => {
    expect(signInCodeSchema.isValidSync(value)).toBe(false);
  });
});

describe('vehicles', () => {
  it.each([
    ['ka-01-ab-1234', 'KA01AB1234'],
    ['KA 01 EK 171', 'KA01EK171'],
    ['DL 1C AA 1111', 'DL1CAA1111'],
    ['21 BH 0001 AA', '21BH0001AA'],
    ['KA 01 1234', 'KA011234'],
    ['MYS 1234', 'MYS1234'],
  ])('stores the registration %j as %s', (text, expectedRegNumber) => {
    expect(parseVehicleField('regNumber', text)).toBe(expectedRegNumber);
  });

  it.each(['', '1234', 'KARNATAKA', 'KA 01 AB 12345', 'KA01<b>1'])('rejects the registration %j', (text) => {
    expect(() => parseVehicleField('regNumber', text)).toThrow('accountValidation.regNumber');
  });

  it('identifies a registration without its padding, and keeps different ones apart', () => {
    expect(getRegistrationId('KA01EK0171')).toBe(getRegistrationId('KA1EK171'));
    expect(getRegistrationId('KA011234')).not.toBe(getRegistrationId('KA11234'));
    expect(getRegistrationId('KA10EK1710')).not.toBe(getRegistrationId('KA01EK171'));
  });

  it.each([
    ['KA01 20150012345', 'KA0120150012345'],
    ['ka-01/2015/0012345', 'KA0120150012345'],
    ['TN 07/1234/98', 'TN07123498'],
    ['1234/1998', '12341998'],
  ])('stores the licence %j as %s', (text, expectedLicenceNo) => {
    expect(parseVehicleField('licenceNo', text)).toBe(expectedLicenceNo);
  });

  it('requires a vehicle of a driver only', () => {
    expect(newProfileSchema.isValidSync({ name: 'Ravi', role: 'driver' })).toBe(false);
    expect(newProfileSchema.isValidSync({ name: 'Ravi', role: 'driver', vehicle: null })).toBe(false);
    expect(newProfileSchema.isValidSync({ name: 'Asha', role: 'rider', vehicle: null, email: null })).toBe(
      true,
    );
  });
});

describe('names and emails', () => {
  it.each(['आशा राव', 'ಮಂಜುನಾಥ್\u200cಗೌಡ', 'முருகன்', 'ਗੁਰਪ੍ਰੀਤ', 'فرح', 'Ravi', 'A. P. J. Kalam', "D'Souza"])(
    'keeps the name %j',
    (name) => {
      expect(nameSchema.validateSync(` ${name} `)).toBe(name);
    },
  );

  it.each(['', ' \u200b ', '...', '12345', 'a'.repeat(81)])('rejects the name %j', (name) => {
    expect(nameSchema.isValidSync(name)).toBe(false);
  });

  it('normalises an email, and treats an empty one as absent', () => {
    expect(emailSchema.validateSync(' Asha@Example.COM ')).toBe('asha@example.com');
    expect(emailSchema.validateSync(' ')).toBeNull();
    expect(() => emailSchema.validateSync('asha@gmail')).toThrow('accountValidation.email');
  });
});
