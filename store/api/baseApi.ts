import type { SerializedError } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { ApiError } from '@/domain/api/errors';
import type { OperationInput, OperationName } from '@/domain/api/operations';
import type { AppServices } from '@/services/appServices';
import type { BackendClient } from '@/services/backend/client';
import { convertToApiError } from '@/services/backend/errors';
import { clockOffsetMeasured } from '@/store/slices/deviceSlice';

export interface OperationRequest<Name extends OperationName = OperationName> {
  operation: Name;
  input: OperationInput<Name>;
}

/** An endpoint's `query` returns an operation to call, or a function that reads or writes Firestore. */
type BackendRequest = OperationRequest | ((backend: BackendClient) => Promise<unknown>);

const sendRequest: BaseQueryFn<BackendRequest, unknown, ApiError> = async (request, { dispatch, extra }) => {
  const { backend } = extra as AppServices;
  try {
    if (typeof request === 'function') return { data: (await request(backend)) ?? null };
    const sentAt = Date.now();
    const { serverTime, ...data } = await backend.callOperation(request.operation, request.input);
    dispatch(clockOffsetMeasured({ serverTime, sentAt, receivedAt: Date.now() }));
    return { data };
  } catch (error) {
    return { error: convertToApiError(error) };
  }
};

/** The one API. Each domain injects its queries and listeners; every command goes through `runCommand`. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: ['Command', 'Pages'],
  endpoints: (build) => ({
    runCommand: build.mutation<unknown, OperationRequest>({
      query: (request) => request,
      invalidatesTags: (_result, _error, { operation }) => [{ type: 'Command', id: operation }],
    }),
  }),
});

/** Returns the `providesTags` of a query that must be fetched again after any of these commands. */
export function createCommandTags(...operations: OperationName[]): { type: 'Command'; id: string }[] {
  return operations.map((id) => ({ type: 'Command', id }));
}

/** Narrows the error of an RTK Query result, which is a SerializedError if the endpoint itself threw. */
export function getApiError(error: ApiError | SerializedError): ApiError {
  return 'params' in error ? error : { code: 'unexpected', params: {} };
}

/** Returns `error` if it is `rate_limited`, whose text says when to try again. */
export function getRateLimitError(error: ApiError | SerializedError | undefined): ApiError | undefined {
  return error?.code === 'rate_limited' ? getApiError(error) : undefined;
}
