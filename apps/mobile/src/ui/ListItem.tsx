import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './Text';
import { TYPOGRAPHY } from './theme';

/** A numbered step, or a bullet point when `number` is omitted. */
export function ListItem({ number, children }: { number?: number; children: ReactNode }): ReactElement {
  return (
    <Row gap="sm" align="flex-start">
      <Text variant="mono" color="primary" aria-hidden={number === undefined} style={styles.marker}>
        {number === undefined ? '—' : `${number}.`}
      </Text>
      <Column isFlexible gap="xs">
        {typeof children === 'string' ? <Text selectable>{children}</Text> : children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ marker: { minWidth: 16, lineHeight: TYPOGRAPHY.body.lineHeight } });
