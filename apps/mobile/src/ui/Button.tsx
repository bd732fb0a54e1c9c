import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import type { ColorName } from './palette';
import { Text } from './Text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from './theme';
import { useIsTextLarge } from './useIsTextLarge';

type Variant = 'primary' | 'secondary' | 'text' | 'danger';

const VARIANT_COLORS: Record<Variant, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryContainer', foreground: 'primary' },
  text: { foreground: 'primary' },
  danger: { background: 'danger', foreground: 'onDanger' },
};

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: Variant;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
}

/** Paper's Button truncates its label to one line, which clips Ukrainian labels at large text sizes. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      <Row gap="sm" style={styles.content}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[foreground]} />
        ) : (
          icon && !isTextLarge && <Icon name={icon} color={foreground} size={20} />
        )}
        <Text variant="strong" color={foreground} style={styles.label}>
          {label}
        </Text>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS, maxWidth: '100%' },
  content: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  disabled: { opacity: 0.45 },
});
