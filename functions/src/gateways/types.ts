export interface Clock {
  /** Returns epoch milliseconds. */
  now(): number;
}

export interface SmsMessage {
  phone: string;
  /** Names the registered DLT template that `text` matches. */
  template: string;
  text: string;
}

export interface SmsGateway {
  /** Rejects unless the gateway accepted the message. */
  sendMessage(message: SmsMessage): Promise<void>;
}

export interface CallMaskingService {
  /** Returns a proxy number that connects callerPhone to calleePhone. */
  createSession(request: {
    rideId: string;
    callerPhone: string;
    calleePhone: string;
  }): Promise<{ proxyPhone: string }>;
}

export interface PaymentResult {
  orderId: string;
  amount: number;
  outcome: 'success' | 'failure';
}

export interface PaymentGateway {
  /** `orderId` is the idempotency key, and `amount` is in paise. */
  createOrder(order: {
    orderId: string;
    amount: number;
  }): Promise<{ gatewayOrderId: string; checkoutUrl: string }>;
  /** Returns null unless the signature matches the raw body. */
  verify(callback: { rawBody: Buffer; signature: string | undefined }): PaymentResult | null;
}

/** Work to do later. Tasks arrive at least once, and can be late or lost. */
export type Task =
  | { name: 'advanceMatching'; rideId: string; runAt: number }
  | { name: 'retryAlertSms'; alertId: string }
  | { name: 'sendFallbackSms'; notificationId: string };

export interface TaskScheduler {
  /** Scheduling an `id` again has no effect. `runAt` is in epoch milliseconds. */
  scheduleTask(request: { id: string; task: Task; runAt: number }): Promise<void>;
}
