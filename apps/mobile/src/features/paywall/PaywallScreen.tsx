import { findUrgentGuide } from '@legal-rights/content/guides';
import type { ProductId } from '@legal-rights/contracts/subscriptions';
import { t } from '@lingui/core/macro';
import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/errorMessages';
import { formatDayAndMonth } from '../../i18n/formatDate';
import { useIsOnline, useStore } from '../../runtime/hooks';
import { useScreenRefresh } from '../../runtime/useRefresh';
import { Banner, Button, Column, LoadingState, Screen, Section, Text } from '../../ui';
import { QuestionDraftStore } from '../chat/QuestionDraftStore';
import { GuideSuggestions } from '../guides/GuideSuggestions';
import { ProfileStore } from '../profile/ProfileStore';
import { QuotaCounter } from '../profile/QuotaCounter';
import { BenefitsCard } from './BenefitsCard';
import type { PaywallReason } from './paywallReason';
import { PlanOptions } from './PlanOptions';
import { PurchaseFooter } from './PurchaseFooter';
import { PurchaseStore } from './PurchaseStore';
import { PurchaseTerms } from './PurchaseTerms';
import { SubscriptionDetails } from './SubscriptionDetails';
import { useReturnAfterUpgrade } from './useReturnAfterUpgrade';

type Params = {
  reason?: PaywallReason;
  /** Key in `QuestionDraftStore` of the question that could not be sent. */
  draftKey?: string;
};

export const PaywallScreen = observer(function PaywallScreen({
  route,
}: StaticScreenProps<Params | undefined>): ReactElement {
  const { profile, isPro, refresh } = useStore(ProfileStore);
  const purchases = useStore(PurchaseStore);
  const drafts = useStore(QuestionDraftStore);
  const [selectedId, setSelectedId] = useState<ProductId>('pro_monthly');
  const isOnline = useIsOnline();
  useScreenRefresh(refresh);
  useScreenRefresh(purchases.loadProducts);
  useReturnAfterUpgrade();
  useEffect(() => purchases.dismissOutcome, [purchases]);

  if (isPro) {
    return (
      <Screen>
        <Text variant="title" role="heading">{t`У вас уже є PRO`}</Text>
        <BenefitsCard />
        <SubscriptionDetails />
      </Screen>
    );
  }

  const { reason, draftKey = '' } = route.params ?? {};
  const question = drafts.getDraft(draftKey).text;
  const isUrgent = Boolean(findUrgentGuide(question));
  const freeHelp = (
    <Section title={t`Допомога без оплати`}>
      <GuideSuggestions question={question} />
    </Section>
  );
  const resetDate = profile && formatDayAndMonth(profile.quota.resetsAt);
  const products = purchases.products.get();
  const product = products?.find(({ productId }) => productId === selectedId) ?? products?.[0];
  return (
    <Screen footer={<PurchaseFooter product={product} />}>
      <Column gap="sm">
        <Text variant="title" role="heading">
          {reason ? getErrorMessage(reason).replace(/\.$/, '') : t`Відповіді щоразу, коли вони потрібні`}
        </Text>
        {reason === 'quota_exhausted' && resetDate !== null && (
          <>
            <Text color="secondaryText">{t`Ваше запитання збережено. Лічильник оновиться ${resetDate}.`}</Text>
            <QuotaCounter />
          </>
        )}
      </Column>
      {isUrgent && freeHelp}
      <Column gap="md">
        <BenefitsCard />
        {!products && isOnline && <LoadingState />}
        {products && product && (
          <PlanOptions products={products} selectedId={product.productId} onSelect={setSelectedId} />
        )}
        {!product && (products || !isOnline) && (
          <Banner
            tone="caution"
            message={t`Не вдалося отримати ціни з магазину. Перевірте інтернет.`}
            action={{ label: t`Спробувати ще раз`, onPress: purchases.loadProducts }}
          />
        )}
        <Button
          variant="text"
          label={t`Відновити покупку`}
          isLoading={purchases.activeOperation.get() === 'restoration'}
          onPress={purchases.restorePurchases}
        />
      </Column>
      {!isUrgent && freeHelp}
      <PurchaseTerms />
    </Screen>
  );
});
