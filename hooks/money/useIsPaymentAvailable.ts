import { sessionApi } from '@/store/api/sessionApi';

/** False once the server has said that no payment gateway is configured. */
export function useIsPaymentAvailable(): boolean {
  return sessionApi.useGetServiceStatusQuery().data?.isPaymentAvailable ?? true;
}
