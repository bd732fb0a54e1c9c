import { t } from '@lingui/core/macro';
import { useOpenUrl } from '../../runtime/hooks';

/** Returns a function that dials a number as it is printed. */
export function useCallPhone(): (phone: string) => void {
  const openUrl = useOpenUrl();
  return (phone) =>
    openUrl(`tel:${phone.replace(/\s/g, '')}`, t`Не вдалося почати дзвінок. Наберіть ${phone} вручну.`);
}
