import { onRequest, type HttpsFunction, type HttpsOptions } from 'firebase-functions/https';

import { LANGUAGES, type Language } from '@/domain/account/user';
import type { ServerContext } from '@/functions/src/context';
import { runWithLog } from '@/functions/src/log';
import {
  PAGE_HEADERS,
  renderPage,
  type PageRequest,
  type PublicPage,
} from '@/functions/src/pages/renderPage';

const ALLOWED_METHODS = ['GET', 'HEAD', 'POST'];

/** Defines an HTTP function that serves a page with no sign-in, in the browser's language. */
export function definePublicPage(
  buildPage: (context: ServerContext, request: PageRequest) => Promise<PublicPage>,
  options: HttpsOptions,
  getContext: () => ServerContext,
): HttpsFunction {
  return onRequest(options, async (request, response) => {
    if (!ALLOWED_METHODS.includes(request.method)) {
      response.set('Allow', ALLOWED_METHODS.join(', ')).sendStatus(405);
      return;
    }
    const method = request.method === 'POST' ? 'POST' : 'GET';
    const language = (request.acceptsLanguages(...LANGUAGES) || 'en') as Language;
    // A body can be absent, or text rather than fields.
    const params = Object(method === 'POST' ? request.body : request.query) as PageRequest['params'];
    // The SDK would log an uncaught error without redaction, and a request holds a phone number or a token.
    const page = await runWithLog({ operation: buildPage.name }, () =>
      buildPage(getContext(), { method, params, language }),
    ).catch(() => null);
    if (!page) {
      response.sendStatus(500);
      return;
    }
    if (page.refreshIntervalS) response.set('Refresh', String(page.refreshIntervalS));
    response
      .status(page.status ?? 200)
      .set(PAGE_HEADERS)
      .type('html')
      .send(renderPage(page, page.language ?? language));
  });
}
