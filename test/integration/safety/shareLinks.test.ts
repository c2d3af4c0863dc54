import { RATE_LIMITS } from '@/domain/rateLimits';
import { SHARE_GRACE_PERIOD_MS } from '@/domain/safety/shareLink';
import { createTestServer } from '@/test/support/server';
import { expectRefusal } from '@/test/support/server/expectRefusal';
import { openSharePage } from '@/test/support/server/openSharePage';

async function shareAcceptedRide() {
  const server = createTestServer();
  const [rider, driver] = [await server.createRider(), await server.createDriver()];
  const rideId = await server.bookRide(rider, { pickupNote: 'Blue gate' });
  const ride = await server.advanceRide(rideId, driver, 'accepted');
  await server.mergeDocument('pings', 'ping', {
    rideId,
    lat: 12.98,
    lng: 77.61,
    at: server.clock.now() - 12_000,
  });
  return { server, rider, driver, ride, rideId, ...(await rider.call('createShareLink', { rideId })) };
}

it('shows the vehicle, status, ETA and position, without a phone number, surname, note or OTP', async () => {
  const { server, rider, driver, ride, rideId, url } = await shareAcceptedRide();
  await server.mergeDocument('rideOtps', rideId, { otp: '8642' });

  const { markup } = await openSharePage(server, url);

  for (const text of [
    'Ravi',
    ride.driver!.regNumber,
    ride.driver!.makeModel,
    'Reaches the pickup in',
    'Updated 12 s',
    'query=12.98,77.61',
  ]) {
    expect(markup).toContain(text);
  }
  for (const text of [
    'Kumar',
    'Rao',
    'Blue gate',
    '8642',
    rider.phone.slice(3),
    driver.phone.slice(3),
    rideId,
  ]) {
    expect(markup).not.toContain(text);
  }
});

it('escapes markup in names, vehicles and places on trip and SOS pages', async () => {
  const { server, rider, ride, rideId, url } = await shareAcceptedRide();
  const text = '"><img/src=x>$t(common){{time}}';
  const driver = { ...ride.driver!, name: text, makeModel: text, regNumber: text };
  await server.mergeDocument('rides', rideId, {
    driver,
    riderFirstName: text,
    pickupLabel: text,
    dropLabel: text,
  });
  await server.mergeDocument('users', rider.uid, { name: text });
  const { alert } = await rider.call('raiseAlert', { alertId: 'alert', rideId });

  for (const pageUrl of [url, alert.url]) {
    const { markup } = await openSharePage(server, pageUrl);
    expect(markup).not.toContain('<img');
    expect(markup).toContain('Driver: &quot;&gt;&lt;img/src=x&gt;$t(common){{time}}');
  }
});

it('returns one URL until revocation, after which that URL never works again', async () => {
  const { server, rider, rideId, url } = await shareAcceptedRide();
  expect(await rider.call('createShareLink', { rideId })).toEqual({ url });

  await rider.call('revokeShareLink', { rideId });
  await rider.call('revokeShareLink', { rideId });
  const { url: newUrl } = await rider.call('createShareLink', { rideId });

  expect((await openSharePage(server, newUrl)).status).toBe(200);
  const revokedPage = await openSharePage(server, url);
  expect(revokedPage.status).toBe(404);
  expect(await openSharePage(server, `${newUrl}/x`)).toEqual(revokedPage);
});

it('hides the position when the ride ends, and expires after the grace period', async () => {
  const { server, rider, rideId, url } = await shareAcceptedRide();
  await rider.call('cancelRide', { rideId });

  server.clock.advance(SHARE_GRACE_PERIOD_MS - 1);
  const { markup } = await openSharePage(server, url);
  expect(markup).toContain('Ride cancelled');
  expect(markup).not.toContain('77.61');
  server.clock.advance(1);
  expect((await openSharePage(server, url)).status).toBe(404);
  await expectRefusal(rider.call('createShareLink', { rideId }), 'invalid_ride_status');
});

it('refuses creation and revocation by anyone but the rider', async () => {
  const { server, driver, rideId } = await shareAcceptedRide();
  const otherRider = await server.createRider();
  for (const operation of ['createShareLink', 'revokeShareLink'] as const) {
    await expectRefusal(driver.call(operation, { rideId }), 'forbidden');
    await expectRefusal(otherRider.call(operation, { rideId }), 'not_found');
  }
});

it('uses the language of the sender unless the viewer chooses English', async () => {
  const { server, rideId, url } = await shareAcceptedRide();
  await server.mergeDocument('shareLinks', rideId, { language: 'kn' });
  expect((await openSharePage(server, url)).markup).toContain('<html lang="kn">');
  expect((await openSharePage(server, `${url}&lang=en`)).markup).toContain('<html lang="en">');
});

it('limits the number of new links', async () => {
  const { rider, rideId } = await shareAcceptedRide();
  const replaceLink = () =>
    rider.call('revokeShareLink', { rideId }).then(() => rider.call('createShareLink', { rideId }));
  for (let count = 1; count < RATE_LIMITS.shareLinksPerUser.maxCount; count += 1) await replaceLink();
  await expectRefusal(replaceLink(), 'rate_limited');
});
