export const CATEGORIES = ['tcc', 'traffic', 'family_social', 'general'] as const;

export type Category = (typeof CATEGORIES)[number];
