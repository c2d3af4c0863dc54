import { defineInt, defineSecret, defineString, projectID } from 'firebase-functions/params';

import { FUNCTIONS_REGION } from '@/domain/api/operations';
import type { GatewayEndpoint } from '@/functions/src/gateways/signedRequest';

interface Setting {
  name: string;
  value(): string;
}

interface GatewaySettings {
  url: Setting;
  secret: ReturnType<typeof defineSecret>;
}

// Requests carry phone numbers and codes, so plain HTTP is allowed only where it cannot leave the host.
const SECURE_URL_PATTERN = /^(https:\/\/\S+|http:\/\/127\.0\.0\.1:\d+\/\S*)$/;

export const SMS_GATEWAY: GatewaySettings = {
  url: defineString('SMS_GATEWAY_URL', { input: { text: { nonEmpty: true } } }),
  secret: defineSecret('SMS_GATEWAY_SECRET'),
};
export const PAYMENT_GATEWAY: GatewaySettings = {
  url: defineString('PAYMENT_GATEWAY_URL', { default: '' }),
  secret: defineSecret('PAYMENT_GATEWAY_SECRET'),
};
export const CALL_GATEWAY: GatewaySettings = {
  url: defineString('CALL_GATEWAY_URL', { default: '' }),
  secret: defineSecret('CALL_GATEWAY_SECRET'),
};
export const TASK_SERVICE_ACCOUNT = defineString('TASK_SERVICE_ACCOUNT', {
  input: { text: { nonEmpty: true } },
});
const SHARE_PAGE_URL = defineString('SHARE_PAGE_URL', { default: '' });
export const MIN_INSTANCES = defineInt('MIN_INSTANCES', { default: 0 });

export function readRequiredSetting(setting: Setting): string {
  const value = setting.value().trim();
  if (!value) throw new Error(`${setting.name} is not set. See docs/deployment.md.`);
  return value;
}

export function readEndpoint(gateway: GatewaySettings): GatewayEndpoint {
  const url = readRequiredSetting(gateway.url);
  if (!SECURE_URL_PATTERN.test(url)) throw new Error(`${gateway.url.name} must be an https:// URL`);
  return { url, getSecret: () => readRequiredSetting(gateway.secret) };
}

/** Returns null if the gateway's URL is empty. */
export function readOptionalEndpoint(gateway: GatewaySettings): GatewayEndpoint | null {
  return gateway.url.value().trim() ? readEndpoint(gateway) : null;
}

export function readSharePageUrl(): string {
  const url = SHARE_PAGE_URL.value().trim();
  if (!url) return `https://${FUNCTIONS_REGION}-${projectID.value()}.cloudfunctions.net/handleSharePage`;
  if (!SECURE_URL_PATTERN.test(url) || /[?#]/.test(url)) {
    throw new Error(`${SHARE_PAGE_URL.name} must be an https:// URL with no query string or fragment`);
  }
  return url;
}
