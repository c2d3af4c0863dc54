import { useState } from 'react';

/**
 * Unwraps `heading` so that interpolation takes the shorter arc: 350 followed by 10 gives -10 and then 10.
 * A missing or negative `heading`, which a stationary device reports, keeps the previous value.
 */
export function useContinuousHeading(heading: number | null | undefined): number {
  const [previousHeading, setPreviousHeading] = useState(0);
  const isKnown = typeof heading === 'number' && heading >= 0;
  if (!isKnown) return previousHeading;

  const continuousHeading = heading + 360 * Math.round((previousHeading - heading) / 360);
  if (continuousHeading !== previousHeading) setPreviousHeading(continuousHeading);
  return continuousHeading;
}
