import { collection, deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';

import type { DescribedPlace, SavedPlaceKey, SavedPlaceSlot } from '@/domain/places/userPlaces';
import type { FirebaseConnection } from '@/services/backend/connection';

export interface PlaceWrites {
  /** Overwrites the entry `replacedId`, or adds an entry without it. */
  setRecentPlace(userId: string, place: DescribedPlace, replacedId?: string): Promise<void>;
  setSavedPlace(userId: string, key: SavedPlaceKey, place: DescribedPlace): Promise<void>;
  deleteSavedPlace(userId: string, slot: SavedPlaceSlot): Promise<void>;
}

function pickPlaceFields({ label, localityLabel = '', lat, lng }: DescribedPlace): DescribedPlace {
  return { label, localityLabel, lat, lng };
}

export function createPlaceWrites({ liteFirestore }: FirebaseConnection): PlaceWrites {
  const getSavedPlaceReference = (userId: string, slot: SavedPlaceSlot) =>
    doc(liteFirestore, 'savedPlaces', `${userId}_${slot}`);

  return {
    setRecentPlace(userId, place, replacedId) {
      const recentPlaces = collection(liteFirestore, 'recentPlaces');
      const reference = replacedId ? doc(recentPlaces, replacedId) : doc(recentPlaces);
      return setDoc(reference, { userId, ...pickPlaceFields(place), usedAt: serverTimestamp() });
    },
    setSavedPlace: (userId, { slot, name }, place) =>
      setDoc(getSavedPlaceReference(userId, slot), { userId, slot, name, ...pickPlaceFields(place) }),
    deleteSavedPlace: (userId, slot) => deleteDoc(getSavedPlaceReference(userId, slot)),
  };
}
