export * from './analyzeText.ts';
export * from './normalizeText.ts';
