/** A longer question is split, because its point drowns in one embedding or one bag of words. */
const MAX_WHOLE_LENGTH = 700;
const PART_LENGTH = 220;
/** A sentence, or a run of words where the writer uses no punctuation. */
const SENTENCE = new RegExp(
  String.raw`.{1,${PART_LENGTH}}?[.!?…]+(?: |$)|.{1,${PART_LENGTH / 2}}(?: |$)|.{1,${PART_LENGTH}}`,
  'gsu',
);
const MIN_FOCUS_LENGTH = 60;

export interface QuestionParts {
  /** The end of the question, where people usually state what they ask. */
  focus: string;
  background: string[];
}

export function splitQuestion(text: string): QuestionParts {
  if (text.length <= MAX_WHOLE_LENGTH) return { focus: text, background: [] };
  const sentences: string[] = text.match(SENTENCE) ?? [];
  const focusEnd = sentences.findLastIndex((sentence) => sentence.includes('?')) + 1 || sentences.length;
  let focusStart = focusEnd - 1;
  while (focusStart > 0 && sentences.slice(focusStart, focusEnd).join('').length < MIN_FOCUS_LENGTH)
    focusStart--;
  const focus = sentences.splice(focusStart, focusEnd - focusStart).join('');

  const background: string[] = [];
  for (const sentence of sentences) {
    const hasSpace = (background.at(-1)?.length ?? PART_LENGTH) + sentence.length / 2 < PART_LENGTH;
    background.push(hasSpace ? `${background.pop()}${sentence}` : sentence);
  }
  return { focus, background };
}
