import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, Text, useColors } from '../../ui';

/** Marks a feature that the free plan lacks. */
export function ProBadge(): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: useColors().primary }]}>
      <Text variant="mono" color="onPrimary" allowFontScaling={false} style={styles.label}>{t`PRO`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.xs, borderRadius: RADIUS / 2 },
  label: { fontSize: 11, lineHeight: 15 },
});
