import type { ReactElement } from 'react';

import type { Point } from '@/domain/geo/point';

import { useTheme } from '../theme';
import { useMapComponents } from './MapProvider';

const ROUTE_WIDTH = 5;

interface RouteLineProps {
  points: readonly Point[];
  /** Draws the line dashed, for an estimate that does not follow roads. */
  isApproximate?: boolean;
}

export function RouteLine({ points, isApproximate = false }: RouteLineProps): ReactElement | null {
  const { mapColors } = useTheme();
  const { Polyline } = useMapComponents();
  if (points.length < 2) return null;

  return <Polyline points={points} color={mapColors.route} width={ROUTE_WIDTH} isDashed={isApproximate} />;
}
