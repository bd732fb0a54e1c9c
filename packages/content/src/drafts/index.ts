export * from './courtFee.ts';
export * from './createDraftSchema.ts';
export * from './draft.ts';
export * from './draftCatalog.ts';
export * from './formState.ts';
export * from './prefillDraft.ts';
export * from './renderDraft.ts';
