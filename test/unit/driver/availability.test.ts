import { getAvailability, type Availability, type AvailabilityInput } from '@/domain/driver/availability';
import { createDirectionsUrl } from '@/domain/driver/directionsUrl';

const NOW = Date.UTC(2027, 0, 4, 6);
const INPUT: AvailabilityInput = {
  profile: { status: 'approved', online: true, activeDeviceId: 'phone-1', lastSeenAt: NOW - 59_000 },
  deviceId: 'phone-1',
  isDeletionPending: false,
  isConnected: true,
  locationFault: null,
  trackingStartedAt: NOW - 300_000,
  now: NOW,
};

describe('getAvailability', () => {
  it.each<[Availability, Partial<AvailabilityInput['profile']>, Partial<AvailabilityInput>]>([
    ['waiting', {}, {}],
    ['pending', { status: 'pending', online: false }, {}],
    ['suspended', { status: 'suspended' }, { isConnected: false }],
    ['deletionPending', { online: false }, { isDeletionPending: true }],
    ['offline', { online: false }, { isConnected: false }],
    ['otherPhone', { activeDeviceId: 'phone-2' }, {}],
    ['noSignal', { lastSeenAt: NOW - 90_000 }, { isConnected: false }],
    ['locating', { lastSeenAt: null }, { trackingStartedAt: NOW - 1_000 }],
    ['staleLocation', { lastSeenAt: NOW - 60_000 }, {}],
    ['staleLocation', {}, { locationFault: 'locationOff' }],
  ])('returns %s for %j and %j', (expected, profile, input) => {
    expect(getAvailability({ ...INPUT, ...input, profile: { ...INPUT.profile, ...profile } })).toBe(expected);
  });
});

describe('createDirectionsUrl', () => {
  const destination = { lat: 12.97, lng: 77.59 };

  it('opens Apple Maps on iOS', () => {
    expect(createDirectionsUrl(destination, 'cab', 'ios')).toContain('maps.apple.com/?daddr=12.97,77.59');
  });

  it('asks Google Maps for a two-wheeler route for a bike only', () => {
    expect(createDirectionsUrl(destination, 'bike', 'android')).toContain(
      '12.97,77.59&travelmode=two-wheeler',
    );
    expect(createDirectionsUrl(destination, 'auto', 'android')).toContain('12.97,77.59&travelmode=driving');
  });
});
