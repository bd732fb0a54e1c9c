export * from './calculateDeadline.ts';
export * from './deadline.ts';
export * from './deadlineCatalog.ts';
