/** Coefficients of a passage's score. Each signal is a z-score, and the result is in log-odds. */
export interface SignalWeights {
  /** BM25 over an annotation together with its paragraphs. */
  lexical: number;
  embedding: number;
  coreBonus: number;
  /** BM25 over paragraphs without an annotation, which have no other signal. */
  unannotatedLexical: number;
  unannotatedBonus: number;
}

export interface RankingWeights {
  withEmbedding: SignalWeights;
  withoutEmbedding: SignalWeights;
  guideBonus: number;
  categoryBonus: number;
  /** Share of the gap to a leading passage by which the provisions that it links to rise. */
  linkPull: number;
  /** Weight of the score of a follow-up read together with the earlier questions. */
  conversationShare: number;
  /** Weight of the parts of a long question other than the one that asks. */
  backgroundWeight: number;
}

/**
 * Signal weights are fitted by listwise softmax regression on `evaluation/data/tuning-questions.jsonl`, and the
 * rest by grid search. `coreBonus` is 0.3 above its fit, because that file over-represents rare provisions.
 */
export const RANKING_WEIGHTS: RankingWeights = {
  withEmbedding: {
    lexical: 0.69,
    embedding: 1.21,
    coreBonus: 1.1,
    unannotatedLexical: 1.38,
    unannotatedBonus: 1.1,
  },
  withoutEmbedding: {
    lexical: 1.15,
    embedding: 0,
    coreBonus: 0.76,
    unannotatedLexical: 1.24,
    unannotatedBonus: -0.96,
  },
  guideBonus: -2,
  categoryBonus: 0.7,
  linkPull: 0.3,
  conversationShare: 0.7,
  backgroundWeight: 0.85,
};
