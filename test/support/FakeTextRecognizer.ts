import type {
  RecognizedPage,
  RecognizedWord,
  TextRecognizer,
} from '../../apps/server/src/features/documents/reading/textRecognizer.ts';

const CHARACTER_WIDTH = 10;
const WORD_HEIGHT = 20;

/** Lays `text` out as a monospaced line. A word that starts with `?` gets a low confidence. */
export function createRecognizedLine(text: string, top: number): RecognizedWord[] {
  return Array.from(text.matchAll(/\S+/g), ({ 0: word, index }) => ({
    text: word.replace(/^\?/, ''),
    confidence: word.startsWith('?') ? 40 : 96,
    left: index * CHARACTER_WIDTH,
    right: (index + word.length) * CHARACTER_WIDTH,
    top,
    bottom: top + WORD_HEIGHT,
  }));
}

export class FakeTextRecognizer implements TextRecognizer {
  isAvailable = true;
  /** Consumed in order. Each line becomes a paragraph, and an empty text is an unreadable page. */
  pageTexts: string[] = [];

  recognizePage(): Promise<RecognizedPage | undefined> {
    const text = this.pageTexts.shift();
    if (!text) return Promise.resolve(undefined);
    const lines = text.split('\n').map((line, index) => createRecognizedLine(line, index * 5 * WORD_HEIGHT));
    return Promise.resolve({ lines, rotationDegrees: 0, isPartlyLegible: false });
  }
}
