import { BILLING_PERIOD_MONTHS, type ProductId } from '@legal-rights/contracts/subscriptions';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { StoreProduct } from '../../device/billing';
import { Column, Icon, RADIUS, Row, SPACING, Text, useColors } from '../../ui';

export function formatRecurringPrice({ productId, displayPrice }: StoreProduct): string {
  return productId === 'pro_yearly' ? t`${displayPrice} на рік` : t`${displayPrice} на місяць`;
}

function getMonthlyPrice({ productId, price }: StoreProduct): number {
  return price / BILLING_PERIOD_MONTHS[productId];
}

interface Props {
  products: StoreProduct[];
  selectedId: ProductId;
  onSelect: (productId: ProductId) => void;
}

export function PlanOptions({ products, selectedId, onSelect }: Props): ReactElement {
  const colors = useColors();
  const highestMonthlyPrice = Math.max(...products.map(getMonthlyPrice));

  function renderOption(product: StoreProduct): ReactElement {
    const isSelected = product.productId === selectedId;
    const savedPercent = Math.floor(100 * (1 - getMonthlyPrice(product) / highestMonthlyPrice));
    return (
      <TouchableRipple
        key={product.productId}
        borderless
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(product.productId)}
        style={[
          styles.option,
          { backgroundColor: colors.surface, borderColor: isSelected ? colors.primary : colors.divider },
        ]}
      >
        <Row gap="md">
          <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} />
          <Column isFlexible gap="xs">
            <Text variant="heading">{formatRecurringPrice(product)}</Text>
            {savedPercent > 0 && (
              <Text
                variant="mono"
                color="primary"
                style={[styles.badge, { backgroundColor: colors.primaryContainer }]}
              >
                {t`Економія ${savedPercent}%`}
              </Text>
            )}
          </Column>
        </Row>
      </TouchableRipple>
    );
  }

  return (
    <Column gap="sm" role="radiogroup" aria-label={t`План`}>
      {[...products].sort((first, second) => first.price - second.price).map(renderOption)}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { padding: SPACING.lg - 2, borderWidth: 2, borderRadius: RADIUS },
  badge: { alignSelf: 'flex-start', paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADIUS },
});
