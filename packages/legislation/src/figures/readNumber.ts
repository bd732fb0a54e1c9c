import { parseCardinalWord, parseFractionWord, parseOrdinalWord, parseScaleWord } from './numberWords.ts';

export interface NumberMatch {
  value: number;
  kind: 'cardinal' | 'ordinal' | 'fraction';
  /** Index of the first word after the number. */
  nextIndex: number;
}

const VULGAR_FRACTIONS = new Map([
  ['½', 1 / 2],
  ['⅓', 1 / 3],
  ['⅔', 2 / 3],
  ['¼', 1 / 4],
  ['¾', 3 / 4],
]);

/** After «двісті» only tens and units can follow, and after «двадцять» only units. */
function getAddendLimit(value: number): number {
  if (value >= 100) return 100;
  return value >= 20 ? 10 : 0;
}

function readDigits(words: readonly string[], index: number): NumberMatch | undefined {
  const word = words[index] ?? '';
  const [, numerator, denominator] = /^(\d+)\/([1-9]\d*)$/.exec(word) ?? [];
  const fraction = numerator ? Number(numerator) / Number(denominator) : VULGAR_FRACTIONS.get(word);
  if (fraction) return { value: fraction, kind: 'fraction', nextIndex: index + 1 };
  if (!/^\d+(?:[.,]\d+)?$/.test(word)) return undefined;
  const scale = parseScaleWord(words[index + 1] ?? '');
  return {
    value: Number(word.replace(',', '.')) * (scale ?? 1),
    kind: 'cardinal',
    nextIndex: index + (scale ? 2 : 1),
  };
}

function readNumeral(words: readonly string[], startIndex: number): NumberMatch | undefined {
  let total = 0;
  let group = 0;
  let addendLimit = Infinity;
  let scaleLimit = Infinity;
  let index = startIndex;
  for (; index < words.length; index++) {
    const word = words[index] ?? '';
    const addend = parseCardinalWord(word) ?? Infinity;
    const scale = parseScaleWord(word) ?? Infinity;
    if (addend < addendLimit) {
      group += addend;
      addendLimit = getAddendLimit(addend);
    } else if (scale < scaleLimit) {
      total += (group || 1) * scale;
      group = 0;
      addendLimit = 1000;
      scaleLimit = scale;
    } else break;
  }
  const ordinal = parseOrdinalWord(words[index] ?? '') ?? Infinity;
  if (ordinal < addendLimit) return { value: total + group + ordinal, kind: 'ordinal', nextIndex: index + 1 };
  return index > startIndex ? { value: total + group, kind: 'cardinal', nextIndex: index } : undefined;
}

/** Extends a cardinal with «третини», «десятих», «з половиною» or «цілих п’ять десятих». */
function readFractionalPart(words: readonly string[], cardinal: NumberMatch): NumberMatch {
  const { value, nextIndex } = cardinal;
  const [word = '', followingWord] = words.slice(nextIndex, nextIndex + 2);
  if (word === 'з' && followingWord === 'половиною')
    return { ...cardinal, value: value + 0.5, nextIndex: nextIndex + 2 };
  const numerator = /^ціл(?:их|а|ої|і)$/.test(word) ? readNumeral(words, nextIndex + 1) : undefined;
  if (numerator) {
    const divisor = parseOrdinalWord(words[numerator.nextIndex] ?? '');
    return divisor
      ? { ...cardinal, value: value + numerator.value / divisor, nextIndex: numerator.nextIndex + 1 }
      : cardinal;
  }
  const denominator =
    parseFractionWord(word) ?? (/(?:[аяую]|ої|их|іх)$/.test(word) ? parseOrdinalWord(word) : undefined);
  return denominator && denominator > value
    ? { value: value / denominator, kind: 'fraction', nextIndex: nextIndex + 1 }
    : cardinal;
}

/** Reads the number, in digits or in words, that starts at `words[index]`. */
export function readNumber(words: readonly string[], index: number): NumberMatch | undefined {
  const word = words[index] ?? '';
  if (word === 'пів') return { value: 0.5, kind: 'cardinal', nextIndex: index + 1 };
  const denominator = parseFractionWord(word);
  if (denominator) return { value: 1 / denominator, kind: 'fraction', nextIndex: index + 1 };
  const numeral = readNumeral(words, index);
  return numeral?.kind === 'cardinal'
    ? readFractionalPart(words, numeral)
    : (numeral ?? readDigits(words, index));
}
