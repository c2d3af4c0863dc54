import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '@/domain/api/errors';
import type { NewMessage } from '@/domain/chat/message';
import type { Point } from '@/domain/geo/point';
import type { NewPing } from '@/domain/ride/ping';

/** The rules read the ride for each ping, and Firestore allows 20 such reads in one batch. */
export const MAX_PING_BATCH_SIZE = 20;

/** What can wait for a connection. Each kind needs a sender in store/outbox/senders.ts. */
export interface OutboxPayloads {
  confirmCashPayment: { rideId: string };
  endRide: { rideId: string; endedAt: number; position: Point | null };
  message: NewMessage;
  pings: NewPing[];
}

export type OutboxKind = keyof OutboxPayloads;
export type OutboxItem<Kinds extends OutboxKind = OutboxKind> = {
  [Kind in Kinds]: { kind: Kind; payload: OutboxPayloads[Kind] };
}[Kinds];
export type OutboxEntry = OutboxItem & { id: string };

const initialState: OutboxEntry[] = [];

/** Unsent entries, oldest first. Only the first is ever in flight. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxEntryQueued: {
      prepare: (item: OutboxItem) => ({ payload: { ...item, id: nanoid() } }),
      reducer(entries, { payload: entry }: PayloadAction<OutboxEntry>) {
        const lastIdleEntry = entries.length > 1 ? entries.at(-1) : undefined;
        if (
          entry.kind === 'pings' &&
          lastIdleEntry?.kind === 'pings' &&
          lastIdleEntry.payload[0]?.rideId === entry.payload[0]?.rideId &&
          lastIdleEntry.payload.length + entry.payload.length <= MAX_PING_BATCH_SIZE
        ) {
          lastIdleEntry.payload.push(...entry.payload);
        } else {
          entries.push(entry);
        }
      },
    },
    outboxEntrySent: (entries, { payload }: PayloadAction<OutboxEntry>) =>
      entries.filter(({ id }) => id !== payload.id),
    outboxEntryRefused: (entries, { payload }: PayloadAction<OutboxEntry & { error: ApiError }>) =>
      entries.filter(({ id }) => id !== payload.id),
  },
  selectors: {
    selectOutboxEntries: (entries) => entries,
    /** Sign-out waits while this is true, since it would discard the end of a ride or its payment. */
    selectHasQueuedRideCommand: (entries) =>
      entries.some(({ kind }) => kind === 'endRide' || kind === 'confirmCashPayment'),
  },
});

export const { outboxEntryQueued, outboxEntrySent, outboxEntryRefused } = outboxSlice.actions;
export const { selectOutboxEntries, selectHasQueuedRideCommand } = outboxSlice.selectors;
