export * from './actCatalog.ts';
export * from './actLinks.ts';
