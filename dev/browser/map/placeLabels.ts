import {
  bounds,
  divIcon,
  layerGroup,
  marker,
  type Bounds,
  type Map as LeafletMap,
  type Marker,
} from 'leaflet';

import placeList from '@/functions/data/places/bengaluru.json';

type Place = (typeof placeList.places)[number];

const MIN_ZOOM_BY_KIND: Record<string, number> = {
  city: 0,
  locality: 10.5,
  airport: 10.5,
  lake: 13,
  park: 13,
  neighbourhood: 13.25,
};
const DEFAULT_MIN_ZOOM = 14.5;
const MAX_CITY_ZOOM = 12;
const LABEL_HALF_SIZE: [number, number] = [62, 24];

function getMinZoom({ kind }: Place): number {
  return MIN_ZOOM_BY_KIND[kind] ?? DEFAULT_MIN_ZOOM;
}

const placesByPriority = [...placeList.places].sort(
  (first, second) => getMinZoom(first) - getMinZoom(second),
);

function createLabel(place: Place): Marker {
  const element = document.createElement('div');
  element.className = 'schematic-map-label';
  element.ariaHidden = 'true';
  element.dataset.name = place.name;
  element.dataset.kind = place.kind;
  const icon = divIcon({ html: element, className: '', iconSize: [0, 0] });
  return marker(place, { icon, pane: 'labelPane', interactive: false, keyboard: false });
}

/** Labels the bundled places in view at their real positions, leaving out labels that would overlap. */
export function addPlaceLabels(map: LeafletMap): void {
  // Between Leaflet's tile pane (200) and its pane for lines (400).
  map.createPane('labelPane').style.zIndex = '300';
  const labels = layerGroup().addTo(map);

  map.on('moveend', () => {
    const viewBounds = map.getBounds().pad(0.3);
    const occupiedBoxes: Bounds[] = [];
    labels.clearLayers();
    for (const place of placesByPriority) {
      if (getMinZoom(place) > map.getZoom() || !viewBounds.contains(place)) continue;
      if (place.kind === 'city' && map.getZoom() > MAX_CITY_ZOOM) continue;
      const center = map.project(place);
      const box = bounds(center.subtract(LABEL_HALF_SIZE), center.add(LABEL_HALF_SIZE));
      if (occupiedBoxes.some((occupiedBox) => occupiedBox.intersects(box))) continue;
      occupiedBoxes.push(box);
      labels.addLayer(createLabel(place));
    }
  });
}
