export * from './provisionId.ts';
export * from './provisionSource.ts';
