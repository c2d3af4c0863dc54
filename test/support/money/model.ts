import type { VehicleType } from '@/domain/account/vehicle';
import { sumAmounts } from '@/domain/money/rupees';
import type { PaymentMethod } from '@/domain/money/types';
import { getBalance, getOwedAmount, listMoneyViolations } from '@/test/support/money';
import type { TestServer, TestUser } from '@/test/support/server';

// The expected state, computed from docs/payments.md without the server's code.

export interface ModelRider {
  user: TestUser;
  balance: number;
  feesDue: ModelFee[];
}

export interface ModelDriver {
  user: TestUser;
  vehicleType: VehicleType;
  owedAmount: number;
}

export interface ModelFee {
  rideId: string;
  amount: number;
  /** Null if the operator keeps the fee. */
  recipient: ModelDriver | null;
}

export interface ModelRide {
  rideId: string;
  rider: ModelRider;
  driver: ModelDriver;
  fare: number;
  fees: ModelFee[];
  bookedMethod: PaymentMethod;
  method: PaymentMethod;
  isPaid: boolean;
  isDisputed: boolean;
  refundedAmount: number;
  cashChosenAt: number;
}

export interface ModelOrder {
  orderId: string;
  amount: number;
  rider: ModelRider;
  ride: ModelRide | null;
  status: 'pending' | 'failed' | 'success';
  expiresAt: number;
}

export interface MoneyModel {
  riders: ModelRider[];
  drivers: ModelDriver[];
  rides: ModelRide[];
  orders: ModelOrder[];
  operator: TestUser;
  /** The fees that the operator keeps, less refunds. */
  operatorAmount: number;
  payoutAmount: number;
}

/** Each driver has another vehicle type, so that a booking selects its driver. */
export async function createMoneyModel(server: TestServer): Promise<MoneyModel> {
  const model: MoneyModel = {
    riders: [],
    drivers: [],
    rides: [],
    orders: [],
    operator: await server.createOperator(),
    operatorAmount: 0,
    payoutAmount: 0,
  };
  for (const vehicleType of ['bike', 'auto'] as const) {
    model.riders.push({ user: await server.createRider(), balance: 0, feesDue: [] });
    model.drivers.push({
      user: await server.createDriver({ vehicleType, online: false }),
      vehicleType,
      owedAmount: 0,
    });
  }
  return model;
}

export function getAmountDue({ fare, fees }: ModelRide) {
  return fare + sumAmounts(fees);
}

export function settleModelRide(model: MoneyModel, ride: ModelRide, method: PaymentMethod) {
  Object.assign(ride, { method, isPaid: true, isDisputed: false });
  if (method === 'wallet') ride.rider.balance -= getAmountDue(ride);
  ride.driver.owedAmount += method === 'cash' ? -sumAmounts(ride.fees) : ride.fare;
  for (const { amount, recipient } of ride.fees) {
    if (recipient) recipient.owedAmount += amount;
    else model.operatorAmount += amount;
  }
}

export async function expectServerToMatchModel(
  server: TestServer,
  { riders, drivers, rides, orders, operatorAmount, payoutAmount }: MoneyModel,
) {
  const [balances, owedAmounts, storedRides, violations] = await Promise.all([
    Promise.all(riders.map(({ user }) => getBalance(server, user))),
    Promise.all(drivers.map(({ user }) => getOwedAmount(server, user))),
    Promise.all(rides.map(({ rideId }) => server.getDocument('rides', rideId))),
    listMoneyViolations(server),
  ]);
  expect(violations).toEqual([]);
  expect(balances).toEqual(riders.map(({ balance }) => balance));
  expect(owedAmounts).toEqual(drivers.map(({ owedAmount }) => owedAmount));
  expect(
    storedRides.map((ride) => [ride.paymentStatus === 'paid', ride.paymentMethod, ride.amountDue]),
  ).toEqual(rides.map((ride) => [ride.isPaid, ride.method, getAmountDue(ride)]));
  expect(
    [...balances, ...owedAmounts, payoutAmount].reduce((total, amount) => total + amount, operatorAmount),
  ).toBe(sumAmounts(orders.filter(({ status }) => status === 'success')));
}
