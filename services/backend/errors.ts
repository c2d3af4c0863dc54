import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import type { ApiError, ErrorCode, ErrorParams } from '@/domain/api/errors';

const CODES_BY_FIREBASE_CODE: Record<string, ApiError['code']> = {
  'auth/network-request-failed': 'network',
  'functions/deadline-exceeded': 'network',
  // A callable reports a network failure as `internal`, and Firestore Lite as `unknown`.
  'functions/internal': 'network',
  unknown: 'network',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'network',
  'deadline-exceeded': 'network',
  'not-found': 'not_found',
  'permission-denied': 'forbidden',
  unauthenticated: 'unauthenticated',
  unavailable: 'network',
};

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof FunctionsError && error.details) {
    const { code, ...params } = error.details as { code: ErrorCode } & ErrorParams;
    return { code, params };
  }
  const code = error instanceof FirebaseError ? CODES_BY_FIREBASE_CODE[error.code] : undefined;
  return { code: code ?? 'unexpected', params: {} };
}
