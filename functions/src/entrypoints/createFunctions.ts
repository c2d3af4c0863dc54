import { initializeApp, type App } from 'firebase-admin/app';

import { FUNCTIONS_REGION } from '@/domain/api/operations';
import { createServerContext, type ServerContext, type ServerServices } from '@/functions/src/context';
import { defineCallable } from '@/functions/src/entrypoints/defineCallable';

/** `createServices` runs at the first request, since secrets are not available while functions are discovered. */
export function createFunctions(createServices: (app: App) => ServerServices): Record<string, object> {
  const app = initializeApp();
  let context: ServerContext | undefined;
  const getContext = (): ServerContext => (context ??= createServerContext(app, createServices(app)));
  const options = { region: FUNCTIONS_REGION };

  return {
    handleAuthRequest: defineCallable('handleAuthRequest', options, getContext),
    handlePlacesRequest: defineCallable('handlePlacesRequest', options, getContext),
    handleAppRequest: defineCallable('handleAppRequest', options, getContext),
  };
}
