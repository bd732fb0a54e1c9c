import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './palette';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = 6;
export const TOUCH_TARGET_SIZE = 48;

export const TYPOGRAPHY = {
  title: { fontFamily: 'IBMPlexSans_600SemiBold', fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: 'IBMPlexSans_600SemiBold', fontSize: 18, lineHeight: 25 },
  strong: { fontFamily: 'IBMPlexSans_600SemiBold', fontSize: 16, lineHeight: 24 },
  body: { fontFamily: 'IBMPlexSans_400Regular', fontSize: 16, lineHeight: 24 },
  secondary: { fontFamily: 'IBMPlexSans_400Regular', fontSize: 14, lineHeight: 20 },
  mono: { fontFamily: 'IBMPlexMono_500Medium', fontSize: 13, lineHeight: 18 },
} as const;

export interface AppTheme extends MD3Theme {
  appColors: Colors;
}

function createTheme(baseTheme: MD3Theme, colors: Colors): AppTheme {
  return {
    ...baseTheme,
    appColors: colors,
    roundness: RADIUS,
    fonts: configureFonts({
      config: { fontFamily: TYPOGRAPHY.body.fontFamily, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.primaryContainer,
      onSurfaceVariant: colors.secondaryText,
      inverseSurface: colors.text,
      inverseOnSurface: colors.surface,
      inversePrimary: colors.primaryContainer,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.dangerText,
      backdrop: colors.backdrop,
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);

export function useColors(): Colors {
  return useTheme<AppTheme>().appColors;
}
