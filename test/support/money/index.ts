import { randomUUID } from 'node:crypto';

import { parseCheckoutUrl, signFakeCallback } from '@/dev/payments/fakePaymentGateway';
import type { CheckoutResult } from '@/domain/api/moneyOperations';
import type { PaymentMethod } from '@/domain/money/types';
import type { PaymentResult } from '@/functions/src/gateways/types';
import { processPaymentCallback } from '@/functions/src/operations/money/processPaymentCallback';
import type { TestUser } from '@/test/support/server/accountFixtures';
import type { createServerHarness } from '@/test/support/server/createServerHarness';
import { PICKUP_POINT } from '@/test/support/server/places';

type Server = ReturnType<typeof createServerHarness>;

export function getOrder({ gatewayCheckoutUrl }: CheckoutResult) {
  return parseCheckoutUrl(gatewayCheckoutUrl!)!;
}

export function sendCallback(
  server: Server,
  order: Omit<PaymentResult, 'outcome'>,
  outcome: PaymentResult['outcome'],
) {
  return processPaymentCallback(
    server.context,
    signFakeCallback({ orderId: order.orderId, amount: order.amount, outcome }),
  );
}

export async function startTopUp(user: TestUser, amount: number) {
  const txnId = randomUUID();
  return { txnId, ...getOrder(await user.call('createTopUp', { txnId, amount })) };
}

export async function topUpWallet(server: Server, user: TestUser, amount: number) {
  await sendCallback(server, await startTopUp(user, amount), 'success');
}

export async function getBalance(server: Server, { uid }: { uid: string }) {
  return (await server.getDocument('wallets', uid)).balance;
}

export async function getOwedAmount(server: Server, { uid }: { uid: string }) {
  return (await server.context.db.get('driverBalances', uid))?.owedAmount ?? 0;
}

/** Books an auto ride and drives it to the drop. Returns the completed ride. */
export async function takeRide(
  server: Server,
  rider: TestUser,
  driver: TestUser,
  paymentMethod: PaymentMethod,
) {
  await driver.call('setDriverOnline', { online: true, position: PICKUP_POINT });
  const ride = await server.advanceRide(await server.bookRide(rider, { paymentMethod }), driver, 'completed');
  return { ...ride, rideId: ride.id, amountDue: ride.amountDue!, finalFare: ride.finalFare! };
}

export async function listMoneyViolations(server: Server) {
  return (await server.listViolations())
    .filter(({ invariant }) => invariant === 'money')
    .map(({ message }) => message);
}
