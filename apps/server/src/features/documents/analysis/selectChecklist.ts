import { CHECKLISTS, type Checklist } from '@legal-rights/content/checklists';
import { CLAUSE_NUMBER } from '../reading/assembleDocument.ts';
import { createPassage, matchesPattern, type Passage } from './matchesPattern.ts';
import type { ParsedDocument } from './parseDocument.ts';

const HEADER_PARAGRAPH_COUNT = 15;
const HEADING_LENGTH = 70;
/** Share of a checklist's keyword patterns that the document must match. */
const MIN_SHARE_WITHOUT_HEADING = 0.65;

/** Official headings are often letter-spaced: «У Х В А Л А». */
function createHeading(text: string): Passage {
  return createPassage(text.replace(/(?<=(?:^| )\p{Lu}) (?=\p{Lu}(?: |$))/gu, '').slice(0, HEADING_LENGTH));
}

/**
 * The first heading that names a type decides, if the text has that type's subject. So a judgment about a
 * loan is not taken for a loan agreement. Vocabulary alone decides when the heading was not photographed.
 */
export function selectChecklist(document: ParsedDocument): Checklist {
  const candidates = Object.values(CHECKLISTS)
    .filter(({ subjectPattern }) => subjectPattern && matchesPattern(document, subjectPattern))
    .map((checklist) => ({
      checklist,
      share:
        checklist.keywordPatterns.filter((pattern) => matchesPattern(document, pattern)).length /
        checklist.keywordPatterns.length,
    }))
    .sort((first, second) => second.share - first.share);

  for (const [index, { text }] of document.clauses.slice(0, HEADER_PARAGRAPH_COUNT).entries()) {
    if (CLAUSE_NUMBER.test(text)) continue;
    const heading = createHeading(text);
    // «ДОГОВІР № 5» names its subject on the next line.
    const fullHeading = matchesPattern(heading, '^ @contractHeading .. $')
      ? createHeading(`${heading.text} ${document.clauses[index + 1]?.text ?? ''}`)
      : heading;
    const match = candidates.find(({ checklist }) => matchesPattern(fullHeading, checklist.headingPattern));
    if (match) return match.checklist;
    const isHeading = text.length <= HEADING_LENGTH || /^\p{Lu}{4}/u.test(heading.text);
    if (isHeading && matchesPattern(heading, CHECKLISTS.other.headingPattern)) return CHECKLISTS.other;
  }
  return candidates.find(({ share }) => share >= MIN_SHARE_WITHOUT_HEADING)?.checklist ?? CHECKLISTS.other;
}
