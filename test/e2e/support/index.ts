export * from './actions.ts';
export * from './checkScreen.ts';
export * from './deviceStorage.ts';
export * from './fixtures.ts';
