export * from './provisionId.ts';
export * from './provisionSource.ts';
export * from './createCitation.ts';
