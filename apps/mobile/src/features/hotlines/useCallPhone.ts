import { t } from '@lingui/core/macro';
import { useOpenUrl } from '../../runtime/hooks';

export function getPhoneUrl(printedPhone: string): string {
  return `tel:${printedPhone.replace(/\s/g, '')}`;
}

/** Returns a function that dials a number as it is printed. */
export function useCallPhone(): (phone: string) => void {
  const openUrl = useOpenUrl();
  return (phone) => openUrl(getPhoneUrl(phone), t`Не вдалося почати дзвінок. Наберіть ${phone} вручну.`);
}
