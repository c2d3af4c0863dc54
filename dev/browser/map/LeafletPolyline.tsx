import { polyline } from 'leaflet';
import { useEffect } from 'react';

import type { MapPolylineProps } from '@/types/map';

import { useLeafletMap } from './LeafletMapContext';

export function LeafletPolyline({ points, color, width, isDashed }: MapPolylineProps): null {
  const map = useLeafletMap();

  useEffect(() => {
    const line = polyline([...points], {
      color,
      weight: width,
      dashArray: isDashed ? [7, 11] : undefined,
      interactive: false,
    }).addTo(map);
    return () => void line.removeFrom(map);
  }, [map, points, color, width, isDashed]);

  return null;
}
