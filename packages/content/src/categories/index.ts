export * from './categoryContent.ts';
