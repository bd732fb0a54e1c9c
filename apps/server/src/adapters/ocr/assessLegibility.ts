import { MIN_WORD_CONFIDENCE, type RecognizedWord } from '../../features/documents/reading/textRecognizer.ts';

/** A last page may hold only the signatures. */
const MIN_CONFIDENT_WORD_COUNT = 3;
const MIN_READABLE_SHARE = 0.3;
const MIN_CLEAR_SHARE = 0.75;

/** `partial`: a form filled in by hand, or a slightly blurred photo. */
export type Legibility = 'clear' | 'partial' | 'unreadable';

/** Judges by words of four or more letters, because noise is read as short words with high confidence. */
export function assessLegibility(lines: RecognizedWord[][]): Legibility {
  const words = lines.flat().filter(({ text }) => /\p{L}{4}/u.test(text));
  const confidentWordCount = words.filter(({ confidence }) => confidence >= MIN_WORD_CONFIDENCE).length;
  const confidentShare = confidentWordCount / words.length;
  if (confidentWordCount < MIN_CONFIDENT_WORD_COUNT || confidentShare < MIN_READABLE_SHARE)
    return 'unreadable';
  return confidentShare < MIN_CLEAR_SHARE ? 'partial' : 'clear';
}
