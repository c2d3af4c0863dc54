export { MapPlaceholder } from './MapPlaceholder';
export { MapProvider } from './MapProvider';
export { MapView } from './MapView';
export { DropMarker, OwnPositionMarker, PickupMarker, VehicleMarker } from './markers';
export { RouteLine } from './RouteLine';
