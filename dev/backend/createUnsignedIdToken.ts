import { DEV_PROJECT_ID } from '@/dev/ports';

/** Only the Functions emulator, or an Admin SDK that uses the Auth emulator, accepts this token. */
export function createUnsignedIdToken(uid: string, projectId = DEV_PROJECT_ID): string {
  const payload = { sub: uid, aud: projectId, iss: `https://securetoken.google.com/${projectId}` };
  const parts = [{ alg: 'none' }, payload].map((part) =>
    Buffer.from(JSON.stringify(part)).toString('base64url'),
  );
  return `${parts.join('.')}.`;
}
