import { DEFAULT_DURATIONS } from '@/domain/durations';
import { NOTIFICATION_RETENTION_MS } from '@/domain/notification/notification';
import { runTask } from '@/functions/src/operations/backgroundJobs';
import { connectClient, createTestServer } from '@/test/support/server';

const { acknowledgementTimeoutMs } = DEFAULT_DURATIONS;

async function createArrivedRide() {
  const server = createTestServer();
  const [rider, driver] = [await server.createRider(), await server.createDriver()];
  const rideId = await server.bookRide(rider);
  await server.advanceRide(rideId, driver, 'arrived');
  const [notification] = await server.listDocuments('notifications', { messageKey: 'driverArrived' });
  return { server, rider, driver, rideId, notification: notification! };
}

describe('the SMS fallback', () => {
  it('texts an unacknowledged arrival after 10 s, once', async () => {
    const { server, rider, notification } = await createArrivedRide();
    await server.advanceTime(9_999);
    expect(server.smsMessages).toEqual([]);

    await server.advanceTime(1);
    await runTask(server.context, { name: 'sendFallbackSms', notificationId: notification.id });
    expect(server.smsMessages).toEqual([
      { phone: rider.phone, template: 'driverArrived', text: expect.stringContaining('0002') },
    ]);
  });

  it('rejects on a gateway failure, and texts once when the task is retried', async () => {
    const { server, notification } = await createArrivedRide();
    const task = { name: 'sendFallbackSms', notificationId: notification.id } as const;
    jest.spyOn(server.context.smsGateway, 'sendMessage').mockRejectedValueOnce(new Error('status 503'));

    await expect(runTask(server.context, task)).rejects.toThrow('status 503');
    await runTask(server.context, task);
    await runTask(server.context, task);
    expect(server.smsMessages).toHaveLength(1);
  });

  it.each(['acknowledgeNotifications', 'markNotificationsRead'] as const)(
    'sends nothing after %s',
    async (method) => {
      const { server, rider, notification } = await createArrivedRide();
      await connectClient(server, rider)[method]([notification.id]);
      await server.advanceTime(acknowledgementTimeoutMs);
      expect(server.smsMessages).toEqual([]);
    },
  );

  it('sends nothing once the ride has started', async () => {
    const { server, driver, rideId } = await createArrivedRide();
    await server.advanceRide(rideId, driver, 'started');
    await server.advanceTime(acknowledgementTimeoutMs);
    expect(server.smsMessages).toEqual([]);
  });

  it('texts only the cancellation when the driver cancels after arriving', async () => {
    const { server, rider, driver, rideId } = await createArrivedRide();
    await driver.call('cancelRide', { rideId });
    await server.advanceTime(acknowledgementTimeoutMs);
    expect(server.smsMessages).toMatchObject([{ phone: rider.phone, template: 'cancelledByDriver' }]);
  });

  it('sends no cancellation to a rider who has booked again', async () => {
    const { server, rider, driver, rideId } = await createArrivedRide();
    await driver.call('cancelRide', { rideId });
    await server.bookRide(rider);
    await server.advanceTime(acknowledgementTimeoutMs);
    expect(server.smsMessages).toEqual([]);
  });
});

it('gives each notification a purgeAt', async () => {
  const { notification } = await createArrivedRide();
  expect(notification.purgeAt).toBe(notification.createdAt + NOTIFICATION_RETENTION_MS);
});
