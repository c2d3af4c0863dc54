import { pickVehicle } from '@/domain/account/vehicle';
import { DEFAULT_FARE_RULES } from '@/domain/money/fares';
import { SAMPLE_AUTO_RULE } from '@/test/support/money/fareRules';
import { listAuditActions, REASON } from '@/test/support/operator';
import { createTestServer, DROP, getPointNearPickup, PICKUP } from '@/test/support/server';
import { expectRefusal } from '@/test/support/server/expectRefusal';

async function createScenario() {
  const server = createTestServer();
  return { server, operator: await server.createOperator(), rider: await server.createRider() };
}

describe('setDriverStatus', () => {
  it('approves a pending driver once', async () => {
    const { server, operator } = await createScenario();
    const driver = await server.createDriver({ status: 'pending' });
    expect((await operator.call('listDrivers', { status: 'pending' })).items).toMatchObject([
      { id: driver.uid, makeModel: 'Bajaj RE', user: { name: 'Ravi Kumar', phone: driver.phone } },
    ]);

    await operator.call('setDriverStatus', { driverId: driver.uid, status: 'approved' });
    await operator.call('setDriverStatus', { driverId: driver.uid, status: 'approved', reason: null });

    await driver.call('setDriverOnline', { online: true });
    expect((await operator.call('listDrivers', { status: 'pending' })).items).toEqual([]);
    expect(await server.listDocuments('notifications')).toMatchObject([{ messageKey: 'driverApproved' }]);
    expect((await operator.call('listAuditEntries', {})).items).toMatchObject([
      { action: 'driverApproved', operator: { name: 'Farah Khan' }, user: { name: 'Ravi Kumar' } },
    ]);
  });

  it('refuses to approve a vehicle that changed after the review, or a rider', async () => {
    const { server, operator, rider } = await createScenario();
    const { uid: driverId, call } = await server.createDriver({ status: 'pending' });
    const reviewedVehicle = pickVehicle(await operator.call('getDriverRecord', { driverId }));
    await call('updateVehicle', { vehicle: { ...reviewedVehicle, regNumber: 'KA05ZZ9' } });

    await expectRefusal(
      operator.call('setDriverStatus', { driverId, status: 'approved', reviewedVehicle }),
      'vehicle_changed',
    );
    await expectRefusal(
      operator.call('setDriverStatus', { driverId: rider.uid, status: 'approved' }),
      'not_found',
    );
    expect(await listAuditActions(server)).toEqual([]);
  });

  it('lets a suspended driver finish the current ride and take no other', async () => {
    const { server, operator, rider } = await createScenario();
    const driver = await server.createDriver();
    const { id: rideId } = await server.advanceRide(await server.bookRide(rider), driver, 'accepted');

    await operator.call('setDriverStatus', { driverId: driver.uid, status: 'suspended', reason: REASON });

    await server.advanceRide(rideId, driver, 'completed');
    await driver.call('confirmCashPayment', { rideId });
    await expectRefusal(driver.call('setDriverOnline', { online: true }), 'driver_not_approved');
    expect((await server.getDocument('rides', await server.bookRide(rider))).offeredDriverIds).toEqual([]);
    expect(await server.getDocument('driverProfiles', driver.uid)).toMatchObject({
      online: false,
      statusReason: REASON,
    });
  });

  it("passes a suspended driver's pending offer to the next driver", async () => {
    const { server, operator, rider } = await createScenario();
    const nearDriver = await server.createDriver({ position: getPointNearPickup(200) });
    const farDriver = await server.createDriver();
    const rideId = await server.bookRide(rider);

    await operator.call('setDriverStatus', { driverId: nearDriver.uid, status: 'suspended' });

    expect(await server.getPendingOffer(farDriver)).toMatchObject({ rideId });
  });
});

it('finds a driver of any status by phone or registration, however typed', async () => {
  const { server, operator, rider } = await createScenario();
  const driver = await server.createDriver();
  const findIds = async (search: string) =>
    (await operator.call('listDrivers', { status: 'pending', search })).items.map(({ id }) => id);

  for (const search of [driver.phone, '098450 00003', 'ka-01-ab-0003', 'KA 1 AB 3']) {
    expect([search, await findIds(search)]).toEqual([search, [driver.uid]]);
  }
  for (const search of [rider.phone, '98450', 'KA01AB9', 'a/b', '..', '__x__'])
    expect(await findIds(search)).toEqual([]);
});

describe('setFareRule', () => {
  it('stores the first rule of an empty project once, even when it equals the default', async () => {
    const { server, operator } = await createScenario();
    await operator.call('setFareRule', DEFAULT_FARE_RULES.auto);
    await operator.call('setFareRule', DEFAULT_FARE_RULES.auto);

    expect((await operator.call('getFareRules', {})).rules).toEqual([
      { rule: DEFAULT_FARE_RULES.bike, isDefault: true },
      { rule: DEFAULT_FARE_RULES.auto, isDefault: false },
      { rule: DEFAULT_FARE_RULES.cab, isDefault: true },
    ]);
    expect(await listAuditActions(server)).toEqual(['fareRuleChanged']);
  });

  it('changes the next quote and not a booked ride', async () => {
    const { server, operator, rider } = await createScenario();
    const rideId = await server.bookRide(rider);

    await operator.call('setFareRule', SAMPLE_AUTO_RULE);

    const { options } = await rider.call('estimateFares', { pickup: PICKUP, drop: DROP });
    expect(options).toContainEqual(expect.objectContaining({ vehicleType: 'auto', fare: 10_500 }));
    expect(await server.getDocument('rides', rideId)).toMatchObject({
      estFare: 9000,
      fareRule: DEFAULT_FARE_RULES.auto,
    });
  });

  it('refuses amounts outside the bounds', async () => {
    const { operator } = await createScenario();
    for (const changes of [
      { perKm: 18 },
      { perKm: 18_000 },
      { baseFare: -100 },
      { minFare: 3600.5 },
      { cancelFee: 10_100 },
    ]) {
      await expectRefusal(operator.call('setFareRule', { ...SAMPLE_AUTO_RULE, ...changes }), 'invalid_input');
    }
  });
});
