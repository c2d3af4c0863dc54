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

/** True for contention or an outage that outlasted the Admin SDK's own retries. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_CODES.includes((Object(error) as { code?: unknown }).code);
}
