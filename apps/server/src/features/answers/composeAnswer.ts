import { getCatalogAct } from '@legal-rights/content/acts';
import type { Category } from '@legal-rights/contracts/category';
import type { Citation } from '@legal-rights/contracts/legislation';
import type { Answer } from '@legal-rights/contracts/questions';
import { createFigureMatcher, extractClaimedFigures } from '@legal-rights/legislation/figures';
import { formatList, joinBlocks, REFUSAL_DISCLAIMER } from './answerText.ts';
import { getCitedPassages, type Draft, type Evidence } from './evidence.ts';
import {
  describeFalseReference,
  describeMissingCoverage,
  OFF_TOPIC_TEXT,
  offerCrisisSupport,
} from './outcomes/refusalTexts.ts';
import { measureOverlap } from './passages/measureOverlap.ts';
import { getNoteTexts, getParagraphTexts, getSourceTexts, type Passage } from './passages/passage.ts';
import { selectGuides } from './selectGuides.ts';

const MARTIAL_LAW_NOTE =
  'Тут враховано правила воєнного стану. Вони часто змінюються, а в мирний час можуть бути іншими.';
/** Skips quotations, where martial law can be an aside. */
const WARTIME_STATEMENT = /^(?!> ).*під час воєнного стану/im;
const LASTING_NOTE = /неконституційн|може не діяти|не застосову|не поширю|продовжено/;
const DATED_NOTE = /зупинено|набира\S+ чинності|в дію/;

function findClosestPassage(passages: readonly Passage[], text: string): Passage {
  const getOverlap = (passage: Passage): number =>
    measureOverlap(passage.summary ?? getParagraphTexts(passage).join(' '), text);
  return passages.reduce((best, passage) => (getOverlap(passage) > getOverlap(best) ? passage : best));
}

/** Narrows each cited provision to the rules that the draft repeats, takes a figure from or resembles most. */
function findUsedPassages(draft: Draft, evidence: Evidence): Passage[] {
  const figures = extractClaimedFigures(draft.text).filter(({ unit, value }) => unit && value !== 1);
  const isRepeated = (text?: string): boolean => text !== undefined && draft.text.includes(text.slice(0, -1));
  const stepPassages = evidence.guideSteps.flatMap((step) => (isRepeated(step.text) ? step.passages : []));
  const groups = Map.groupBy(getCitedPassages(draft, evidence), ({ provision }) => provision.id);
  return [...groups.values()].flatMap(
    (passages) =>
      [
        passages.filter((passage) => isRepeated(passage.summary) || stepPassages.includes(passage)),
        passages.filter((passage) => figures.some(createFigureMatcher(getSourceTexts(passage)))),
      ].find((usedPassages) => usedPassages.length > 0) ?? findClosestPassage(passages, draft.text),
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

function getWarnings(passages: readonly Passage[], { text }: Draft): string[] {
  const notes = passages.flatMap((passage) => {
    const { citationLabel, editionDate } = passage.provision;
    return getNoteTexts(passage)
      .filter((note) => isInEffect(note, editionDate))
      .map((note) => `Примітка до ${citationLabel}: «${note.replace(/\.$/, '')}».`);
  });
  const hasWartimeRule = passages.some(({ rule }) => rule?.period) || WARTIME_STATEMENT.test(text);
  return [...new Set(notes), ...(hasWartimeRule ? [MARTIAL_LAW_NOTE] : [])];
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
  const [openingBlock = '', ...otherBlocks] = (outcome === 'answered' ? draft.text : refusalText).split(
    '\n\n',
  );
  return {
    text: joinBlocks([
      offerCrisisSupport(question),
      [...new Set(falseReferences.map(describeFalseReference))].join(' '),
      openingBlock,
      formatList('Що робити просто зараз', immediateSteps),
      ...otherBlocks,
      formatList('Зверніть увагу', getWarnings(passages, draft)),
      formatList(
        'Джерела',
        citations.map(({ label }) => label),
      ),
      outcome === 'answered' ? disclaimer : REFUSAL_DISCLAIMER,
    ]),
    citations,
    immediateSteps,
    outcome,
    guideIds,
    category: getCategory(passages, evidence),
  };
}
