import type { SerializedError } from '@reduxjs/toolkit';

import type { ApiError } from '@/domain/api/errors';
import type { OperationInput, OperationName, OperationResult } from '@/domain/api/operations';
import { baseApi, getApiError } from '@/store/api/baseApi';
import type { AppThunk } from '@/store/types';

export type CommandOutcome<Name extends OperationName> =
  { result: OperationResult<Name>; error?: undefined } | { result?: undefined; error: ApiError };

export function getCommandOutcome<Name extends OperationName>(response: {
  data?: unknown;
  error?: ApiError | SerializedError;
}): CommandOutcome<Name> {
  return response.error
    ? { error: getApiError(response.error) }
    : { result: response.data as OperationResult<Name> };
}

/** Runs a command outside React. Never rejects. */
export function sendCommand<Name extends OperationName>(
  operation: Name,
  input: OperationInput<Name>,
): AppThunk<Promise<CommandOutcome<Name>>> {
  return async (dispatch) =>
    getCommandOutcome<Name>(
      await dispatch(baseApi.endpoints.runCommand.initiate({ operation, input }, { track: false })),
    );
}
