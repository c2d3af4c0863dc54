import { createContext, use, type ReactElement, type ReactNode } from 'react';

import type { MapComponents } from '@/types/map';

const MapComponentsContext = createContext<MapComponents | null>(null);

interface MapProviderProps {
  components: MapComponents;
  children: ReactNode;
}

export function MapProvider({ components, children }: MapProviderProps): ReactElement {
  return <MapComponentsContext value={components}>{children}</MapComponentsContext>;
}

export function useMapComponents(): MapComponents {
  const components = use(MapComponentsContext);
  if (!components) throw new Error('useMapComponents must be called inside a MapProvider');
  return components;
}
