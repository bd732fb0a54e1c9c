import { parsePoints } from './parsePoints.ts';
import type { Line } from './readLines.ts';
import {
  dropSignature,
  MAIN_SCOPE,
  nestScope,
  qualifyNumber,
  splitLines,
  type Scope,
  type Segment,
} from './segment.ts';

export const APPROVAL_STAMP = /^ЗАТВЕРДЖЕН[ОІ](?: |$)/;
export const ANNEX_HEADING = /^Додаток(?: (\d+(?:-\d+)?))?$/;
/** A row of the schedule of diseases, or its explanation. */
const SCHEDULE_ARTICLE = /^(?:\d+\. )?Стаття (\d+)/;
const GENITIVE_FORMS: Record<string, string> = {
  Порядок: 'Порядку',
  Перелік: 'Переліку',
  Правила: 'Правил',
  Інструкція: 'Інструкції',
  Критерії: 'Критеріїв',
  порядок: 'порядку',
};
const LABEL_WORD_COUNT = 5;

/** Separates the title from the body, and drops the lines above the title that name the parent act. */
function splitTitle(lines: readonly Line[]): { title: string; body: Line[] } {
  const titleIndex = lines.findIndex(
    ({ text }, index) => index > 0 && /^(?:\p{Lu}{5}|\p{Lu}\p{Ll}+$)/u.test(text),
  );
  if (titleIndex === -1) return { title: '', body: [] };
  const bodyIndex = titleIndex + (/^\p{Ll}/u.test(lines[titleIndex + 1]?.text ?? '') ? 2 : 1);
  const title = lines
    .slice(titleIndex, bodyIndex)
    .map(({ text }) => text)
    .join(' ')
    .replace(/(?<=^.)[\p{Lu} ]+/u, (capitals) => capitals.toLowerCase());
  return { title, body: lines.slice(bodyIndex) };
}

function formatBlockLabel(title: string): string {
  const words = title.split(' ');
  const label = words.slice(0, LABEL_WORD_COUNT).map((word) => GENITIVE_FORMS[word] ?? word);
  return label.join(' ').replace(/,$/, '') + (words.length > LABEL_WORD_COUNT ? '…' : '');
}

function parseScheduleArticles(body: readonly Line[], scope: Scope, title: string): Segment[] {
  const cells = body.filter(({ text }) => !/^\d+$/.test(text));
  const [, ...rows] = splitLines(cells, ({ text }) => SCHEDULE_ARTICLE.test(text));
  return rows.map((lines) => ({
    ...qualifyNumber(scope, 'ст.', SCHEDULE_ARTICLE.exec(lines[0]?.text ?? '')?.[1] ?? ''),
    title,
    lines,
  }));
}

function parseAnnex(lines: readonly Line[], parentScope: Scope): Segment[] {
  const annexNumber = ANNEX_HEADING.exec(lines[0]?.text ?? '')?.[1];
  const scope = nestScope(parentScope, {
    key: annexNumber ? `annex-${annexNumber}` : 'annex',
    label: annexNumber ? `додатка ${annexNumber}` : 'додатка',
  });
  const { title, body } = splitTitle(lines);
  const articles = parseScheduleArticles(body, scope, title);
  const segments = articles.length > 0 ? articles : parsePoints(body, scope, title);
  if (segments.length > 0 || body.length === 0) return segments;
  return [{ article: scope.key, label: scope.label.replace('додатка', 'додаток'), title, lines: body }];
}

/** Parses what follows the signature: approved blocks, the first of which is the main text, and annexes. */
export function parseAttachments(attachments: readonly Line[][]): Segment[] {
  let approvedCount = 0;
  let scope = MAIN_SCOPE;
  return attachments.flatMap((lines) => {
    if (!APPROVAL_STAMP.test(lines[0]?.text ?? '')) return parseAnnex(lines, scope);
    const { title, body } = splitTitle(lines);
    approvedCount++;
    if (approvedCount > 1) scope = { key: `approved-${approvedCount}`, label: formatBlockLabel(title) };
    const isAmendmentHistory = /^Зміни|втратили чинність/.test(title);
    return isAmendmentHistory ? [] : parsePoints(dropSignature(body), scope, '');
  });
}
