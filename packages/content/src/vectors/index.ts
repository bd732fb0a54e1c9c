export * from './embeddingModel.ts';
export * from './vectorFiles.ts';
