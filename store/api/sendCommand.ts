import type { ApiError } from '@/domain/api/errors';
import type { OperationInput, OperationName } from '@/domain/api/operations';
import { baseApi, getApiError } from '@/store/api/baseApi';
import type { AppThunk } from '@/store/types';

/** Runs a command outside React. Resolves to its error, or to null on success. */
export function sendCommand<Name extends OperationName>(
  operation: Name,
  input: OperationInput<Name>,
): AppThunk<Promise<ApiError | null>> {
  return async (dispatch) => {
    const { error } = await dispatch(
      baseApi.endpoints.runCommand.initiate({ operation, input }, { track: false }),
    );
    return error ? getApiError(error) : null;
  };
}
