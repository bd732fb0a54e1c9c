import { QUESTION_LIMITS } from '@legal-rights/contracts/quota';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useServices } from '../../runtime/hooks';
import { Section, Text } from '../../ui';
import { AgreementLinks } from '../about/AgreementLinks';
import { STORE_DETAILS } from './storeDetails';

export function PurchaseTerms(): ReactElement {
  const { storeName } = STORE_DETAILS[useServices().billing.store];
  const softCap = QUESTION_LIMITS.pro;
  return (
    <Section title={t`Умови підписки`}>
      <Text variant="secondary">
        {t`Оплату списує ${storeName} після вашого підтвердження. Підписка продовжується автоматично, якщо не скасувати її в ${storeName} щонайменше за 24 години до кінця періоду. Після скасування PRO діє до кінця оплаченого періоду. Для захисту від зловживань діє межа: ${softCap} запитань на місяць.`}
      </Text>
      <AgreementLinks />
    </Section>
  );
}
