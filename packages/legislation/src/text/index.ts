export * from './normalizeText.ts';
export * from './provisionNumbers.ts';
