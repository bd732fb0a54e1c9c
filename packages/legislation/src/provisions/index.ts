export * from './provision.ts';
export * from './hashWording.ts';
