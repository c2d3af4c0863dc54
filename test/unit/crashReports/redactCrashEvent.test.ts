import { redactCrashEvent } from '@/services/device/redactCrashEvent';

it.each([
  ['no user for +919845012345', 'no user for [phone]'],
  ['cannot open tel:+91 98450-12345', 'cannot open tel:[phone]'],
  ['bad point {"lat":12.9756,"lng":77.60681234567}', 'bad point {"lat":[position],"lng":[position]}'],
  ['Bearer eyJhbGciOiJSUzI1NiJ9.eyJzdWIiOiJhIn0.c2ln expired', 'Bearer [token] expired'],
  ['refresh token AMf-vBx3kQ9_ZrT0pLmN8sYw refused', 'refresh token [token] refused'],
  ["cannot open 'upi://pay?pa=ravi@bank&am=120'", "cannot open 'upi://pay'"],
  ['GET https://example.com/share/secret?point=12.9,77.6 failed', 'GET https://example.com failed'],
  ['code 123456, OTP 4321, for asha@example.com', 'code [code], OTP [code], for [address]'],
  [
    "Cannot read property 'requestForegroundPermissionsAsync' of null",
    "Cannot read property 'requestForegroundPermissionsAsync' of null",
  ],
])('redacts %s', (text, expectedText) => {
  const event = redactCrashEvent({
    type: undefined,
    message: text,
    exception: { values: [{ value: text }] },
  });

  expect(event).toEqual({ message: expectedText, exception: { values: [{ value: expectedText }] } });
});

it('drops the free-form fields and keeps what symbolication needs', () => {
  const diagnostics = {
    type: undefined,
    event_id: '0123456789abcdef0123456789abcdef',
    exception: {
      values: [{ stacktrace: { frames: [{ filename: 'app:///index.android.bundle', colno: 123456 }] } }],
    },
  };

  expect(
    redactCrashEvent({
      ...diagnostics,
      user: { id: 'uid' },
      request: { headers: { Authorization: 'Bearer token' } },
      extra: { lat: 12.9756 },
      breadcrumbs: [{ message: '+919845012345' }],
    }),
  ).toEqual(diagnostics);
});
