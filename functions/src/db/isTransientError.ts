import { GrpcStatus } from 'firebase-admin/firestore';

/** Firestore reports a gRPC status, and Auth a string. */
const TRANSIENT_CODES: readonly unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.CANCELLED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
  'app/network-error',
  'app/network-timeout',
  'auth/quota-exceeded',
];

/** A transaction that lost a lock conflict can get this at its next request. The SDK does not retry it. */
export function isClosedTransactionError(error: unknown): boolean {
  const { code, message } = Object(error) as { code?: unknown; message?: string };
  return code === GrpcStatus.INVALID_ARGUMENT && /transaction (is invalid|has expired)/i.test(message ?? '');
}

/** True for contention or an outage that outlasted the Admin SDK's own retries. */
export function isTransientError(error: unknown): boolean {
  return (
    isClosedTransactionError(error) || TRANSIENT_CODES.includes((Object(error) as { code?: unknown }).code)
  );
}
