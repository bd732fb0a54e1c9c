import type { ProvisionId } from '@legal-rights/content/sources';
import type { IndexedProvision, Rule, SearchResult } from '@legal-rights/legislation/search';

/** The part of a provision that states one rule. */
export interface Passage {
  provision: IndexedProvision;
  /** Absent for text that no annotation covers. */
  rule?: Rule;
  /** The rule's summary, unless it is outdated or has a figure that the text does not support. */
  summary?: string;
  /** In the order of the text. Empty until the act is imported. */
  paragraphIndexes: number[];
  /** Search score. Zero for a linked rule that the search did not find. */
  score: number;
  origin: SearchResult['origin'];
}

/** Covers the whole provision when there is no rule, or the provision changed after the rule was annotated. */
export function createPassage(provision: IndexedProvision, rule?: Rule): Passage {
  const paragraphIndexes = rule?.paragraphIndexes.length
    ? rule.paragraphIndexes
    : [...provision.paragraphs.keys()];
  return { provision, rule, paragraphIndexes, score: 0, origin: 'link' };
}

export function getPassageKey({ provision, rule, paragraphIndexes }: Passage): string {
  return `${provision.id} ${rule?.summary ?? paragraphIndexes.join()}`;
}

export function getProvisionIds(passages: readonly Passage[]): ProvisionId[] {
  return [...new Set(passages.map(({ provision }) => provision.id))];
}

export function getParagraphTexts({
  provision,
  paragraphIndexes,
}: Pick<Passage, 'provision' | 'paragraphIndexes'>): string[] {
  return paragraphIndexes.flatMap((index) => provision.paragraphs[index]?.text ?? []);
}

/** Returns the notes that change the passage's legal effect. Only the last extension of a term is in effect. */
export function getNoteTexts({ provision, paragraphIndexes }: Passage): string[] {
  const texts = provision.notes
    .filter(({ paragraphIndex }) => paragraphIndex === null || paragraphIndexes.includes(paragraphIndex))
    .map(({ text }) => text);
  const supersededTexts = texts.filter((text) => /^Строк .*продовжено/.test(text)).slice(0, -1);
  return [...new Set(texts)].filter((text) => !supersededTexts.includes(text));
}

/** Returns the texts from which an answer that cites the passage may take a figure. */
export function getSourceTexts(passage: Passage): string[] {
  const { provision, summary = '' } = passage;
  return [
    provision.citationLabel,
    provision.title,
    summary,
    ...getParagraphTexts(passage),
    ...getNoteTexts(passage),
  ];
}

export function isSanction({ rule }: Passage): boolean {
  return /штраф.*\d грн|позбавлення\S* волі/.test(rule?.summary ?? '');
}

export function isLinkedTo({ rule }: Passage, target: Passage): boolean {
  return (rule?.links ?? []).some(
    ({ provisionId, paragraphIndex }) =>
      provisionId === target.provision.id &&
      rule !== target.rule &&
      (paragraphIndex === undefined ||
        target.paragraphIndexes.length === 0 ||
        target.paragraphIndexes.includes(paragraphIndex)),
  );
}

/** Tests whether `candidate` is the rule that applies today instead of the peacetime rule `passage`. */
export function isOverriddenBy(passage: Passage, candidate: Passage): boolean {
  return (
    passage.rule?.period === 'peacetime' &&
    candidate.rule?.period === 'wartime' &&
    (isLinkedTo(passage, candidate) || isLinkedTo(candidate, passage))
  );
}
