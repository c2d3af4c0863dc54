import type { TFunction } from 'i18next';

export function formatDistance(t: TFunction, distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  return roundedM < 1000
    ? t('units.metres', { value: roundedM })
    : t('units.kilometres', { value: Math.round(distanceM / 100) / 10 });
}

export function formatDuration(t: TFunction, durationS: number): string {
  if (durationS < 60) return t('units.seconds', { value: Math.ceil(durationS) });
  const totalMinutes = Math.round(durationS / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours && t('units.hours', { value: hours }), minutes && t('units.minutes', { value: minutes })]
    .filter(Boolean)
    .join(' ');
}
