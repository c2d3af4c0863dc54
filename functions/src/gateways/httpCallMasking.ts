import { postSignedJson, type GatewayEndpoint } from '@/functions/src/gateways/signedRequest';
import type { CallMaskingService } from '@/functions/src/gateways/types';

const E164_PATTERN = /^\+[1-9]\d{7,14}$/;

export function createHttpCallMasking(endpoint: GatewayEndpoint): CallMaskingService {
  return {
    async createSession(request) {
      const response = await postSignedJson(endpoint, request);
      const { proxyPhone } = Object(await response.json()) as { proxyPhone?: unknown };
      if (typeof proxyPhone !== 'string' || !E164_PATTERN.test(proxyPhone)) {
        throw new Error('proxyPhone in the call masking response is not an E.164 number');
      }
      if (proxyPhone === request.calleePhone) throw new Error('proxyPhone must differ from calleePhone');
      return { proxyPhone };
    },
  };
}
