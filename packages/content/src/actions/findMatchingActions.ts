import type { DocumentAnalysis } from '@legal-rights/contracts/documents';
import type { Citation } from '@legal-rights/contracts/legislation';
import { DEADLINES, type ActionLinks, type Deadline, type DocumentKind } from '../deadlines/index.ts';
import { DRAFTS, type Draft } from '../drafts/index.ts';
import { createProvisionId } from '../sources/index.ts';

type AnalyzedDocument = Pick<DocumentAnalysis, 'documentType' | 'facts'>;

/** What the user is reading: an answer, a guide or a document analysis. */
export type ActionContext =
  | { citations: readonly Pick<Citation, 'actId' | 'article'>[] }
  | { guideId: string }
  | { document: AnalyzedDocument };

export interface MatchingActions {
  deadlines: Deadline[];
  drafts: Draft[];
}

const MAX_ANSWER_MATCH_COUNT = 2;

function getDocumentKind({ documentType, facts }: AnalyzedDocument): DocumentKind {
  // A summons and a protocol name the same articles, but neither imposes a fine.
  const mayBeFine =
    documentType === 'traffic_fine' || (documentType === 'other' && facts.fineAmount !== undefined);
  if (mayBeFine && /\b21[01]\b/.test(facts.offenceArticle ?? '')) return 'tcc_fine';
  return documentType === 'traffic_fine' && facts.recordingMethod === 'camera' ? 'camera_fine' : documentType;
}

/**
 * Ranks by the number of shared provisions. An action with at most half of the best count is dropped, so that
 * the general appeal article in an answer about a ТЦК fine does not bring in traffic fines.
 */
function rankByProvisions<Action extends { links: ActionLinks }>(
  actions: readonly Action[],
  citedIds: string[],
): Action[] {
  const countMatches = ({ links }: Action): number =>
    links.provisionIds.filter((id) => citedIds.includes(id)).length;
  const bestCount = Math.max(...actions.map(countMatches));
  return actions
    .filter((action) => countMatches(action) > bestCount / 2)
    .sort((first, second) => countMatches(second) - countMatches(first))
    .slice(0, MAX_ANSWER_MATCH_COUNT);
}

function selectActions<Action extends { links: ActionLinks }>(
  actions: readonly Action[],
  context: ActionContext,
): Action[] {
  if ('citations' in context) {
    return rankByProvisions(
      actions,
      context.citations.map(({ actId, article }) => createProvisionId(actId, article)),
    );
  }
  if ('guideId' in context) return actions.filter(({ links }) => links.guideIds.includes(context.guideId));
  return actions.filter(({ links }) => links.documentKinds.includes(getDocumentKind(context.document)));
}

export function findMatchingActions(context: ActionContext): MatchingActions {
  return { deadlines: selectActions(DEADLINES, context), drafts: selectActions(DRAFTS, context) };
}
