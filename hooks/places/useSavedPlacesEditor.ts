import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { findEmptyCustomSlot, type SavedPlace, type SavedPlaceKey } from '@/domain/places/userPlaces';
import type { ListenerStatus } from '@/hooks/connection/useListenerStatus';
import { useSavedPlaces } from '@/hooks/places/useSavedPlaces';

interface SavedPlacesEditor extends ListenerStatus {
  savedPlaces: SavedPlace[] | undefined;
  isSaving: boolean;
  /** The slot whose name dialog is open. */
  keyToName: SavedPlaceKey | null;
  placeToRemove: SavedPlace | null;
  /** Undefined while loading and when every slot is taken. */
  startAdding: (() => void) | undefined;
  startRenaming: (place: SavedPlace) => void;
  startRemoving: (place: SavedPlace) => void;
  submitName: (name: string) => void;
  confirmRemoval: () => void;
  closeDialog: () => void;
  chooseLocation: (key: SavedPlaceKey) => void;
  goBack: () => void;
}

export function useSavedPlacesEditor(): SavedPlacesEditor {
  const navigation = useNavigation();
  const { savedPlaces, canLoad, retryLoading, isSaving, savePlace, removePlace } = useSavedPlaces();
  const [keyToName, setKeyToName] = useState<SavedPlaceKey | null>(null);
  const [placeToRemove, setPlaceToRemove] = useState<SavedPlace | null>(null);
  const emptySlot = savedPlaces && findEmptyCustomSlot(savedPlaces);

  function closeDialog(): void {
    setKeyToName(null);
    setPlaceToRemove(null);
  }

  function chooseLocation({ slot, name }: SavedPlaceKey): void {
    navigation.dispatch(StackActions.push('PlaceSearch', { target: { slot, name } }));
  }

  async function submitName(name: string): Promise<void> {
    if (!keyToName) return;
    const key = { slot: keyToName.slot, name };
    const place = savedPlaces?.find(({ slot }) => slot === key.slot);
    if (place && !(await savePlace(key, place))) return;
    closeDialog();
    if (!place) chooseLocation(key);
  }

  async function confirmRemoval(): Promise<void> {
    if (placeToRemove && (await removePlace(placeToRemove))) closeDialog();
  }

  return {
    savedPlaces,
    canLoad,
    retryLoading,
    isSaving,
    keyToName,
    placeToRemove,
    startAdding: emptySlot && (() => setKeyToName({ slot: emptySlot, name: null })),
    startRenaming: setKeyToName,
    startRemoving: setPlaceToRemove,
    submitName: (name) => void submitName(name),
    confirmRemoval: () => void confirmRemoval(),
    closeDialog,
    chooseLocation,
    goBack: () => navigation.goBack(),
  };
}
