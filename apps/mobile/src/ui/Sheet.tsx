import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useColors } from './theme';

interface Props {
  /** Set for free-form content. Leave unset for `SheetRow` children. */
  isPadded?: boolean;
  /** Extends the rows through the padding of an enclosing card or dialog. */
  isFullBleed?: boolean;
  children: ReactNode;
}

export function Sheet({ isPadded, isFullBleed, children }: Props): ReactElement {
  return (
    <View style={[styles.sheet, isFullBleed && styles.fullBleed, { backgroundColor: useColors().surface }]}>
      <View style={isPadded ? styles.padded : styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { borderRadius: RADIUS, overflow: 'hidden' },
  fullBleed: { marginHorizontal: -SPACING.lg },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  // Every row draws a divider above itself. The offset clips the first one, whichever row is rendered first.
  rows: { marginTop: -StyleSheet.hairlineWidth },
});
