import 'leaflet/dist/leaflet.css';
import './map.css';

import { LeafletMarker } from '@/dev/browser/map/LeafletMarker';
import { LeafletPolyline } from '@/dev/browser/map/LeafletPolyline';
import { LeafletSurface } from '@/dev/browser/map/LeafletSurface';
import type { MapComponents } from '@/types/map';

export const leafletMapComponents: MapComponents = {
  Surface: LeafletSurface,
  Marker: LeafletMarker,
  Polyline: LeafletPolyline,
};
