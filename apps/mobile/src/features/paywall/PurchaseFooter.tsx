import { t } from '@lingui/core/macro';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { StoreProduct } from '../../device/billing';
import { useIsOnline, useStore } from '../../runtime/hooks';
import { Button, Text } from '../../ui';
import { ProfileStore } from '../profile/ProfileStore';
import { formatRecurringPrice } from './PlanOptions';
import { PurchaseOutcomeBanner } from './PurchaseOutcomeBanner';
import { PurchaseStore } from './PurchaseStore';

export const PurchaseFooter = observer(function PurchaseFooter({
  product,
}: {
  product: StoreProduct | undefined;
}): ReactElement {
  const purchases = useStore(PurchaseStore);
  const { profile } = useStore(ProfileStore);
  const isOnline = useIsOnline();
  const operation = purchases.activeOperation.get();
  const outcome = purchases.outcome.get();
  const price = product && formatRecurringPrice(product);
  const isAwaitingConfirmation = outcome === 'unconfirmed' || outcome === 'pending';
  return (
    <>
      <PurchaseOutcomeBanner outcome={outcome} />
      {isAwaitingConfirmation ? (
        <Button icon="refresh" label={t`Перевірити оплату`} onPress={purchases.restorePurchases} />
      ) : (
        <Button
          label={t`Оформити PRO`}
          isLoading={operation === 'purchase'}
          isDisabled={!product || !profile || !isOnline || operation === 'restoration'}
          onPress={() => product && profile && purchases.buyProduct(product.productId, profile.id)}
        />
      )}
      {price !== undefined && !isAwaitingConfirmation && (
        <Text
          variant="secondary"
          style={{ textAlign: 'center' }}
        >{t`${price} з автопродовженням. Скасувати можна будь-коли.`}</Text>
      )}
    </>
  );
});
