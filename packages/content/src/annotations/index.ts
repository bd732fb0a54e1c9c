export * from './annotation.ts';
export * from './annotationFiles.ts';
