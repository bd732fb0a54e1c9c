import { createFigureMatcher, findUnsupportedFigures } from '@legal-rights/legislation/figures';
import { getParagraphTexts, type Passage } from './passage.ts';
import { selectMatchingTexts } from './selectMatchingTexts.ts';

const SANCTION = /^(?:тягн|кара)/;
/** By depth: «1)», «а)», an unmarked subheading and an unmarked item. Any other paragraph has depth 0. */
const LIST_ITEMS = [/^\d+(?:-\d+)?\)/, /^\p{Ll}\)/u, /^(?!тягн|кара)\p{Ll}.*:$/u, /^(?!тягн|кара)\p{Ll}/u];
const EXCEPTION =
  /^(?:[\d-]+\. )?(?:Примітка|(?:Дія|Положення|Норми|Вимоги|Правил[ао]) .{0,120}(?:цієї|цього) .{0,120}не (?:поширю|застосов))/;
const MAX_EXCEPTION_DISTANCE = 12;
const MAX_EXCEPTION_LENGTH = 600;

function getListDepth(text: string): number {
  return LIST_ITEMS.findIndex((pattern) => pattern.test(text)) + 1;
}

/** Returns the paragraphs that form one sentence with `texts[index]`: its lead-ins, offence or sanction. */
function findSentenceIndexes(texts: readonly string[], index: number): number[] {
  const text = texts[index] ?? '';
  if (SANCTION.test(text) && index > 0) return [index - 1, index];
  const depth = getListDepth(text);
  const leadInIndex = texts.findLastIndex(
    (other, otherIndex) => otherIndex < index && getListDepth(other) < depth,
  );
  return [
    ...(texts[leadInIndex]?.endsWith(':') ? findSentenceIndexes(texts, leadInIndex) : []),
    index,
    ...(SANCTION.test(texts[index + 1] ?? '') ? [index + 1] : []),
  ];
}

function sortIndexes(indexes: readonly number[]): number[] {
  return [...new Set(indexes)].sort((left, right) => left - right);
}

/** Adds the positions of the `texts` that state a figure of `summary` which the selected texts lack. */
function addFigureSources(texts: readonly string[], positions: readonly number[], summary = ''): number[] {
  if (positions.length === texts.length) return [...positions];
  const missingFigures = findUnsupportedFigures(
    summary,
    positions.map((position) => texts[position]!),
  );
  const sourcePositions = missingFigures.map((figure) =>
    texts.findIndex((text) => createFigureMatcher([text])(figure)),
  );
  return [...positions, ...sourcePositions.filter((position) => position >= 0)];
}

/** Keeps about `maxLength` characters of the passage that match `query` best, as complete sentences. */
export async function selectParagraphs(
  passage: Passage,
  query: string,
  maxLength: number,
): Promise<number[]> {
  const texts = passage.provision.paragraphs.map(({ text }) => text);
  // A lead-in says nothing alone, and returns with any of its items.
  const paragraphIndexes = sortIndexes(
    passage.paragraphIndexes.filter((index) => !texts[index]?.endsWith(':')),
  );
  const candidates = getParagraphTexts({ ...passage, paragraphIndexes });
  const positions = addFigureSources(
    candidates,
    await selectMatchingTexts(candidates, query, maxLength),
    passage.summary,
  );
  const sentenceIndexes = positions.flatMap((position) =>
    findSentenceIndexes(texts, paragraphIndexes[position]!),
  );
  // A rule with its own sanction can include the offence of another part, but not that part's sanction.
  const sanctionIndexes = paragraphIndexes.filter((index) => SANCTION.test(texts[index] ?? ''));
  return sortIndexes(sentenceIndexes).filter(
    (index) =>
      sanctionIndexes.length === 0 || sanctionIndexes.includes(index) || !SANCTION.test(texts[index] ?? ''),
  );
}

/** Adds the following paragraphs that limit the rule, such as «Дія цієї статті не поширюється на…». */
export function addExceptions({ provision, paragraphIndexes }: Passage): number[] {
  const exceptionIndexes = provision.paragraphs.flatMap(({ text }, index) => {
    const isNear = paragraphIndexes.some((other) => index > other && index - other <= MAX_EXCEPTION_DISTANCE);
    return isNear && text.length <= MAX_EXCEPTION_LENGTH && EXCEPTION.test(text) && !text.endsWith(':')
      ? [index]
      : [];
  });
  return sortIndexes([...paragraphIndexes, ...exceptionIndexes]);
}
