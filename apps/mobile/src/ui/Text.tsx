import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from './palette';
import { TYPOGRAPHY, useColors } from './theme';

type Props = TextProps & { variant?: keyof typeof TYPOGRAPHY; color?: ColorName };

/** A sum such as 17 000 that wraps after its first group reads as a different sum. */
function joinDigitGroups(text: string): string {
  return text.replace(/(\d) (?=\d{3}\b)/g, '$1\u00a0');
}

export function Text({ variant = 'body', color, style, children, ...props }: Props): ReactElement {
  const colors = useColors();
  const defaultColor = variant === 'secondary' || variant === 'mono' ? 'secondaryText' : 'text';
  return (
    <NativeText {...props} style={[TYPOGRAPHY[variant], { color: colors[color ?? defaultColor] }, style]}>
      {typeof children === 'string' ? joinDigitGroups(children) : children}
    </NativeText>
  );
}
