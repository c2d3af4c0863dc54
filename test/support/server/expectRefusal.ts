import type { ErrorCode } from '@/domain/api/errors';

export function expectRefusal(call: Promise<unknown>, code: ErrorCode) {
  return expect(call).rejects.toMatchObject({ code });
}
