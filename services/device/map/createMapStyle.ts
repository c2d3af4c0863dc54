import type { MapStyleElement } from 'react-native-maps';

import type { MapColors } from '@/constants/theme';

/** Returns a Google Maps JSON style in `colors`, without business icons. Later rules override earlier ones. */
export function createMapStyle(colors: MapColors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.roadOutline }],
    },
    { featureType: 'poi', elementType: 'geometry', stylers: [{ color: colors.building }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.park }] },
    { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: colors.road }] },
    { featureType: 'road', elementType: 'geometry.stroke', stylers: [{ color: colors.roadOutline }] },
    { featureType: 'road.highway', elementType: 'geometry.fill', stylers: [{ color: colors.highway }] },
    { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: colors.roadOutline }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
  ];
}
