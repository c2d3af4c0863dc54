import type { InferType } from 'yup';

import { moneyOperations } from '@/domain/api/moneyOperations';
import { accountOperations } from '@/domain/api/accountOperations';
import { callOperations } from '@/domain/api/callOperations';
import { operatorActionOperations, operatorReadOperations } from '@/domain/api/operatorOperations';
import { placeOperations } from '@/domain/api/placeOperations';
import { rideOperations } from '@/domain/api/rideOperations';
import { safetyOperations } from '@/domain/api/safetyOperations';
import { signInOperations } from '@/domain/api/signInOperations';
import { statusOperations } from '@/domain/api/statusOperations';
import { supportOperations } from '@/domain/api/supportOperations';

export const FUNCTIONS_REGION = 'asia-south1';

/** Operations share three callables, so that a ride needs one pool of warm instances. */
export const CALLABLE_OPERATIONS = {
  handleAuthRequest: signInOperations,
  handlePlacesRequest: placeOperations,
  handleAppRequest: {
    ...rideOperations,
    ...moneyOperations,
    ...accountOperations,
    ...callOperations,
    ...safetyOperations,
    ...statusOperations,
    ...supportOperations,
    ...operatorReadOperations,
    ...operatorActionOperations,
  },
};

export const OPERATIONS = {
  ...CALLABLE_OPERATIONS.handleAuthRequest,
  ...CALLABLE_OPERATIONS.handlePlacesRequest,
  ...CALLABLE_OPERATIONS.handleAppRequest,
};

type Operations = typeof OPERATIONS;
export type CallableName = keyof typeof CALLABLE_OPERATIONS;
export type OperationName = keyof Operations;
export type OperationAccess<Name extends OperationName> = Operations[Name]['access'];
export type OperationInput<Name extends OperationName> = InferType<Operations[Name]['inputSchema']>;
export type OperationResult<Name extends OperationName> = Exclude<Operations[Name]['result'], undefined>;

/** Every response carries the server's clock, from which the app derives its clock offset. */
export type OperationResponse<Name extends OperationName> = (OperationResult<Name> extends object
  ? OperationResult<Name>
  : unknown) & { serverTime: number };

export function getCallableName(operation: OperationName): CallableName {
  if (operation in CALLABLE_OPERATIONS.handleAuthRequest) return 'handleAuthRequest';
  return operation in CALLABLE_OPERATIONS.handlePlacesRequest ? 'handlePlacesRequest' : 'handleAppRequest';
}
