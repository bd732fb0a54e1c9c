import { normalizeText } from '@legal-rights/content/text';
import { averageVectors, normalizeLength } from '../vectors/index.ts';
import type { PassageScorer } from './createPassageScorer.ts';
import type { RankingWeights } from './rankingWeights.ts';
import { splitQuestion } from './splitQuestion.ts';
import type { SearchQuery, TextEmbedder } from './types.ts';

const CONTEXT_QUESTION_COUNT = 2;
/** The longer a split question is relative to this, the less its score as a whole counts. */
const COHERENT_LENGTH = 550;

export interface QueryScores {
  scores: Float32Array;
  questionVector?: Float32Array;
}

/** The embedding model reads capitals as different words, so a question typed in capitals is lower-cased. */
function prepareText(text: string): string {
  const normalizedText = normalizeText(text).replaceAll('’', "'");
  return /\p{Ll}/u.test(normalizedText) ? normalizedText : normalizedText.toLowerCase();
}

/** A batch would pad every text to the longest one, and would hold up other users' short questions. */
function embedSequentially(embedder: TextEmbedder, texts: string[]): Promise<Float32Array[]> {
  return Array.fromAsync(texts, async (text) => (await embedder.embedTexts([text]))[0]!);
}

function blendScores(scores: Float32Array, otherScores: Float32Array, otherShare: number): Float32Array {
  return scores.map((score, index) => score + otherShare * (otherScores[index]! - score));
}

/** Scores every passage against a question, the parts of a long question and the conversation. */
export async function scoreQuery(
  { question, previousQuestions = [] }: SearchQuery,
  scorePassages: PassageScorer,
  embedder: TextEmbedder | undefined,
  weights: RankingWeights,
): Promise<QueryScores> {
  const { focus, background } = splitQuestion(prepareText(question));
  const context = previousQuestions
    .slice(-CONTEXT_QUESTION_COUNT)
    .map((text) => splitQuestion(prepareText(text)).focus);
  const parts = [focus, ...background];
  const texts = context.length > 0 ? [...parts, [...context, focus].join(' ')] : parts;
  const embeddings = embedder?.isLoaded ? await embedSequentially(embedder, texts) : undefined;
  const scoreLists = texts.map((text, index) => scorePassages(text, embeddings?.[index], weights));

  let scores = scoreLists
    .slice(0, parts.length)
    .reduce((best, partScores) =>
      best.map((score, index) => Math.max(score, weights.backgroundWeight * partScores[index]!)),
    );
  const questionVector = embeddings && normalizeLength(averageVectors(embeddings.slice(0, parts.length)));
  if (background.length > 0) {
    const wholeText = parts.join(' ');
    scores = blendScores(
      scores,
      scorePassages(wholeText, questionVector, weights),
      COHERENT_LENGTH / wholeText.length,
    );
  }
  const conversationScores = scoreLists[parts.length];
  if (conversationScores) scores = blendScores(scores, conversationScores, weights.conversationShare);
  return { scores, questionVector };
}
