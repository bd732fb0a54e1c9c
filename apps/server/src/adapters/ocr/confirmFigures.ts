import { getBoundingBox } from '../../features/documents/reading/getBoundingBox.ts';
import {
  MIN_WORD_CONFIDENCE,
  type BoundingBox,
  type RecognizedWord,
} from '../../features/documents/reading/textRecognizer.ts';
import { isFigure } from '../../features/documents/reading/transcribeRow.ts';
import type { Distortion } from './rereadRegions.ts';

const PRINT_DISTORTIONS = [
  { stretch: 1.3, shear: 0 },
  { stretch: 0.85, shear: 0 },
] as const;
/** Undoes the usual slant of handwriting. */
const HANDWRITING_DISTORTION = { stretch: 1, shear: 0.2 };
/** A wider box holds more characters than were read: every reading can merge a tightly set 11 into 1. */
// `%` and `№` count as two characters.
const MAX_CHARACTER_ASPECT_RATIO = 0.95;

export type RegionReader = (regions: BoundingBox[], distortion: Distortion) => Promise<RecognizedWord[][]>;

interface FigureCandidate {
  word: RecognizedWord;
  /** Includes the adjacent words, without which Tesseract takes a lone digit for a letter. */
  region: BoundingBox;
  readings: RecognizedWord[];
}

function mergeWords(words: RecognizedWord[]): RecognizedWord {
  return {
    ...getBoundingBox(words),
    text: words.map(({ text }) => text).join(' '),
    confidence: Math.min(...words.map(({ confidence }) => confidence)),
  };
}

function isAdjacent(first: BoundingBox, second: BoundingBox): boolean {
  return Math.max(first.left - second.right, second.left - first.right) < 2 * (first.bottom - first.top);
}

/** Makes «12 500» one word, so that it is accepted or rejected as a whole. */
function mergeDigitGroups(line: RecognizedWord[]): RecognizedWord[] {
  const words: RecognizedWord[] = [];
  for (const [index, word] of line.entries()) {
    const previous = words.at(-1);
    if (previous && isFigure(previous, index - 1) && isFigure(word, index) && isAdjacent(previous, word))
      words.splice(-1, 1, mergeWords([previous, word]));
    else words.push(word);
  }
  return words;
}

function findCandidates(line: RecognizedWord[]): FigureCandidate[] {
  return line.flatMap((word, index) => {
    if (!isFigure(word, index)) return [];
    const context = line
      .slice(Math.max(0, index - 1), index + 2)
      .filter((other) => !/\d/.test(other.text) && isAdjacent(word, other));
    return { word, region: getBoundingBox([word, ...context]), readings: [word] };
  });
}

/** Returns the most confident of the readings that agree with another one. */
function findConsensus({ word, readings }: FigureCandidate): RecognizedWord | undefined {
  const getValue = ({ text }: RecognizedWord): string =>
    text.replace(/[^\d%.,:]|[.,:](?!\d)|(?<!\d)[.,:]/g, '');
  return readings
    .filter(
      ({ text }) =>
        word.right - word.left <
        text.replace(/[%№]/g, '00').length * MAX_CHARACTER_ASPECT_RATIO * (word.bottom - word.top),
    )
    .filter(
      (reading) =>
        getValue(reading) &&
        readings.some((other) => other !== reading && getValue(other) === getValue(reading)),
    )
    .sort((first, second) => second.confidence - first.confidence)
    .find(({ confidence }) => confidence >= MIN_WORD_CONFIDENCE);
}

async function addReadings(
  candidates: FigureCandidate[],
  distortion: Distortion,
  readRegions: RegionReader,
): Promise<void> {
  const readings = await readRegions(
    candidates.map(({ region }) => region),
    distortion,
  );
  for (const [index, words] of readings.entries()) {
    const figureWords = words.filter(({ text }) => /\d/.test(text));
    if (figureWords.length > 0) candidates[index]?.readings.push(mergeWords(figureWords));
  }
}

/**
 * Gives confidence 0 to each figure on which no two readings agree. One reading's confidence is not enough:
 * Tesseract read a printed 11 as 1, and a handwritten 130 as 730, with a confidence above 90.
 */
export async function confirmFigures(
  recognizedLines: RecognizedWord[][],
  hasHandwriting: boolean,
  readRegions: RegionReader,
): Promise<RecognizedWord[][]> {
  const lines = recognizedLines.map(mergeDigitGroups);
  const candidates = lines.flatMap(findCandidates);
  // Errors in handwriting repeat, so a third reading would confirm wrong figures.
  for (const distortion of hasHandwriting ? [HANDWRITING_DISTORTION] : PRINT_DISTORTIONS) {
    await addReadings(
      candidates.filter((candidate) => !findConsensus(candidate)),
      distortion,
      readRegions,
    );
  }
  const confirmedWords = new Map(
    candidates.map((candidate) => {
      const { text = candidate.word.text, confidence = 0 } = findConsensus(candidate) ?? {};
      return [candidate.word, { ...candidate.word, text, confidence }];
    }),
  );
  return lines.map((line) => line.map((word) => confirmedWords.get(word) ?? word));
}
