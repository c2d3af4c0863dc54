import { buildSharePage } from '@/functions/src/operations/safety/buildSharePage';
import { renderPage } from '@/functions/src/pages/renderPage';

import type { TestServer } from './createTestServer';

export async function openSharePage({ context }: TestServer, url: string) {
  const params = Object.fromEntries(new URL(url).searchParams);
  const page = await buildSharePage(context, { method: 'GET', params, language: 'en' });
  return { status: page.status ?? 200, markup: renderPage(page, page.language ?? 'en') };
}
