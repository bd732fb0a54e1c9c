import { findMatchingGuides, findUrgentGuide } from '@legal-rights/content/guides';
import { extractWords } from '@legal-rights/content/text';
import type { Outcome } from '@legal-rights/contracts/messages';
import type { Evidence } from '../evidence.ts';
import { classifyTopic } from '../topics/classifyTopic.ts';
import { findUncoveredArea } from './findUncoveredArea.ts';

export interface OutcomePrediction {
  outcome: Outcome;
  /** A certain refusal needs no chat model. An uncertain `answered` is a weak match. */
  isCertain: boolean;
}

// Calibrated on evaluation/data/tuning-questions.jsonl and tuning-outcomes.jsonl.
const SCORES = { min: 8, weak: 12.5, typical: 14, max: 22 };
const SCORE_WEIGHT = 0.2;
const OFF_TOPIC_LOGITS = { possible: -0.2, probable: 0.4, certain: 2.8 };
const UNCOVERED_LOGITS = { possible: -0.2, probable: 0.6, certain: 3 };
/** The words alone are a weaker signal, and a follow-up such as «а вночі?» has no topic of its own. */
const LEXICAL_MARGIN = 1.3;
const FOLLOW_UP_MARGIN = 1.5;
/** Folded words of a plea that does not say what happened. */
const VAGUE_WORD =
  /^(?:(?:до)?помо[жг]и|пидкаж|подскаж|буд$|ласка|пожалуйста|терминово|срочно|маю$|питання|вопрос|(?:що|что|мени|мне|робити|делат)$)/;

export function predictOutcome(evidence: Evidence): OutcomePrediction {
  const { question, questionVector, previousQuestions, passages, falseReferences, request } = evidence;
  const score = Math.min(SCORES.max, Math.max(SCORES.min, ...passages.map((passage) => passage.score)));
  const logits = classifyTopic(question, questionVector);
  const margin =
    (questionVector ? 0 : LEXICAL_MARGIN) +
    (previousQuestions.length > 0 ? FOLLOW_UP_MARGIN : 0) +
    SCORE_WEIGHT * (score - SCORES.typical);
  const offTopic = logits.offTopic - margin;
  const uncovered = logits.uncovered - margin;
  // A question about the user's own document can have any topic.
  const refuse = (outcome: Outcome, isCertain: boolean): OutcomePrediction => ({
    outcome,
    isCertain: isCertain && request.documentText === undefined,
  });

  if (passages.some(({ origin }) => origin === 'reference')) return { outcome: 'answered', isCertain: true };
  if (falseReferences.length > 0 && score < SCORES.weak) return refuse('not_covered', passages.length === 0);
  if (
    previousQuestions.length === 0 &&
    request.documentText === undefined &&
    extractWords(question).every((word) => VAGUE_WORD.test(word))
  ) {
    return refuse('not_covered', true);
  }
  if (!findUrgentGuide(question)) {
    if (offTopic > OFF_TOPIC_LOGITS.probable && falseReferences.length === 0)
      return refuse('off_topic', offTopic > OFF_TOPIC_LOGITS.certain);
    if (findUncoveredArea(evidence)) return refuse('not_covered', uncovered > UNCOVERED_LOGITS.certain);
    if (uncovered > UNCOVERED_LOGITS.probable) return refuse('not_covered', false);
  }
  const [lead] = passages;
  if (!lead) return refuse('not_covered', true);
  const isCloseMatch =
    score >= SCORES.weak ||
    findMatchingGuides(question).some((guide) => guide.provisionIds.includes(lead.provision.id));
  return {
    outcome: 'answered',
    isCertain: isCloseMatch && offTopic < OFF_TOPIC_LOGITS.possible && uncovered < UNCOVERED_LOGITS.possible,
  };
}
