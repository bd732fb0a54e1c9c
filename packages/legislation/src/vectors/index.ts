export * from './generateVectors.ts';
export * from './projection.ts';
export * from './vectorMath.ts';
