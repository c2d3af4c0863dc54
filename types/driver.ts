import type { CollectionStatus } from '@/domain/money/ridePayment';

export type DriverStep = 'pickup' | 'otp' | 'drop' | 'collect' | 'cancelled';

export type CollectState = CollectionStatus | 'cash_collected';

export interface OtpEntry {
  code: string;
  status: 'incomplete' | 'checking' | 'wrong' | 'unsent' | 'verified' | 'locked';
  errorMessage: string | undefined;
  onChangeCode: (code: string) => void;
  onSubmit: (code: string) => void;
}
