import { pickVehicle } from '@/domain/account/vehicle';
import { createTestServer, type TestServer, type TestUser } from '@/test/support/server';
import { expectRefusal } from '@/test/support/server/expectRefusal';

const VEHICLE = {
  vehicleType: 'auto',
  regNumber: 'KA 01 EK 171',
  makeModel: ' Bajaj  RE ',
  licenceNo: 'ka-01/2015/0012345',
} as const;
let server: TestServer;

beforeEach(() => {
  server = createTestServer();
});

const getProfile = ({ uid }: TestUser) => server.getDocument('driverProfiles', uid);

async function registerDriver(regNumber: string) {
  const user = await server.createUser();
  await user.call('createProfile', { name: 'Ravi', role: 'driver', vehicle: { ...VEHICLE, regNumber } });
  return user;
}

describe('createProfile', () => {
  it('creates the user, an empty wallet and a pending driver profile in canonical form', async () => {
    const driver = await registerDriver(VEHICLE.regNumber);
    expect(await server.getDocument('users', driver.uid)).toMatchObject({
      phone: driver.phone,
      email: null,
      role: 'driver',
      isOperator: false,
    });
    expect((await server.getDocument('wallets', driver.uid)).balance).toBe(0);
    expect(await getProfile(driver)).toMatchObject({
      regNumber: 'KA01EK171',
      makeModel: 'Bajaj RE',
      licenceNo: 'KA0120150012345',
      status: 'pending',
      online: false,
    });
  });

  it('changes neither the role nor the wallet when repeated', async () => {
    const rider = await server.createRider({ balance: 500 });
    await rider.call('createProfile', { name: 'Ravi', role: 'driver', vehicle: VEHICLE });
    expect((await server.getDocument('users', rider.uid)).role).toBe('rider');
    expect((await server.getDocument('wallets', rider.uid)).balance).toBe(500);
    expect(await server.listDocuments('driverProfiles')).toEqual([]);
  });

  it('gives a registration to one of two concurrent accounts, however it is typed', async () => {
    const outcomes = await Promise.allSettled(['KA 01 EK 171', 'ka-1-ek-0171'].map(registerDriver));
    expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'registration_taken' } },
    ]);
    expect(await server.listDocuments('users')).toHaveLength(1);
  });
});

describe('updateVehicle', () => {
  it('returns the driver to pending, offline, and frees the old registration', async () => {
    const driver = await server.createDriver();
    const { regNumber } = await getProfile(driver);
    await driver.call('updateVehicle', { vehicle: VEHICLE });
    expect(await getProfile(driver)).toMatchObject({
      regNumber: 'KA01EK171',
      status: 'pending',
      online: false,
    });
    await registerDriver(regNumber);
    await expectRefusal(
      driver.call('updateVehicle', { vehicle: { ...VEHICLE, regNumber } }),
      'registration_taken',
    );
  });

  it('keeps the approval when nothing changes, and the registration when the licence does', async () => {
    const driver = await server.createDriver();
    const vehicle = pickVehicle(await getProfile(driver));
    await driver.call('updateVehicle', {
      vehicle: { ...vehicle, regNumber: vehicle.regNumber.toLowerCase() },
    });
    expect(await getProfile(driver)).toMatchObject({ status: 'approved', online: true });
    await driver.call('updateVehicle', { vehicle: { ...vehicle, licenceNo: VEHICLE.licenceNo } });
    expect((await getProfile(driver)).status).toBe('pending');
    await expectRefusal(registerDriver(vehicle.regNumber), 'registration_taken');
  });

  it('does not lift a suspension', async () => {
    const driver = await server.createDriver({ status: 'suspended' });
    await driver.call('updateVehicle', { vehicle: VEHICLE });
    expect((await getProfile(driver)).status).toBe('suspended');
  });

  it('refuses a rider, and a driver who holds an offer or a ride', async () => {
    const [rider, driver] = [await server.createRider(), await server.createDriver()];
    await expectRefusal(rider.call('updateVehicle', { vehicle: VEHICLE }), 'forbidden');
    const rideId = await server.bookRide(rider);
    await expectRefusal(driver.call('updateVehicle', { vehicle: VEHICLE }), 'vehicle_in_use');
    await server.advanceRide(rideId, driver, 'accepted');
    await expectRefusal(driver.call('updateVehicle', { vehicle: VEHICLE }), 'vehicle_in_use');
  });
});

describe('setDriverPhoto', () => {
  it('keeps one photo for a driver, and removes it on null', async () => {
    const driver = await server.createDriver();
    for (const jpegBase64 of ['/9j/AAAA', '/9j/BBBB']) await driver.call('setDriverPhoto', { jpegBase64 });
    const { photoId } = await getProfile(driver);
    expect(await server.listDocuments('driverPhotos')).toMatchObject([
      { id: photoId, jpegBase64: '/9j/BBBB' },
    ]);
    await driver.call('setDriverPhoto', { jpegBase64: null });
    expect(await server.listDocuments('driverPhotos')).toEqual([]);
    expect((await getProfile(driver)).photoId).toBeNull();
  });

  it('refuses another format and an oversized JPEG', async () => {
    const driver = await server.createDriver();
    for (const jpegBase64 of ['', btoa('<svg/>'), `/9j/${'A'.repeat(200_000)}`]) {
      await expectRefusal(driver.call('setDriverPhoto', { jpegBase64 }), 'invalid_input');
    }
  });
});
