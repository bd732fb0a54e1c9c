export const EMBEDDING_MODEL = {
  name: 'intfloat/multilingual-e5-small',
  revision: '614241f622f53c4eeff9890bdc4f31cfecc418b3',
  textPrefix: 'query: ',
  dimensionCount: 384,
} as const;
