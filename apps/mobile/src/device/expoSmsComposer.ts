import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import type { SmsComposer } from './smsComposer';

export const expoSmsComposer: SmsComposer = {
  async composeMessage(phones, text) {
    if (!(await isAvailableAsync())) throw new Error('SMS is unavailable on this device');
    return (await sendSMSAsync(phones, text)).result;
  },
};
