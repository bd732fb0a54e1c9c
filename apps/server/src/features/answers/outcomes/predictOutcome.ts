import type { Outcome } from '@legal-rights/contracts/messages';
import type { Evidence } from '../evidence.ts';
import { findUncoveredArea } from './findUncoveredArea.ts';

export interface OutcomePrediction {
  outcome: Outcome;
  /** A certain refusal needs no chat model. An uncertain `answered` is a weak match. */
  isCertain: boolean;
}

export function predictOutcome(evidence: Evidence): OutcomePrediction {
  if (evidence.request.documentText !== undefined) return { outcome: 'answered', isCertain: false };
  if (evidence.passages.length === 0) return { outcome: 'not_covered', isCertain: true };
  if (findUncoveredArea(evidence)) return { outcome: 'not_covered', isCertain: false };
  return { outcome: 'answered', isCertain: true };
}
