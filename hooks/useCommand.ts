import { useCallback } from 'react';

import type { ApiError } from '@/domain/api/errors';
import type { OperationInput, OperationName, OperationResult } from '@/domain/api/operations';
import { showErrorToast } from '@/services/toast';
import { baseApi, getApiError } from '@/store/api/baseApi';

export type CommandOutcome<Name extends OperationName> =
  { result: OperationResult<Name>; error?: undefined } | { result?: undefined; error: ApiError };

interface CommandOptions {
  /** Failures that the caller shows itself. Any other gets a toast. */
  handledCodes?: readonly ApiError['code'][] | 'all';
}

interface Command<Name extends OperationName> {
  /** Never rejects. */
  run: (input: OperationInput<Name>, options?: CommandOptions) => Promise<CommandOutcome<Name>>;
  isPending: boolean;
}

export function useCommand<Name extends OperationName>(operation: Name): Command<Name> {
  const [runCommand, { isLoading }] = baseApi.useRunCommandMutation();
  const run = useCallback<Command<Name>['run']>(
    async (input, { handledCodes = [] } = {}) => {
      const response = await runCommand({ operation, input });
      if (!response.error) return { result: response.data as OperationResult<Name> };
      const error = getApiError(response.error);
      if (handledCodes !== 'all' && !handledCodes.includes(error.code)) showErrorToast(error);
      return { error };
    },
    [operation, runCommand],
  );
  return { run, isPending: isLoading };
}
