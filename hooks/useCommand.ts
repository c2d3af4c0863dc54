import { useCallback } from 'react';

import type { ApiError } from '@/domain/api/errors';
import type { OperationInput, OperationName } from '@/domain/api/operations';
import { showErrorToast } from '@/services/toast';
import { baseApi } from '@/store/api/baseApi';
import { getCommandOutcome, type CommandOutcome } from '@/store/api/sendCommand';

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
      const outcome = getCommandOutcome<Name>(await runCommand({ operation, input }));
      const { error } = outcome;
      if (error && handledCodes !== 'all' && !handledCodes.includes(error.code)) showErrorToast(error);
      return outcome;
    },
    [operation, runCommand],
  );
  return { run, isPending: isLoading };
}
