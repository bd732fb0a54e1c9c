export * from './createLegislationSource.ts';
export * from './directorySource.ts';
export * from './legislationSource.ts';
export * from './radaSource.ts';
export * from './readActs.ts';
