import { BILLING_PERIOD_MONTHS, type ProductId } from '@legal-rights/contracts/subscriptions';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { StoreProduct } from '../../device/billing';
import { Column, Sheet, SheetRow } from '../../ui';

export function formatRecurringPrice({ productId, displayPrice }: StoreProduct): string {
  return productId === 'pro_yearly' ? t`${displayPrice} на рік` : t`${displayPrice} на місяць`;
}

function getMonthlyPrice({ productId, price }: StoreProduct): number {
  return price / BILLING_PERIOD_MONTHS[productId];
}

function describePlan(product: StoreProduct, products: StoreProduct[]): string {
  if (product.productId === 'pro_monthly') return t`Щоб розібратися з однією справою`;
  const savedPercent = Math.floor(
    100 * (1 - getMonthlyPrice(product) / Math.max(...products.map(getMonthlyPrice))),
  );
  return savedPercent > 0 ? t`На ${savedPercent}% дешевше, ніж щомісяця` : t`Один платіж на весь рік`;
}

interface Props {
  products: StoreProduct[];
  selectedId: ProductId;
  onSelect: (productId: ProductId) => void;
}

export function PlanOptions({ products, selectedId, onSelect }: Props): ReactElement {
  return (
    <Column role="radiogroup" aria-label={t`План`}>
      <Sheet>
        {[...products]
          .sort((first, second) => first.price - second.price)
          .map((product) => (
            <SheetRow
              key={product.productId}
              title={formatRecurringPrice(product)}
              description={describePlan(product, products)}
              isChecked={product.productId === selectedId}
              onPress={() => onSelect(product.productId)}
            />
          ))}
      </Sheet>
    </Column>
  );
}
