import { roundPoint, type Point } from '@/domain/geo/point';

export const EMERGENCY_CALL_URL = 'tel:112';

export function createMapUrl(point: Point): string {
  const { lat, lng } = roundPoint(point, 5);
  return `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`;
}

/** Has no `?` or `&`, at which some Android SMS apps cut the body even when they are percent-encoded. */
export function createSmsMapUrl(point: Point): string {
  const { lat, lng } = roundPoint(point, 5);
  return `https://www.google.com/maps/place/${lat},${lng}`;
}

/** Android follows RFC 5724. In that form iOS keeps only the first recipient, so it gets its `open` form. */
export function createSmsUrl(phones: string[], text: string, platform: string): string {
  const body = `body=${encodeURIComponent(text)}`;
  if (platform !== 'ios') return `sms:${phones.join(',')}?${body}`;
  return phones.length > 1
    ? `sms:/open?addresses=${phones.join(',')}&${body}`
    : `sms:${phones.join(',')}&${body}`;
}
