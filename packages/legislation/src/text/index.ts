export * from '@legal-rights/content/text';
export * from './provisionNumbers.ts';
