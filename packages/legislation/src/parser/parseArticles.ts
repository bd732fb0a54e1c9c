import { parsePoints } from './parsePoints.ts';
import { ARTICLE_HEADING, EMPTY_ITEM, type Line } from './readLines.ts';
import { MAIN_SCOPE, qualifyNumber, splitLines, type Scope, type Segment } from './segment.ts';

const DIVISION_HEADING =
  /^(?:(?:Розділ|Підрозділ|Глава|ГЛАВА|Параграф|§) ?[\dIVXІХ]+(?:-\S+?)?(?:\.(?: .*)?| \p{Lu}.*)?|Книга \S+(?:\. .*)?|(?:[IІ]+\. )?(?:ЗАГАЛЬНА|ОСОБЛИВА) ЧАСТИНА)$/u;
/** A short line without final punctuation, such as `2. Повне товариство`, introduces the next articles. */
const SUBHEADING = /^(?:\d+\. )?\p{Lu}[\p{L} ]{1,50}$/u;
const FINAL_HEADING =
  /^(?:(?:Розділ|Глава) \S+ )?(прикінцеві|перехідні|прикінцеві (?:та|і) перехідні) положення$/i;
const ENTRY_INTO_FORCE = /^1\. Цей (?:Закон|Кодекс) набирає чинності/;

function getFinalScope(headingText: string): Scope & { title: string } {
  const kind = FINAL_HEADING.exec(headingText)?.[1]?.toLowerCase() ?? 'прикінцеві';
  const capitalizedKind = `П${kind.slice(1)}`;
  return {
    key: kind === 'перехідні' ? 'transitional' : 'final',
    label: `${capitalizedKind.replace(/(?<=[вн])і(?= |$)/g, 'их')} положень`,
    title: `${capitalizedKind} положення`,
  };
}

/** Returns the index from which lines are points, and any article heading belongs to a quoted act. */
function findFinalProvisionsIndex(lines: readonly Line[]): number {
  const finalIndex = lines.findIndex(
    ({ text }, index) =>
      (FINAL_HEADING.test(text) && !ARTICLE_HEADING.test(lines[index + 1]?.text ?? '')) ||
      // Some sources drop the heading of the final provisions.
      ENTRY_INTO_FORCE.test(text),
  );
  return finalIndex === -1 ? lines.length : finalIndex;
}

function parseArticle([heading, ...lines]: Line[]): Segment[] {
  const match = heading && ARTICLE_HEADING.exec(heading.text);
  if (!match) return [];
  const [, articleNumber = '', remainder = ''] = match;
  if (lines.at(-2)?.text.endsWith('.') && SUBHEADING.test(lines.at(-1)?.text ?? '')) lines.pop();
  const identity = qualifyNumber(MAIN_SCOPE, 'ст.', articleNumber);
  if (EMPTY_ITEM.test(remainder)) return [{ ...identity, title: '', heading, lines }];
  // An untitled article, as in the Constitution, has its first sentence on the heading line.
  if (/[.:;]$/.test(remainder) && !lines[0]?.text.startsWith('1. '))
    return [{ ...identity, title: '', lines: [{ ...heading, text: remainder }, ...lines] }];
  return [{ ...identity, title: remainder, heading, lines }];
}

/** Parses the body of a law or code: its articles, then the points of its final and transitional provisions. */
export function parseArticles(lines: readonly Line[]): Segment[] {
  const finalIndex = findFinalProvisionsIndex(lines);
  const finalLines = lines.slice(finalIndex);
  const articles = splitLines(
    lines.slice(0, finalIndex),
    ({ text }) => ARTICLE_HEADING.test(text) || DIVISION_HEADING.test(text),
  ).flatMap(parseArticle);

  const lastArticle = articles.at(-1);
  if (
    lastArticle &&
    lastArticle.heading === lines[finalIndex - 1] &&
    !FINAL_HEADING.test(finalLines[0]?.text ?? '')
  ) {
    // The final provisions are the last article, whose points are its parts.
    lastArticle.lines = parsePoints(finalLines, MAIN_SCOPE, '').flatMap((point) => point.lines);
    return articles;
  }

  const finalPoints = splitLines(finalLines, ({ text }) => FINAL_HEADING.test(text)).flatMap(
    (section, index) => {
      const scope = getFinalScope(section[0]?.text ?? '');
      return parsePoints(index === 0 ? section : section.slice(1), scope, scope.title);
    },
  );
  return [...articles, ...finalPoints];
}
