// The colours of LOOK.md, shared by the app, the back office and the public pages.

export const LIGHT_COLORS = {
  background: '#E8EEEB',
  surface: '#FFFFFF',
  primaryContainer: '#CFE3E0',
  primary: '#0B4F55',
  onPrimary: '#FFFFFF',
  text: '#13211F',
  secondaryText: '#4A5C59',
  divider: '#C5D1CD',
  outline: '#6B7E7A',
  cautionContainer: '#F7EBC8',
  cautionText: '#5A4300',
  danger: '#C0261C',
  onDanger: '#FFFFFF',
  dangerContainer: '#FBE6E3',
  dangerText: '#B3231A',
  backdrop: 'rgba(14, 23, 23, 0.55)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0E1717',
  surface: '#182524',
  primaryContainer: '#21413F',
  primary: '#86D0CB',
  onPrimary: '#042A2D',
  text: '#E4EDEA',
  secondaryText: '#A3B5B1',
  divider: '#2F413F',
  outline: '#7C908C',
  cautionContainer: '#3A3012',
  cautionText: '#F0DB9C',
  danger: '#C9352B',
  onDanger: '#FFFFFF',
  dangerContainer: '#431B17',
  dangerText: '#FFB4AB',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};
