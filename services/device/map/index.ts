import type { MapComponents } from '@/types/map';

import { NativeMarker } from './NativeMarker';
import { NativePolyline } from './NativePolyline';
import { NativeSurface } from './NativeSurface';

export const nativeMapComponents: MapComponents = {
  Surface: NativeSurface,
  Marker: NativeMarker,
  Polyline: NativePolyline,
};
