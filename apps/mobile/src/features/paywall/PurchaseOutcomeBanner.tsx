import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errorMessages';
import { Banner, Column } from '../../ui';
import type { PurchaseOutcome } from './PurchaseStore';

export function PurchaseOutcomeBanner({
  outcome,
}: {
  outcome: PurchaseOutcome | undefined;
}): ReactElement | null {
  if (!outcome || outcome === 'activated' || outcome === 'cancelled') return null;
  const messages = {
    pending: getErrorMessage('purchase_pending'),
    in_use: getErrorMessage('receipt_in_use'),
    invalid: getErrorMessage('receipt_invalid'),
    unconfirmed: t`Ми ще не підтвердили вашу покупку. Платити вдруге не треба: PRO ввімкнеться після перевірки.`,
    not_found: t`Активної підписки не знайдено. Перевірте, чи ви ввійшли в магазин із тим обліковим записом, з якого платили.`,
    store_failed: t`Магазин не завершив операцію. Перевірте інтернет і спосіб оплати та спробуйте ще раз.`,
  };
  return (
    <Column role="alert" aria-live="polite">
      <Banner tone="caution" message={messages[outcome]} />
    </Column>
  );
}
