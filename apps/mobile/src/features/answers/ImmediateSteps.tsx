import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, ListItem, RADIUS, SPACING, Text, useColors } from '../../ui';

export function ImmediateSteps({ steps }: { steps: readonly string[] }): ReactElement | null {
  const colors = useColors();
  if (steps.length === 0) return null;
  return (
    <Column gap="sm" style={[styles.steps, { backgroundColor: colors.background }]}>
      <Text variant="mono" color="primary" role="heading">{t`ЩО РОБИТИ ЗАРАЗ`}</Text>
      {steps.map((step, index) => (
        <ListItem key={step} number={index + 1}>
          {step}
        </ListItem>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ steps: { padding: SPACING.md, borderRadius: RADIUS } });
