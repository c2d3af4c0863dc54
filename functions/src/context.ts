import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Durations } from '@/domain/durations';
import { Database } from '@/functions/src/db/database';
import type { GeoService } from '@/functions/src/gateways/geo/geoService';
import type {
  CallMaskingService,
  Clock,
  PaymentGateway,
  SmsGateway,
  TaskScheduler,
} from '@/functions/src/gateways/types';

/** What an entry hands in. A null gateway is one that the operator has not configured. */
export interface ServerServices {
  clock: Clock;
  durations: Durations;
  geo: GeoService;
  smsGateway: SmsGateway;
  paymentGateway: PaymentGateway | null;
  callMasking: CallMaskingService | null;
  taskScheduler: TaskScheduler;
  /** The public URL of `handleSharePage`. */
  sharePageUrl: string;
}

export interface ServerContext extends ServerServices {
  db: Database;
  auth: Auth;
  /** The areas where this instance last found few drivers. Only `findNearestDrivers` uses it. */
  sparseAreaKeys: Set<string>;
}

export interface UserContext extends ServerContext {
  uid: string;
}

export function createServerContext(app: App, services: ServerServices): ServerContext {
  return { ...services, db: new Database(getFirestore(app)), auth: getAuth(app), sparseAreaKeys: new Set() };
}
