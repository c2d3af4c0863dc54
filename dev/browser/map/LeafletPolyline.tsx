import { polyline } from 'leaflet';
import { useEffect } from 'react';

import { useLeafletMap } from '@/dev/browser/map/LeafletMapContext';
import type { MapPolylineProps } from '@/types/map';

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
