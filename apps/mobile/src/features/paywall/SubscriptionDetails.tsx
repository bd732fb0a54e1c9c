import { t } from '@lingui/core/macro';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useOpenUrl, useServices, useStore } from '../../runtime/hooks';
import { useScreenRefresh } from '../../runtime/useRefresh';
import { Banner, Button, Text } from '../../ui';
import { STORE_DETAILS } from './storeDetails';
import { SubscriptionStore } from './SubscriptionStore';

/** A free user gets the link too: a subscription that is paused or on hold is resumed in the store. */
export const SubscriptionDetails = observer(function SubscriptionDetails(): ReactElement {
  const { subscription, refresh } = useStore(SubscriptionStore);
  const { billing } = useServices();
  const openUrl = useOpenUrl();
  useScreenRefresh(refresh);
  const { status, productId, store = billing.store } = subscription.get() ?? {};
  const { storeName, subscriptionsUrl } = STORE_DETAILS[store];
  return (
    <>
      {status === 'active' && (
        <Text variant="secondary">
          {productId === 'pro_yearly'
            ? t`Продовжується щороку через ${storeName}.`
            : t`Продовжується щомісяця через ${storeName}.`}
        </Text>
      )}
      {status === 'cancelled' && (
        <Text variant="secondary">{t`Підписку скасовано. PRO діє до кінця оплаченого періоду.`}</Text>
      )}
      {status === 'grace' && (
        <Banner
          tone="caution"
          message={t`Оплата не пройшла. Оновіть спосіб оплати в ${storeName}, щоб не втратити PRO.`}
        />
      )}
      <Button
        variant={status ? 'secondary' : 'text'}
        icon="open-in-new"
        label={t`Керувати підпискою`}
        onPress={() => openUrl(subscriptionsUrl)}
      />
    </>
  );
});
