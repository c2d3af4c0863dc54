import type { VehicleType } from '@/domain/account/vehicle';
import type { OperationInput, OperationName, OperationResult } from '@/domain/api/operations';
import type { DriverStatus } from '@/domain/driver/driverProfile';
import type { Point } from '@/domain/geo/point';
import type { ServerContext } from '@/functions/src/context';
import { executeOperation } from '@/functions/src/entrypoints/executeOperation';

import type { DocumentAccess } from './documents';
import { getPointNearPickup } from './places';

export interface TestUser {
  uid: string;
  phone: string;
  /** Runs the real handler in this process. A refusal rejects with an OperationError. */
  call<Name extends OperationName>(
    operation: Name,
    input: OperationInput<Name>,
  ): Promise<OperationResult<Name>>;
}

interface DriverOptions {
  name?: string;
  vehicleType?: VehicleType;
  status?: DriverStatus;
  /** Defaults to true for an approved driver. */
  online?: boolean;
  position?: Point;
}

const MAKE_MODELS = { bike: 'Honda Activa', auto: 'Bajaj RE', cab: 'Maruti Dzire' };

export function createAccountFixtures(context: ServerContext, { mergeDocument }: DocumentAccess) {
  let userCount = 0;

  /** Creates a user who has signed in and has no profile yet. */
  async function createUser(): Promise<TestUser> {
    userCount += 1;
    const phone = `+91${9_845_000_000 + userCount}`;
    const { uid } = await context.auth.createUser({ phoneNumber: phone });
    return { uid, phone, call: (operation, input) => executeOperation(context, uid, operation, input) };
  }

  /** `balance` is written to the wallet without a wallet transaction. */
  async function createRider({ name = 'Asha Rao', balance = 0 } = {}) {
    const rider = await createUser();
    await rider.call('createProfile', { name, role: 'rider' });
    if (balance > 0) await mergeDocument('wallets', rider.uid, { balance });
    return rider;
  }

  /** By default an approved auto driver, online 1 km north of PICKUP. */
  async function createDriver({
    name = 'Ravi Kumar',
    vehicleType = 'auto',
    status = 'approved',
    online = status === 'approved',
    position: { lat, lng } = getPointNearPickup(1000),
  }: DriverOptions = {}) {
    const driver = await createUser();
    const serial = driver.phone.slice(-4);
    const vehicle = {
      vehicleType,
      regNumber: `KA01AB${serial}`,
      makeModel: MAKE_MODELS[vehicleType],
      licenceNo: `KA012020000${serial}`,
    };
    await driver.call('createProfile', { name, role: 'driver', vehicle });
    await mergeDocument('driverProfiles', driver.uid, { status });
    if (online) await driver.call('setDriverOnline', { online, position: { lat, lng } });
    return driver;
  }

  async function createOperator({ name = 'Farah Khan' } = {}) {
    const operator = await createRider({ name });
    await mergeDocument('users', operator.uid, { isOperator: true });
    return operator;
  }

  const callSignedOut: TestUser['call'] = (operation, input) =>
    executeOperation(context, null, operation, input);

  return { createUser, createRider, createDriver, createOperator, callSignedOut };
}
