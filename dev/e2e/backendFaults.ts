import { FirebaseError } from 'firebase/app';

import type { BackendClient } from '@/services/backend/client';
import type { Observer, Unsubscribe } from '@/services/subscription';

/** Returns null unless `window.backendFault` applies to the collection or operation `name`. */
function createFaultyRequest(name = ''): Promise<never> | null {
  const fault = window.backendFault;
  if (!fault || fault.exemptNames.includes(name)) return null;
  return new Promise((_resolve, reject) => {
    if (fault.kind === 'error') reject(new FirebaseError('unavailable', 'window.backendFault is set'));
  });
}

function createFaultyListener({ error }: Observer<never>, name?: string): Unsubscribe | null {
  const request = createFaultyRequest(name);
  request?.catch(error);
  return request && (() => undefined);
}

/** Lets a test hold one screen in its loading or error state. Listeners share a stream, so routing cannot. */
export function addBackendFaults(backend: BackendClient): BackendClient {
  return {
    ...backend,
    callOperation: (operation, input) =>
      createFaultyRequest(operation) ?? backend.callOperation(operation, input),
    fetchDocument: (collection, id) =>
      createFaultyRequest(collection) ?? backend.fetchDocument(collection, id),
    fetchQuery: (spec) => createFaultyRequest() ?? backend.fetchQuery(spec),
    watchDocument: (collection, id, observer) =>
      createFaultyListener(observer, collection) ?? backend.watchDocument(collection, id, observer),
    watchQuery: (spec, observer) => createFaultyListener(observer) ?? backend.watchQuery(spec, observer),
  };
}
