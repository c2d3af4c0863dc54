import type { Map as LeafletMap } from 'leaflet';
import { createContext, use } from 'react';

export const LeafletMapContext = createContext<LeafletMap | null>(null);

export function useLeafletMap(): LeafletMap {
  const map = use(LeafletMapContext);
  if (!map) throw new Error('useLeafletMap must be called inside a LeafletSurface');
  return map;
}
