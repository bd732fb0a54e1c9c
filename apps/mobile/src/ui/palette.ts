import type { ColorName } from '@legal-rights/content/brand';

export * from '@legal-rights/content/brand';

/** Background and foreground pairs shared by folder tabs, banners and badges. */
export const TONES = {
  primary: { background: 'primaryContainer', foreground: 'primary' },
  caution: { background: 'cautionContainer', foreground: 'cautionText' },
  danger: { background: 'dangerContainer', foreground: 'dangerText' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
