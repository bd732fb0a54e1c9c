export * from './parseAct.ts';
export type { SourceLine } from './readLines.ts';
