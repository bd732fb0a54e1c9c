export * from './findUrgentGuide.ts';
export type { Guide, GuideItem } from './guide.ts';
export * from './guideCatalog.ts';
export * from './searchGuides.ts';
