import { extractWords, getCharacterGrams } from '../text/index.ts';
import type { Guide } from './guide.ts';
import { getGuideItems, GUIDES } from './guideCatalog.ts';

const GRAM_LENGTH = 4;
const FIELD_WEIGHTS = { title: 3, questions: 1, items: 0.2 };
const TERM_SATURATION = 1.5;
/** A word counts for a guide that has this share of its 4-grams, so «борщ» does not find «борг». */
const MIN_GRAM_SHARE = 0.4;
const MIN_WORD_LENGTH = 3;
const STOP_WORDS = new Set(
  extractWords(`мене мені меня мне мій моя моє мої мой нас нам він вона вони она они його его якщо если або или
    але для при про над під под вже уже ещё это цей треба нада надо нужно потрібно можна можно може может
    можуть могут можу могу хочу робити робить делать дєлать бути быть буде будет что чем как какой какая какие
    який яка яке які коли когда куди куда где скільки сколько тепер теперь зараз сейчас сьогодні сегодня вчора
    вчера підкажіть подскажите будь ласка пожалуйста добрий день`),
);

export interface GuideScore {
  guide: Guide;
  /** Sum of the word scores over the square root of the word count, so one threshold suits any text length. */
  score: number;
}

/** Maps a 4-gram to its weighted frequency in each guide that has it. */
type GramIndex = Map<string, Map<Guide, number>>;

// Built on first use, which keeps it out of the app's launch.
let gramIndex: GramIndex | undefined;

function extractKeywords(text: string): string[] {
  return extractWords(text).filter((word) => word.length >= MIN_WORD_LENGTH && !STOP_WORDS.has(word));
}

function getGrams(word: string): string[] {
  return getCharacterGrams(word, GRAM_LENGTH);
}

function buildGramIndex(): GramIndex {
  const index: GramIndex = new Map();

  function addTexts(guide: Guide, texts: string[], weight: number): void {
    for (const gram of extractKeywords(texts.join(' ')).flatMap(getGrams)) {
      const frequencies = index.get(gram) ?? new Map<Guide, number>();
      index.set(gram, frequencies.set(guide, (frequencies.get(guide) ?? 0) + weight));
    }
  }

  for (const guide of GUIDES) {
    const itemTexts = getGuideItems(guide).map((item) => item.text);
    addTexts(guide, [guide.title], FIELD_WEIGHTS.title);
    addTexts(guide, guide.questions, FIELD_WEIGHTS.questions);
    addTexts(guide, itemTexts, FIELD_WEIGHTS.items);
  }
  return index;
}

/** BM25 without length normalisation, averaged over the word's 4-grams and scaled to at most 1. */
function scoreWord(guide: Guide, gramFrequencies: (Map<Guide, number> | undefined)[]): number {
  let score = 0;
  let matchCount = 0;
  for (const frequencies of gramFrequencies) {
    const frequency = frequencies?.get(guide);
    if (!frequencies || !frequency) continue;
    const inverseFrequency = 1 - Math.log(frequencies.size) / Math.log(GUIDES.length + 1);
    score += (inverseFrequency * frequency) / (frequency + TERM_SATURATION);
    matchCount++;
  }
  return matchCount / gramFrequencies.length < MIN_GRAM_SHARE ? 0 : score / gramFrequencies.length;
}

/** Returns the guides that share a word with `text`, best first. */
export function scoreGuides(text: string): GuideScore[] {
  const words = [...new Set(extractKeywords(text))];
  if (words.length === 0) return [];
  const index = (gramIndex ??= buildGramIndex());
  const wordFrequencies = words.map((word) => getGrams(word).map((gram) => index.get(gram)));
  return GUIDES.map((guide) => {
    const score = wordFrequencies.reduce(
      (sum, gramFrequencies) => sum + scoreWord(guide, gramFrequencies),
      0,
    );
    return { guide, score: score / Math.sqrt(words.length) };
  })
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
}
