import 'leaflet/dist/leaflet.css';
import './map.css';

import type { MapComponents } from '@/types/map';

import { LeafletMarker } from './LeafletMarker';
import { LeafletPolyline } from './LeafletPolyline';
import { LeafletSurface } from './LeafletSurface';

export const leafletMapComponents: MapComponents = {
  Surface: LeafletSurface,
  Marker: LeafletMarker,
  Polyline: LeafletPolyline,
};
