import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING, useColors } from './theme';

type ColumnProps = ViewProps & {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
};

export function Column({ gap, isFlexible, style, ...props }: ColumnProps): ReactElement {
  return <View {...props} style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]} />;
}

type RowProps = ColumnProps & {
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch';
  isWrapping?: boolean;
};

export function Row({ align = 'center', isWrapping, style, ...props }: RowProps): ReactElement {
  return (
    <Column {...props} style={[styles.row, { alignItems: align }, isWrapping && styles.wrapping, style]} />
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: useColors().divider }} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
