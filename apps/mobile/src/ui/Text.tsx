import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from './palette';
import { TYPOGRAPHY, useColors } from './theme';

type Props = TextProps & { variant?: keyof typeof TYPOGRAPHY; color?: ColorName };

export function Text({ variant = 'body', color, style, ...props }: Props): ReactElement {
  const colors = useColors();
  const defaultColor = variant === 'secondary' || variant === 'mono' ? 'secondaryText' : 'text';
  return (
    <NativeText {...props} style={[TYPOGRAPHY[variant], { color: colors[color ?? defaultColor] }, style]} />
  );
}
