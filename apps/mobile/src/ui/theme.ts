import type { MD3Theme } from 'react-native-paper';
import { configureFonts, useTheme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './palette';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = 6;
export const TOUCH_TARGET_SIZE = 48;
export const HEADER_HEIGHT = 60;
export const MAX_FONT_SCALE = 2;
/** Headers and footers do not scroll, so larger text in them would leave no space for the content. */
export const MAX_PINNED_FONT_SCALE = 1.3;

export const TYPOGRAPHY = {
  title: { fontFamily: 'IBMPlexSans_600SemiBold', fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: 'IBMPlexSans_600SemiBold', fontSize: 18, lineHeight: 25 },
  strong: { fontFamily: 'IBMPlexSans_600SemiBold', fontSize: 16, lineHeight: 24 },
  body: { fontFamily: 'IBMPlexSans_400Regular', fontSize: 16, lineHeight: 24 },
  secondary: { fontFamily: 'IBMPlexSans_400Regular', fontSize: 14, lineHeight: 20 },
  mono: { fontFamily: 'IBMPlexMono_500Medium', fontSize: 13, lineHeight: 18 },
} as const;

export interface AppTheme extends Pick<MD3Theme, 'dark' | 'roundness' | 'fonts' | 'colors'> {
  appColors: Colors;
}

/** Sets every colour itself, because importing one of Paper's base themes bundles all of its components. */
function createTheme(colors: Colors, { dark }: { dark: boolean }): AppTheme {
  return {
    dark,
    appColors: colors,
    roundness: RADIUS,
    fonts: configureFonts({
      config: { fontFamily: TYPOGRAPHY.body.fontFamily, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      tertiary: colors.cautionText,
      onTertiary: colors.cautionContainer,
      tertiaryContainer: colors.cautionContainer,
      onTertiaryContainer: colors.cautionText,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.primaryContainer,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: colors.divider,
      onSurfaceDisabled: colors.outline,
      inverseSurface: colors.text,
      inverseOnSurface: colors.surface,
      inversePrimary: colors.primaryContainer,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.dangerText,
      onError: colors.surface,
      errorContainer: colors.dangerContainer,
      onErrorContainer: colors.dangerText,
      backdrop: colors.backdrop,
      scrim: colors.backdrop,
      shadow: 'transparent',
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(LIGHT_COLORS, { dark: false });
export const DARK_THEME = createTheme(DARK_COLORS, { dark: true });

export function useColors(): Colors {
  return useTheme<AppTheme>().appColors;
}
