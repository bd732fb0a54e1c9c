import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { TONES, type Tone } from './palette';
import { Text } from './Text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from './theme';

const CHECKED_COLORS = { background: 'primary', foreground: 'onPrimary' } as const;

interface Props {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  tone?: Tone;
  /** Makes the chip a filter with this state. */
  isChecked?: boolean;
}

export function Chip({ label, onPress, icon, tone = 'primary', isChecked }: Props): ReactElement {
  const colors = useColors();
  const { background, foreground } = isChecked ? CHECKED_COLORS : TONES[tone];
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Row gap="sm" style={[styles.chip, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} color={foreground} size={16} />}
        <Text variant="mono" color={foreground} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  chip: { minHeight: 36, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS },
  label: { flexShrink: 1 },
  pressed: { opacity: 0.7 },
});
