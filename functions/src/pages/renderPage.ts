import { createHash } from 'node:crypto';

import type { Language } from '@/domain/account/user';
import { Html, html } from '@/functions/src/pages/html';
import { PAGE_STYLES } from '@/functions/src/pages/pageStyles';
import { i18n } from '@/locales';

export interface PageRequest {
  method: 'GET' | 'POST';
  /** The query string of a GET, or the form fields of a POST. */
  params: Record<string, unknown>;
  language: Language;
}

export interface PublicPage {
  status?: number;
  title: string;
  body: Html;
  /** Defaults to the language of the request. */
  language?: Language;
  /** Reloads the page at this interval. The body must offer a way to pause it (WCAG 2.2.1). */
  refreshIntervalS?: number;
}

const STYLE_ELEMENT = new Html(`<style>${PAGE_STYLES}</style>`);
const STYLE_HASH = createHash('sha256').update(PAGE_STYLES).digest('base64');

/** A page runs no script, loads nothing, and is never framed, cached, indexed or named as a referrer. */
export const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': `default-src 'none'; style-src 'sha256-${STYLE_HASH}'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`,
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

export function renderPage({ title, body }: PublicPage, language: Language): string {
  const appName = i18n.getFixedT(language)('signIn.appName');
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${appName}</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header class="brand">${appName}</header>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`.markup;
}
