import { initializeApp, type App } from 'firebase-admin/app';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';

import { FUNCTIONS_REGION } from '@/domain/api/operations';
import { createServerContext, type ServerContext, type ServerServices } from '@/functions/src/context';
import { defineCallable } from '@/functions/src/entrypoints/defineCallable';
import { definePaymentCallback } from '@/functions/src/entrypoints/definePaymentCallback';
import { definePublicPage } from '@/functions/src/entrypoints/definePublicPage';
import type { Task } from '@/functions/src/gateways/types';
import { runWithLog } from '@/functions/src/log';
import { runHourlyJobs, runSweepJobs, runTask } from '@/functions/src/operations/backgroundJobs';
import { buildDeletionPage } from '@/functions/src/operations/deletion/buildDeletionPage';
import { buildSharePage } from '@/functions/src/operations/safety/buildSharePage';

type GatewayName = 'sms' | 'payment' | 'callMasking';
type Secret = NonNullable<GlobalOptions['secrets']>[number];

export interface DeploymentOptions {
  secrets?: Record<GatewayName, Secret>;
  /** Applies to the functions that a booking waits for. */
  minInstances?: GlobalOptions['minInstances'];
}

/** `createServices` runs at the first request, since secrets are not available while functions are discovered. */
export function createFunctions(
  createServices: (app: App) => ServerServices,
  { secrets, minInstances = 0 }: DeploymentOptions = {},
): Record<string, object> {
  const app = initializeApp();
  let context: ServerContext | undefined;
  const getContext = (): ServerContext => (context ??= createServerContext(app, createServices(app)));
  /** A function can read the secrets of `gateways` only. */
  const getOptions = (...gateways: GatewayName[]) => ({
    region: FUNCTIONS_REGION,
    memory: '512MiB' as const,
    secrets: secrets ? gateways.map((name) => secrets[name]) : [],
  });

  return {
    handleAuthRequest: defineCallable('handleAuthRequest', getOptions('sms'), getContext),
    handlePlacesRequest: defineCallable(
      'handlePlacesRequest',
      { ...getOptions(), memory: '1GiB', minInstances },
      getContext,
    ),
    handleAppRequest: defineCallable(
      'handleAppRequest',
      { ...getOptions('sms', 'payment', 'callMasking'), minInstances },
      getContext,
    ),
    handlePaymentCallback: definePaymentCallback(getOptions('payment'), getContext),
    handleDeletionPage: definePublicPage(buildDeletionPage, getOptions('sms'), getContext),
    handleSharePage: definePublicPage(buildSharePage, getOptions(), getContext),
    handleTask: onTaskDispatched<Task>(
      { ...getOptions('sms'), minInstances, retryConfig: { maxAttempts: 5, minBackoffSeconds: 1 } },
      ({ data }) =>
        runWithLog({ operation: data.name, rideId: 'rideId' in data ? data.rideId : undefined }, () =>
          runTask(getContext(), data),
        ),
    ),
    runSweepJobs: onSchedule({ ...getOptions('sms'), schedule: 'every 1 minutes', timeoutSeconds: 300 }, () =>
      runWithLog({ operation: 'runSweepJobs' }, () => runSweepJobs(getContext())),
    ),
    runHourlyJobs: onSchedule({ ...getOptions(), schedule: 'every 1 hours', timeoutSeconds: 1800 }, () =>
      runWithLog({ operation: 'runHourlyJobs' }, () => runHourlyJobs(getContext())),
    ),
  };
}
