import type { CatalogAct } from '@legal-rights/content/acts';
import { createProvisionId } from '@legal-rights/content/sources';
import { hashWording, type Provision, type ProvisionNote } from '../provisions/index.ts';
import { compareProvisionNumbers } from '../text/index.ts';
import { concernsWholeArticle, isCourtRuling, isTermExtension, UNNAMED_COURT_RULING } from './notes.ts';
import { parseArticles } from './parseArticles.ts';
import { ANNEX_HEADING, APPROVAL_STAMP, parseAttachments } from './parseAttachments.ts';
import { parsePoints } from './parsePoints.ts';
import { readLines, type SourceLine } from './readLines.ts';
import { restorePointReferences } from './restorePointReferences.ts';
import { dropSignature, MAIN_SCOPE, splitLines, type Segment } from './segment.ts';

type ActStructure = Pick<CatalogAct, 'actId' | 'structure' | 'articleRangesInForce' | 'repealedBy'>;

function collectNotes({ heading, lines }: Segment): ProvisionNote[] {
  const headingNotes = heading?.notes.map((text) => ({ text, paragraphIndex: null })) ?? [];
  const lineNotes = lines.flatMap(({ notes, hasCourtMark }, index) =>
    (hasCourtMark && !notes.some(isCourtRuling) ? [...notes, UNNAMED_COURT_RULING] : notes).map((text) => ({
      text,
      paragraphIndex: concernsWholeArticle(text) ? null : index,
    })),
  );
  return [...headingNotes, ...lineNotes];
}

function isInForce(act: ActStructure, { article, lines }: Segment): boolean {
  const isInRange = act.articleRangesInForce?.some(
    ([first, last]) =>
      compareProvisionNumbers(article, first) >= 0 && compareProvisionNumbers(article, last) <= 0,
  );
  return lines.length > 0 && !act.repealedBy && isInRange !== false;
}

function createProvision(act: ActStructure, segment: Segment): Provision {
  const { article, label, title, heading } = segment;
  const lines = isInForce(act, segment) ? segment.lines : [];
  const anchor = (heading ?? lines[0])?.anchor;
  // Most notes stay out of the hash, because some sources omit them.
  const wording = lines.flatMap(({ text, notes, hasCourtMark }) => [
    text,
    ...notes.filter(isTermExtension),
    hasCourtMark ? 'ruling' : '',
  ]);
  return {
    id: createProvisionId(act.actId, article),
    actId: act.actId,
    article,
    label,
    title,
    status: lines.length > 0 ? 'in_force' : 'excluded',
    paragraphs: lines.map((line) => ({ text: line.text, ...(line.anchor && { anchor: line.anchor }) })),
    notes: lines.length > 0 ? collectNotes(segment) : [],
    hash: hashWording(wording),
    ...(anchor && { anchor }),
  };
}

/** Parses an official text into provisions with unique identifiers, in document order. */
export function parseAct(act: ActStructure, sourceLines: readonly SourceLine[]): Provision[] {
  const [signedText = [], ...attachments] = splitLines(
    readLines(sourceLines),
    ({ text }) => APPROVAL_STAMP.test(text) || ANNEX_HEADING.test(text),
  );
  const body = dropSignature(signedText);
  const hasApprovedBlock = attachments.some(([stamp]) => APPROVAL_STAMP.test(stamp?.text ?? ''));
  const bodySegments =
    act.structure === 'articles'
      ? parseArticles(body)
      : parsePoints(body, hasApprovedBlock ? { key: 'enacting', label: '' } : MAIN_SCOPE, '');

  const provisionsById = new Map<string, Provision>();
  for (const segment of [...bodySegments, ...parseAttachments(attachments)]) {
    const provision = createProvision(act, segment);
    const isTaken = provisionsById.get(provision.id)?.status === 'in_force';
    if (isTaken && provision.status === 'in_force') {
      throw new RangeError(`act ${act.actId} has two provisions in force with article ${provision.article}`);
    }
    // An excluded article's number can be reused by a later article.
    if (!isTaken) provisionsById.set(provision.id, provision);
  }
  const provisions = [...provisionsById.values()];
  return act.structure === 'articles' ? provisions : restorePointReferences(provisions);
}
