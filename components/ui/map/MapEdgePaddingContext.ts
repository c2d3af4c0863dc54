import { createContext } from 'react';

import type { MapEdgePadding } from '@/types/map';

/** MapScreen reports the heights of its top controls and its sheet to the MapView through this context. */
export const MapEdgePaddingContext = createContext<MapEdgePadding>({ top: 0, right: 0, bottom: 0, left: 0 });
