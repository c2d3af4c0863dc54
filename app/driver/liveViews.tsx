import type { ReactElement } from 'react';

import type { Point } from '@/domain/geo/point';
import { DriverMap, type DriverMapProps } from '@/features/driver/DriverMap';
import { LegHeader, type LegHeaderProps } from '@/features/driver/LegHeader';
import { UnconfirmedCashCard } from '@/features/money/UnconfirmedCashCard';
import { useDriverPosition } from '@/hooks/driver/useDriverState';
import { useUnconfirmedCash } from '@/hooks/money/useUnconfirmedCash';

// These hold their own subscriptions, so that an update does not render a whole screen.

type LiveDriverMapProps = Omit<DriverMapProps, 'position'> & { fallbackPoint?: Point | null };

export function LiveDriverMap({ fallbackPoint = null, ...mapProps }: LiveDriverMapProps): ReactElement {
  return <DriverMap {...mapProps} position={useDriverPosition() ?? fallbackPoint} />;
}

export function LiveLegHeader(props: Omit<LegHeaderProps, 'position'>): ReactElement {
  return <LegHeader {...props} position={useDriverPosition()} />;
}

export function LiveUnconfirmedCashCard(): ReactElement {
  return <UnconfirmedCashCard {...useUnconfirmedCash()} />;
}
