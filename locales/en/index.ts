export { booking } from '@/locales/en/booking';
export { common } from '@/locales/en/common';
export { errors } from '@/locales/en/errors';
export { notificationMessages } from '@/locales/en/notificationMessages';
export { units } from '@/locales/en/units';
