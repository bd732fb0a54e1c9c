export * from './checklist.ts';
export * from './checklistCatalog.ts';
