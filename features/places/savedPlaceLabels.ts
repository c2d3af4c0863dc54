import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui/Icon';
import {
  isPresetSlot,
  type PresetSlot,
  type SavedPlaceKey,
  type SavedPlaceSlot,
} from '@/domain/places/userPlaces';

const PRESET_ICONS: Record<PresetSlot, IconName> = { home: 'home', work: 'briefcase' };

export function getSavedPlaceName(t: TFunction, { slot, name }: SavedPlaceKey): string {
  return isPresetSlot(slot) ? t(`places.slots.${slot}`) : (name ?? '');
}

export function getSavedPlaceIcon(slot: SavedPlaceSlot): IconName {
  return isPresetSlot(slot) ? PRESET_ICONS[slot] : 'star';
}
