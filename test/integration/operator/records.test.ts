import { millisecondsInHour } from 'date-fns/constants';

import { getIndiaDayStart } from '@/domain/indiaTime';
import { calculateMatchPercent } from '@/domain/operator/records';
import { takeRide, topUpWallet } from '@/test/support/money';
import { FLAT_AUTO_RULE } from '@/test/support/money/fareRules';
import { fetchAllPages, listAuditActions, REASON } from '@/test/support/operator';
import { createTestServer } from '@/test/support/server';
import { expectRefusal } from '@/test/support/server/expectRefusal';
import { measureFirestoreUsage } from '@/test/support/server/measureFirestoreUsage';
import { seedRideHistory } from '@/test/support/server/seedRideHistory';

async function createScenario() {
  const server = createTestServer();
  server.clock.set(getIndiaDayStart(server.clock.now()) + 23 * millisecondsInHour);
  await server.mergeDocument('fareRules', 'auto', FLAT_AUTO_RULE);
  const [operator, rider, driver] = await Promise.all([
    server.createOperator(),
    server.createRider(),
    server.createDriver(),
  ]);
  const { rideId } = await takeRide(server, rider, driver, 'cash');
  await driver.call('confirmCashPayment', { rideId });
  return { server, operator, rider, driver, rideId };
}

it('summarises an IST day', async () => {
  const { server, operator, rider, driver, rideId } = await createScenario();
  await topUpWallet(server, rider, 20_000);
  await takeRide(server, rider, driver, 'wallet');
  await rider.call('cancelRide', { rideId: await server.bookRide(rider) });
  await server.bookRide(rider, { vehicleType: 'cab' });
  expect(await operator.call('getQueueCounts', {})).toMatchObject({ liveRideCount: 1, onlineDriverCount: 1 });
  await server.advanceTime(90_000);
  await operator.call('refundRide', { requestId: 'refund', rideId, amount: 2050, reason: REASON });
  await operator.call('recordPayout', {
    requestId: 'payout',
    driverId: driver.uid,
    amount: 900,
    reference: 'UTR123',
  });

  const summary = await operator.call('getDaySummary', { daysAgo: 0 });

  expect(summary).toEqual({
    requestedCount: 4,
    acceptedCount: 2,
    completedCount: 2,
    noDriverCount: 1,
    cancelledCounts: { rider: 1, driver: 0, system: 0 },
    onlineDriverCounts: { bike: 0, auto: 1, cab: 0 },
    payments: {
      cash: { count: 1, amount: 12_000 },
      upi: { count: 0, amount: 0 },
      wallet: { count: 1, amount: 12_000 },
    },
    refunds: { count: 1, amount: 2050 },
    payouts: { count: 1, amount: 900 },
  });
  expect(calculateMatchPercent(summary)).toBe(67);
  server.clock.advance(millisecondsInHour);
  expect(await operator.call('getDaySummary', { daysAgo: 1 })).toEqual(summary);
  expect(calculateMatchPercent(await operator.call('getDaySummary', { daysAgo: 0 }))).toBeNull();
});

it('pages rides by filter and by either party, at a fixed read count', async () => {
  const { server, operator, rider, driver, rideId } = await createScenario();
  const ride = await server.getDocument('rides', rideId);
  const swappedParties = { riderId: driver.uid, driverId: rider.uid };
  const olderIds = await seedRideHistory(server.firestore, ride, 44, (index) =>
    index % 3 === 0 ? swappedParties : {},
  );

  for (const search of [null, rider.phone, ride.driver!.regNumber]) {
    const pages = await fetchAllPages((cursor) =>
      operator.call('listRides', { filter: 'past', search, cursor }),
    );
    expect(pages.map(({ length }) => length)).toEqual([20, 20, 5]);
    expect(new Set(pages.flat().map(({ id }) => id))).toEqual(new Set([rideId, ...olderIds]));
  }
  const { readCount } = await measureFirestoreUsage(() => operator.call('listRides', { filter: 'past' }));
  expect(readCount).toBe(21);
});

it('returns a chat only through openRideChat, and audits each opening once', async () => {
  const { server, operator, rider, rideId } = await createScenario();
  for (let index = 0; index < 25; index += 1) {
    await server.mergeDocument('messages', `message-${index}`, {
      rideId,
      senderId: rider.uid,
      text: `Hello ${index}`,
      sentAt: index,
    });
  }
  const record = await operator.call('getRideRecord', { rideId });
  expect(record.offers).toMatchObject([{ response: 'accepted', driver: { name: 'Ravi Kumar' } }]);
  expect(JSON.stringify(record)).not.toContain('Hello');

  const pages = await fetchAllPages((cursor) =>
    operator.call('openRideChat', { requestId: 'first', rideId, cursor }),
  );
  expect(pages.flat()).toHaveLength(25);
  expect(pages[0]![0]).toMatchObject({ text: 'Hello 24', senderRole: 'rider' });
  await operator.call('openRideChat', { requestId: 'second', rideId });
  const otherOperator = await server.createOperator();
  await expectRefusal(otherOperator.call('openRideChat', { requestId: 'first', rideId }), 'request_conflict');
  expect(await listAuditActions(server)).toEqual(['chatOpened', 'chatOpened']);
});

it('takes a ticket from either party of a ride, and answers it once', async () => {
  const { server, operator, rider, driver, rideId } = await createScenario();
  const input = { ticketId: 'ticket', rideId, category: 'fare', message: 'Too high' } as const;
  await expectRefusal(operator.call('createSupportTicket', input), 'not_found');
  await expectRefusal(rider.call('createSupportTicket', { ...input, message: ' ' }), 'invalid_input');
  await rider.call('createSupportTicket', input);
  await rider.call('createSupportTicket', input);
  await expectRefusal(driver.call('createSupportTicket', input), 'forbidden');
  await driver.call('createSupportTicket', { ...input, ticketId: 'other' });
  expect((await operator.call('getQueueCounts', {})).openTicketCount).toBe(2);

  await operator.call('answerSupportTicket', { ticketId: 'ticket', answer: 'Refunded' });
  await operator.call('answerSupportTicket', { ticketId: 'ticket', answer: 'Refunded' });
  await expectRefusal(
    operator.call('answerSupportTicket', { ticketId: 'ticket', answer: 'No' }),
    'request_conflict',
  );

  expect((await operator.call('listSupportTickets', { status: 'open' })).items).toMatchObject([
    { role: 'driver' },
  ]);
  expect((await operator.call('listSupportTickets', { status: 'answered' })).items).toMatchObject([
    { role: 'rider', answer: 'Refunded' },
  ]);
  expect(await server.listDocuments('notifications', { messageKey: 'ticketAnswered' })).toMatchObject([
    { userId: rider.uid },
  ]);
  expect(await listAuditActions(server)).toEqual(['ticketAnswered']);
});

it('takes and answers a ticket from a suspended driver who has no ride', async () => {
  const server = createTestServer();
  const [operator, driver] = [
    await server.createOperator(),
    await server.createDriver({ status: 'suspended' }),
  ];
  const input = { ticketId: 'ticket', category: 'account', message: 'Licence renewed' } as const;
  await driver.call('createSupportTicket', input);
  await driver.call('createSupportTicket', { ...input, rideId: null });

  await operator.call('answerSupportTicket', { ticketId: 'ticket', answer: 'Bring it in' });

  expect(await server.listDocuments('supportTickets')).toMatchObject([
    { role: 'driver', rideId: null, answer: 'Bring it in' },
  ]);
  expect(await server.listDocuments('auditLog')).toMatchObject([
    { action: 'accountTicketAnswered', userId: driver.uid, rideId: null },
  ]);
});
