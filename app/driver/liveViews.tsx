import type { ReactElement } from 'react';

import type { Point } from '@/domain/geo/point';
import { DriverMap, type DriverMapProps } from '@/features/driver/DriverMap';
import { LegHeader, type LegHeaderProps } from '@/features/driver/LegHeader';
import { useDriverPosition } from '@/hooks/driver/useDriverState';

// These subscribe to the position themselves, so that a location tick does not render a whole screen.

type LiveDriverMapProps = Omit<DriverMapProps, 'position'> & { fallbackPoint?: Point | null };

export function LiveDriverMap({ fallbackPoint = null, ...mapProps }: LiveDriverMapProps): ReactElement {
  return <DriverMap {...mapProps} position={useDriverPosition() ?? fallbackPoint} />;
}

export function LiveLegHeader(props: Omit<LegHeaderProps, 'position'>): ReactElement {
  return <LegHeader {...props} position={useDriverPosition()} />;
}
