export * from './findMatchingActions.ts';
