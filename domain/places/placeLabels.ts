// Generated labels are stored in English. `translatePlaceLabel` shows them in each reader's language.

export const NEAR_LABEL_PREFIX = 'Near ';
export const CURRENT_LOCATION_LABEL = 'Current location';
export const PINNED_LOCATION_LABEL = 'Point on the map';
