import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import type { ColorName } from './palette';
import { RADIUS, TOUCH_TARGET_SIZE, useColors } from './theme';

interface Props {
  icon: IconName;
  /** Accessible name. */
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
  /** Makes the button a toggle with this state. */
  isChecked?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  isFilled,
  isDisabled,
  isChecked,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <TouchableRipple
      borderless
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFilled && { backgroundColor: colors.primary }, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={isFilled ? 'onPrimary' : color} size={22} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
});
