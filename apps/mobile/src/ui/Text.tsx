import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from './palette';
import { MAX_FONT_SCALE, TYPOGRAPHY, useColors } from './theme';

type Props = TextProps & { variant?: keyof typeof TYPOGRAPHY; color?: ColorName };

/** Above this size, common Ukrainian words are wider than a card on a 320-point screen. */
const MAX_FONT_SIZE = 32;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** A sum such as 17 000 that wraps after its first group reads as a different sum. */
function joinDigitGroups(text: string): string {
  return text.replace(/(\d) (?=\d{3}\b)/g, '$1\u00a0');
}

export function Text({ variant = 'body', color, style, children, ...props }: Props): ReactElement {
  const colors = useColors();
  const maxFontScale = Math.min(use(MaxFontScaleContext), MAX_FONT_SIZE / TYPOGRAPHY[variant].fontSize);
  const defaultColor = variant === 'secondary' || variant === 'mono' ? 'secondaryText' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[TYPOGRAPHY[variant], { color: colors[color ?? defaultColor] }, style]}
    >
      {typeof children === 'string' ? joinDigitGroups(children) : children}
    </NativeText>
  );
}
