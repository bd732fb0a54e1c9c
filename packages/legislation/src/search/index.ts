export * from './bm25Index.ts';
export { describeProvision } from './buildCorpus.ts';
export * from './createLegislationIndex.ts';
export * from './findActMentions.ts';
export * from './rankingWeights.ts';
export * from './types.ts';
export * from './searchContent.ts';
