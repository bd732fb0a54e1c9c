import {
  createLegislationIndex,
  RANKING_WEIGHTS,
  type RankingWeights,
  type SignalWeights,
} from '@legal-rights/legislation/search';
import type { EvaluationContext } from '../evaluationContext.ts';
import type { Measure } from '../measure.ts';
import { readQuestionRows, TUNING_QUESTIONS_PATH } from '../readQuestionRows.ts';
import { createIndexSearch, rankRows } from './rankRows.ts';

type Ablation = Partial<Pick<EvaluationContext, 'acts' | 'content' | 'embedder'>> & {
  weights?: Partial<RankingWeights>;
};

function overrideSignals(signalWeights: Partial<SignalWeights>): Ablation {
  return { weights: { withEmbedding: { ...RANKING_WEIGHTS.withEmbedding, ...signalWeights } } };
}

/** Removes one ranking component at a time and reports the mean reciprocal rank on the tuning questions. */
export async function evaluateAblations(context: EvaluationContext): Promise<Measure[]> {
  const ablations: Record<string, Ablation> = {
    'all components': {},
    'without embeddings': { embedder: undefined },
    'without BM25': overrideSignals({ lexical: 0, unannotatedLexical: 0 }),
    'without statute text': { acts: [] },
    'without annotations': { content: { annotationFiles: [], vectors: new Map() }, embedder: undefined },
    'without guides': { content: { ...context.content, guides: [] } },
    'without the core bonus': overrideSignals({ coreBonus: 0 }),
    'without links': { weights: { linkPull: 0 } },
    'without the conversation': { weights: { conversationShare: 0 } },
    'without the background of long questions': { weights: { backgroundWeight: 0 } },
  };
  const rows = await readQuestionRows(TUNING_QUESTIONS_PATH);
  const measures: Measure[] = [];
  for (const [name, ablation] of Object.entries(ablations)) {
    const { acts, content, embedder, weights } = { ...context, ...ablation };
    const index = await createLegislationIndex(acts, content, embedder, { ...RANKING_WEIGHTS, ...weights });
    const rankedRows = await rankRows(rows, createIndexSearch(index));
    measures.push({
      name: `MRR ${name}`,
      value: rankedRows.reduce((sum, { rank }) => sum + 1 / rank, 0) / rows.length,
    });
  }
  return measures;
}
