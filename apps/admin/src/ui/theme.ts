import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@legal-rights/content/brand';
import type { RaThemeOptions } from 'react-admin';

const RADIUS = 6;
const FIELD_PROPS = { variant: 'outlined', margin: 'dense', size: 'small', fullWidth: true } as const;

/** `light` of each palette colour holds its container colour. */
function createTheme(mode: 'light' | 'dark', colors: Colors): RaThemeOptions {
  const primary = { main: colors.primary, light: colors.primaryContainer, contrastText: colors.onPrimary };
  return {
    palette: {
      mode,
      primary,
      secondary: primary,
      warning: { main: colors.cautionText, light: colors.cautionContainer },
      error: { main: colors.dangerText, light: colors.dangerContainer },
      background: { default: colors.background, paper: colors.surface },
      text: { primary: colors.text, secondary: colors.secondaryText },
      divider: colors.divider,
    },
    shape: { borderRadius: RADIUS },
    sidebar: { width: 220, closedWidth: 50 },
    typography: {
      fontFamily: '"IBM Plex Sans", sans-serif',
      fontWeightMedium: 600,
      fontWeightBold: 600,
      h5: { fontWeight: 600 },
      button: { textTransform: 'none' },
      overline: {
        fontFamily: '"IBM Plex Mono", monospace',
        fontSize: 13,
        fontWeight: 500,
        lineHeight: 1.4,
        textTransform: 'none',
      },
    },
    components: {
      MuiTextField: { defaultProps: FIELD_PROPS },
      MuiFormControl: { defaultProps: FIELD_PROPS },
      MuiButton: { defaultProps: { disableElevation: true } },
      MuiPaper: { styleOverrides: { root: { boxShadow: 'none', backgroundImage: 'none' } } },
      MuiPopover: { styleOverrides: { paper: { border: `1px solid ${colors.divider}` } } },
      MuiAppBar: {
        styleOverrides: { root: { backgroundColor: LIGHT_COLORS.primary, color: LIGHT_COLORS.onPrimary } },
      },
      MuiAlert: {
        styleOverrides: { root: { backgroundColor: colors.dangerContainer, color: colors.dangerText } },
      },
      MuiTableCell: {
        styleOverrides: { root: { borderColor: colors.divider }, sizeSmall: { padding: '10px 16px' } },
      },
      RaLayout: {
        styleOverrides: {
          root: { minWidth: 0, '& .RaLayout-content': { minWidth: 0, padding: '8px 24px 24px 16px' } },
        },
      },
      RaList: {
        styleOverrides: {
          root: {
            '& .RaList-main': { minWidth: 0 },
            '& .RaList-content': { minWidth: 0, overflowX: 'auto', marginTop: 8 },
          },
        },
      },
      RaMenuItemLink: {
        styleOverrides: {
          root: {
            paddingBlock: 12,
            borderRadius: `0 ${RADIUS}px ${RADIUS}px 0`,
            '&.RaMenuItemLink-active': {
              backgroundColor: colors.primaryContainer,
              color: colors.primary,
              fontWeight: 600,
            },
            '& .RaMenuItemLink-icon': { color: 'inherit' },
          },
        },
      },
    },
  };
}

export const LIGHT_THEME = createTheme('light', LIGHT_COLORS);
export const DARK_THEME = createTheme('dark', DARK_COLORS);
