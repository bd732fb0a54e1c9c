import { t } from '@lingui/core/macro';
import type { IconName, Tone } from '../../ui';
import type { SosResult } from './SosEventStore';

interface ResultDescription {
  title: string;
  advice: string;
  tone: Tone;
  icon: IconName;
}

/** No platform reports delivery, so no description claims it. */
export function describeResult(result: SosResult): ResultDescription {
  const descriptions: Record<SosResult, ResultDescription> = {
    sent: {
      title: t`SMS передано на надсилання`,
      advice: t`Ми не знаємо, чи воно дійшло. Якщо можете, подзвоніть.`,
      tone: 'primary',
      icon: 'message-arrow-right-outline',
    },
    unknown: {
      title: t`SMS відкрито`,
      advice: t`Телефон не повідомляє, чи його надіслано. Перевірте або подзвоніть.`,
      tone: 'primary',
      icon: 'message-question-outline',
    },
    cancelled: {
      title: t`SMS не надіслано`,
      advice: t`Його закрили до надсилання. Відкрийте ще раз або подзвоніть.`,
      tone: 'caution',
      icon: 'message-off-outline',
    },
    failed: {
      title: t`Не вдалося надіслати SMS`,
      advice: t`Надішліть повідомлення месенджером або подзвоніть.`,
      tone: 'danger',
      icon: 'message-alert-outline',
    },
  };
  return descriptions[result];
}
