export * from './provisionNumbers.ts';
