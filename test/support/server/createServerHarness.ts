import type { App } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createServerContext, type ServerServices } from '@/functions/src/context';
import { auditData } from '@/functions/src/operations/audit/auditData';
import { runHourlyJobs, runSweepJobs } from '@/functions/src/operations/backgroundJobs';

import { createAccountFixtures } from './accountFixtures';
import { createDocumentAccess } from './documents';
import { createRideFixtures } from './rideFixtures';

/** The part of the harness that integration and e2e tests share. */
export function createServerHarness(app: App, services: ServerServices) {
  const context = createServerContext(app, services);
  const firestore = getFirestore(app);
  const documents = createDocumentAccess(firestore);
  return {
    context,
    firestore,
    ...documents,
    ...createAccountFixtures(context, documents),
    ...createRideFixtures(documents),
    listViolations: async () => (await auditData(firestore, services.clock.now())).violations,
    runSweepJobs: () => runSweepJobs(context),
    runHourlyJobs: () => runHourlyJobs(context),
  };
}
