import { postSignedJson, type GatewayEndpoint } from '@/functions/src/gateways/signedRequest';
import type { SmsGateway } from '@/functions/src/gateways/types';

export function createHttpSmsGateway(endpoint: GatewayEndpoint): SmsGateway {
  return {
    async sendMessage(message) {
      await postSignedJson(endpoint, message);
    },
  };
}
