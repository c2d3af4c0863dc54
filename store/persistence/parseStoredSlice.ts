import type { Schema } from 'yup';

import {
  conversationSchema,
  OUTBOX_PAYLOAD_SCHEMAS,
  SLICE_SCHEMAS,
  SNAPSHOT_SCHEMAS,
} from '@/store/persistence/storedSchemas';
import { rootReducer } from '@/store/rootReducer';
import type { RootState } from '@/store/types';

type StoredFields = Record<string, unknown> | null;
/** Returns the valid part of a parsed slice, or throws if there is none. */
type SliceParser = (stored: unknown) => unknown;

const VALIDATION_OPTIONS = { strict: true };

function isValid(schemas: Record<string, Schema>, name: unknown, value: unknown): boolean {
  return value !== undefined && Boolean(schemas[String(name)]?.isValidSync(value, VALIDATION_OPTIONS));
}

/** A field that an earlier release did not store takes its initial value. */
function createObjectParser(name: keyof typeof SLICE_SCHEMAS): SliceParser {
  return (stored) => {
    const initialSlice = rootReducer(undefined, { type: 'persistence/init' })[name];
    if (typeof stored !== 'object' || Array.isArray(stored)) throw new TypeError(`${name} is not an object`);
    return SLICE_SCHEMAS[name].validateSync({ ...initialSlice, ...stored }, VALIDATION_OPTIONS);
  };
}

function createRecordParser(isValidEntry: (key: string, entry: StoredFields) => boolean): SliceParser {
  return (stored) =>
    Object.fromEntries(
      Object.entries(stored as Record<string, StoredFields>).filter(([key, entry]) =>
        isValidEntry(key, entry),
      ),
    );
}

/** Every slice that is stored on the device. */
const SLICE_PARSERS: Partial<Record<keyof RootState, SliceParser>> = {
  booking: createObjectParser('booking'),
  chat: createRecordParser(
    (rideId, entry) => entry?.rideId === rideId && conversationSchema.isValidSync(entry, VALIDATION_OPTIONS),
  ),
  device: createObjectParser('device'),
  driverPrompts: createObjectParser('driverPrompts'),
  driverTrip: createObjectParser('driverTrip'),
  outbox: (stored) =>
    (stored as StoredFields[]).filter(
      (entry) => entry?.id && isValid(OUTBOX_PAYLOAD_SCHEMAS, entry.kind, entry.payload),
    ),
  rideFlow: createObjectParser('rideFlow'),
  rideHistory: createObjectParser('rideHistory'),
  signIn: createObjectParser('signIn'),
  snapshots: createRecordParser((name, entry) => isValid(SNAPSHOT_SCHEMAS, name, entry?.value)),
  sos: createObjectParser('sos'),
  topUp: createObjectParser('topUp'),
};

export const PERSISTED_SLICE_NAMES = Object.keys(SLICE_PARSERS);

/** Returns undefined for a corrupt slice, which makes its reducer start from the initial state. */
export function parseStoredSlice(json: string, name: string): unknown {
  try {
    return SLICE_PARSERS[name as keyof RootState]?.(JSON.parse(json));
  } catch {
    return undefined;
  }
}
