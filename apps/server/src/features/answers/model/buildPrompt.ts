import { annotateFines } from '@legal-rights/legislation/figures';
import { delimitText } from '../../../adapters/chatModel/delimitText.ts';
import { formatList, joinBlocks, truncateText } from '../answerText.ts';
import { describeFalseReference } from '../outcomes/refusalTexts.ts';
import { computeSums } from '../passages/computeSums.ts';
import { getNoteTexts, getProvisionIds, type Passage } from '../passages/passage.ts';
import { selectMatchingTexts } from '../passages/selectMatchingTexts.ts';
import type { DraftRequest } from '../runAnswerPipeline.ts';
import { selectGuides } from '../selectGuides.ts';
import { CORRECTIONS } from './instructions.ts';

/** An answer opens with its substance. The rest is sources and notices. */
const MAX_PREVIOUS_ANSWER_LENGTH = 800;
const MAX_DOCUMENT_LENGTH = 30_000;
const MAX_ANALYSIS_LENGTH = 4000;
const PERIOD_LABELS = {
  wartime: ' (воєнний час, діє зараз)',
  peacetime: ' (мирний час, зараз діє інше правило)',
};
const dateFormat = new Intl.DateTimeFormat('uk', { dateStyle: 'long', timeZone: 'Europe/Kyiv' });

/** `passages` belong to one provision. A gap in its text is marked, so that a partial list does not look complete. */
export function formatProvision(passages: readonly Passage[]): string {
  const { id, citationLabel, title, paragraphs } = passages[0]!.provision;
  const indexes = new Set(passages.flatMap(({ paragraphIndexes }) => paragraphIndexes));
  const lines = paragraphs.flatMap(({ text }, index) => {
    if (indexes.has(index)) return [annotateFines(text)];
    return index === 0 || indexes.has(index - 1) ? ['[…]'] : [];
  });
  return [
    `id ${id} | ${citationLabel} | ${title}`,
    ...passages.flatMap(({ rule, summary }) =>
      summary ? [`Коротко${rule?.period ? PERIOD_LABELS[rule.period] : ''}: ${summary}`] : [],
    ),
    ...lines,
    ...new Set(passages.flatMap(getNoteTexts).map((note) => `Примітка редакції: ${note}`)),
  ].join('\n');
}

async function shortenDocument(text: string, question: string, maxLength: number): Promise<string> {
  const lines = text.split('\n');
  return (await selectMatchingTexts(lines, question, maxLength)).map((index) => lines[index]).join('\n');
}

function formatSection(tagName: string, text: string): string {
  return text === '' ? '' : delimitText(tagName, text);
}

/** Corrections come last, so that a regeneration reuses the server's cache of the first prompt. */
export async function buildPrompt(
  { evidence, violations }: Pick<DraftRequest, 'evidence' | 'violations'>,
  now: Date,
): Promise<string> {
  const { index, request, question, passages, guideSteps, falseReferences } = evidence;
  const provisions = [...Map.groupBy(passages, ({ provision }) => provision.id).values()].map(
    formatProvision,
  );
  return joinBlocks([
    formatSection('law', joinBlocks(provisions)),
    formatSection('computed', computeSums(index, passages).join('\n')),
    formatSection(
      'document',
      await shortenDocument(request.documentText ?? '', question, MAX_DOCUMENT_LENGTH),
    ),
    formatSection(
      'analysis',
      await shortenDocument(request.documentAnalysisText ?? '', question, MAX_ANALYSIS_LENGTH),
    ),
    request.documentText === undefined
      ? ''
      : 'Людина питає про свій документ. Його умови й числа називай як умови документа, а не закону. Якщо відповідь є в самому документі, citations може бути порожнім.',
    ...request.messages
      .slice(0, -1)
      .map(({ role, text }) =>
        delimitText(role, role === 'user' ? text : truncateText(text, MAX_PREVIOUS_ANSWER_LENGTH)),
      ),
    `Сьогодні ${dateFormat.format(now)}`,
    delimitText('question', question),
    formatList(
      'Застосунок сам покаже ці невідкладні кроки, тож не повторюй їх',
      selectGuides(question, []).immediateSteps,
    ),
    formatList(
      'Типові кроки в такій ситуації. Візьми ті, що підходять людині',
      guideSteps.map((step) => [step.text, ...getProvisionIds(step.passages)].join(' | ')),
    ),
    formatList(
      'Застосунок уже повідомив людині таке, тож не згадуй цих номерів',
      falseReferences.map(describeFalseReference),
    ),
    formatList(
      'Попередню відповідь відхилено. Напиши її знову',
      violations.map(({ kind, excerpt }) => `${CORRECTIONS[kind]} ${formatSection('excerpt', excerpt)}`),
    ),
  ]);
}
