import type { LegislationIndex } from '@legal-rights/legislation/search';
import { gatherEvidence, type Evidence } from '../../answers/evidence.ts';
import type { Passage } from '../../answers/passages/passage.ts';
import { selectParagraphs } from '../../answers/passages/selectParagraphs.ts';
import { listRisks } from '../analysis/findRiskyClauses.ts';
import type { AnalysisRequest } from '../documentAnalyzer.ts';

const QUERY_LENGTH = 600;
const MAX_RETRIEVED_PASSAGE_COUNT = 6;
const MAX_RISK_PASSAGE_LENGTH = 500;

async function selectRiskPassages(
  index: LegislationIndex,
  { checklist }: AnalysisRequest,
): Promise<Passage[]> {
  const passages: Passage[] = [];
  for (const { provisionIds, explanation } of listRisks(checklist)) {
    const provision = index.getProvision(provisionIds[0] ?? '');
    if (!provision) continue;
    const passage: Passage = {
      provision,
      paragraphIndexes: [...provision.paragraphs.keys()],
      score: 0,
      origin: 'link',
    };
    passages.push({
      ...passage,
      paragraphIndexes: await selectParagraphs(passage, explanation, MAX_RISK_PASSAGE_LENGTH),
    });
  }
  return passages;
}

/** Collects the law that the model may cite: a search for the document's opening, and the text behind each risk. */
export async function gatherDocumentEvidence(
  index: LegislationIndex,
  request: AnalysisRequest,
): Promise<Evidence> {
  const { document, checklist, checklistFindings, signal } = request;
  const evidence = await gatherEvidence(index, {
    messages: [{ role: 'user', text: document.text.slice(0, QUERY_LENGTH) }],
    category: checklist.category,
    documentText: document.text,
    signal,
  });
  return {
    ...evidence,
    question: checklistFindings.title,
    passages: [
      ...evidence.passages.slice(0, MAX_RETRIEVED_PASSAGE_COUNT),
      ...(await selectRiskPassages(index, request)),
    ],
  };
}
