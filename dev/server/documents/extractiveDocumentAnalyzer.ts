import type { DocumentAnalyzer } from '../../../apps/server/src/features/documents/documentAnalyzer.ts';

/** Returns what the production pipeline finds before it calls the model. */
export const extractiveDocumentAnalyzer: DocumentAnalyzer = {
  disclaimer:
    'Цей розбір складено без мовної моделі: з розпізнаного тексту за переліком перевірок. Це правова інформація, а не консультація адвоката.',
  writeFindings: ({ checklistFindings }) => Promise.resolve(checklistFindings),
};
