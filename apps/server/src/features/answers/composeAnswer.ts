import { getCatalogAct } from '@legal-rights/content/acts';
import type { Category } from '@legal-rights/contracts/category';
import type { Citation } from '@legal-rights/contracts/legislation';
import type { Answer } from '@legal-rights/contracts/questions';
import { createFigureMatcher, extractClaimedFigures } from '@legal-rights/legislation/figures';
import { formatList, joinBlocks } from './answerText.ts';
import { getCitedPassages, type Draft, type Evidence } from './evidence.ts';
import {
  describeFalseReference,
  describeMissingCoverage,
  OFF_TOPIC_TEXT,
  offerCrisisSupport,
} from './outcomes/refusalTexts.ts';
import { getNoteTexts, getSourceTexts, type Passage } from './passages/passage.ts';
import { selectGuides } from './selectGuides.ts';

const MARTIAL_LAW_NOTE =
  'Тут враховано правила воєнного стану. Вони часто змінюються, а в мирний час можуть бути іншими.';
const LASTING_NOTE = /неконституційн|може не діяти|не застосову|не поширю|продовжено/;
const DATED_NOTE = /зупинено|набира\S+ чинності|в дію/;

/** Narrows each cited provision to the rules that the draft repeats or takes a figure from. */
function findUsedPassages(draft: Draft, evidence: Evidence): Passage[] {
  const figures = extractClaimedFigures(draft.text).filter(({ unit, value }) => unit && value !== 1);
  const groups = Map.groupBy(getCitedPassages(draft, evidence), ({ provision }) => provision.id);
  return [...groups.values()].flatMap(
    (passages) =>
      [
        passages.filter(({ summary }) => summary && draft.text.includes(summary.slice(0, -1))),
        passages.filter((passage) => figures.some(createFigureMatcher(getSourceTexts(passage)))),
      ].find((usedPassages) => usedPassages.length > 0) ?? passages.slice(0, 1),
  );
}

export function createCitations(passages: readonly Passage[]): Citation[] {
  return [...Map.groupBy(passages, ({ provision }) => provision.id).values()].map((group) => {
    const { actTitle, actId, article, citationLabel, editionDate, url, hash } = group[0]!.provision;
    const paragraphIndexes = [...new Set(group.flatMap((passage) => passage.paragraphIndexes))].sort(
      (left, right) => left - right,
    );
    return { act: actTitle, actId, article, label: citationLabel, editionDate, url, hash, paragraphIndexes };
  });
}

/** A note about a suspension or an entry into force is history once its last year precedes the edition. */
function isInEffect(note: string, editionDate: string): boolean {
  const lastYear =
    note
      .match(/\b20\d\d\b/g)
      ?.sort()
      .at(-1) ?? '';
  return LASTING_NOTE.test(note) || (DATED_NOTE.test(note) && lastYear >= editionDate.slice(0, 4));
}

function getWarnings(passages: readonly Passage[]): string[] {
  const notes = passages.flatMap((passage) => {
    const { citationLabel, editionDate } = passage.provision;
    return getNoteTexts(passage)
      .filter((note) => isInEffect(note, editionDate))
      .map((note) => `Примітка до ${citationLabel}: «${note.replace(/\.$/, '')}».`);
  });
  return [...new Set(notes), ...(passages.some(({ rule }) => rule?.period) ? [MARTIAL_LAW_NOTE] : [])];
}

function getCategory([passage]: readonly Passage[], { request }: Evidence): Category {
  if (!passage || request.category !== 'general') return request.category;
  return passage.rule?.category ?? getCatalogAct(passage.provision.actId).category;
}

/** Adds to a verified draft what no engine is trusted to write. */
export function composeAnswer(draft: Draft, evidence: Evidence, disclaimer: string): Answer {
  const { question, falseReferences } = evidence;
  const passages = findUsedPassages(draft, evidence);
  const citations = createCitations(passages);
  const { guideIds, immediateSteps } = selectGuides(question, draft.provisionIds);
  // A person in danger is never told that the question is off topic.
  const outcome = immediateSteps.length > 0 && draft.outcome === 'off_topic' ? 'not_covered' : draft.outcome;
  const refusalText = outcome === 'not_covered' ? describeMissingCoverage(evidence) : OFF_TOPIC_TEXT;
  return {
    text: joinBlocks([
      offerCrisisSupport(question),
      [...new Set(falseReferences.map(describeFalseReference))].join(' '),
      outcome === 'answered' ? draft.text : refusalText,
      formatList('Зверніть увагу', getWarnings(passages)),
      formatList('Що робити просто зараз', immediateSteps),
      formatList(
        'Джерела',
        citations.map(({ label }) => label),
      ),
      disclaimer,
    ]),
    citations,
    immediateSteps,
    outcome,
    guideIds,
    category: getCategory(passages, evidence),
  };
}
