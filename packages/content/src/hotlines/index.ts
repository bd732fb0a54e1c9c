export * from './hotlines.ts';
