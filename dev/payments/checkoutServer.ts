import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';

import { getFunctionUrl, getLocalPorts } from '@/dev/backend/environment';
import { parseCheckoutUrl, signFakeCallback } from '@/dev/payments/fakePaymentGateway';
import { LOOPBACK_HOST } from '@/dev/ports';
import { formatRupees } from '@/domain/money/rupees';
import { SIGNATURE_HEADER } from '@/functions/src/gateways/signedRequest';
import type { PaymentResult } from '@/functions/src/gateways/types';
import { html } from '@/functions/src/pages/html';
import { PAGE_HEADERS, renderPage, type PublicPage } from '@/functions/src/pages/renderPage';

const CHECKOUT_FORM = html`<p>This is the test checkout. No real money moves.</p>
  <form method="post"><button name="outcome" value="success">Pay</button></form>
  <form method="post"><button name="outcome" value="failure">Decline</button></form>`;

async function sendCallback(result: PaymentResult): Promise<void> {
  const { rawBody, signature } = signFakeCallback(result);
  const response = await fetch(getFunctionUrl('handlePaymentCallback'), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', [SIGNATURE_HEADER]: signature },
    body: rawBody.toString(),
  });
  const responseText = await response.text();
  if (!response.ok)
    throw new Error(`handlePaymentCallback responded with status ${response.status}: ${responseText}`);
}

async function buildCheckoutPage(request: IncomingMessage): Promise<PublicPage> {
  const order = parseCheckoutUrl(request.url ?? '');
  if (!order) return { status: 404, title: 'No such payment', body: html`<p>Start again from the app.</p>` };
  const formPage = { title: `Pay ${formatRupees(order.amount)}`, body: CHECKOUT_FORM };
  if (request.method !== 'POST') return formPage;

  const outcome = new URLSearchParams(await text(request)).get('outcome');
  if (outcome !== 'success' && outcome !== 'failure') return { ...formPage, status: 400 };
  await sendCallback({ ...order, outcome });
  return {
    title: outcome === 'success' ? 'Payment done' : 'Payment declined',
    body: html`<p>Close this page and go back to Tipahi.</p>`,
  };
}

/** Serves the fake gateway's checkout page. Returns a function that stops the server. */
export async function startCheckoutServer(host = LOOPBACK_HOST): Promise<() => void> {
  const server = createServer((request, response) => {
    void buildCheckoutPage(request)
      .catch((error: unknown) => ({
        status: 502,
        title: 'Callback failed',
        body: html`<p>${String(error)}</p>`,
      }))
      .then((page) => {
        response.writeHead(page.status ?? 200, {
          ...PAGE_HEADERS,
          'Content-Type': 'text/html; charset=utf-8',
        });
        response.end(renderPage(page, 'en'));
      });
  });
  await once(server.listen(getLocalPorts().checkout, host), 'listening');
  return () => server.close().closeAllConnections();
}
