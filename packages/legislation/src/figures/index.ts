export * from './extractFigures.ts';
export * from './figureSupport.ts';
export * from './fines.ts';
export type { Unit } from './units.ts';
