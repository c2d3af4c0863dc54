export { accountValidation } from '@/locales/en/accountValidation';
export { booking } from '@/locales/en/booking';
export { codeSms } from '@/locales/en/codeSms';
export { common } from '@/locales/en/common';
export { dates } from '@/locales/en/dates';
export { errors } from '@/locales/en/errors';
export { notificationMessages } from '@/locales/en/notificationMessages';
export { units } from '@/locales/en/units';
