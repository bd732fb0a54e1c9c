import type { SmsComposer } from '@legal-rights/mobile/src/device/smsComposer';
import { showSystemDialog } from './showSystemDialog';

/** Sends nothing. It has a button for each result that a phone's composer can have. */
export const browserSmsComposer: SmsComposer = {
  async composeMessage(phones, text) {
    const choice = await showSystemDialog('SMS', `Імітація SMS. Кому: ${phones.join(', ')}\n\n${text}`, {
      sent: 'Надіслати',
      unknown: 'Повернутися, як на Android',
      failed: 'Немає SIM-картки',
      cancelled: 'Скасувати',
    });
    if (choice === 'failed') throw new Error('SMS is unavailable on this device');
    return choice ?? 'cancelled';
  },
};
