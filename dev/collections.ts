// Collections of the fake gateways. The security rules give no client access to them.
export const DEV_SMS_COLLECTION = 'devSmsMessages';
export const DEV_TASK_COLLECTION = 'devTasks';

export interface DevSmsMessage {
  id: string;
  phone: string;
  text: string;
  sentAt: number;
}
