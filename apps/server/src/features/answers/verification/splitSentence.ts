import type { Figure } from '@legal-rights/legislation/figures';

const SENTENCE_END = /(?<=[.!?])\s+(?=\p{Lu})|\n/u;

/** Returns the parts of the figure's sentence on either side of it. */
export function splitSentence({ start, end }: Figure, text: string): { before: string; after: string } {
  return {
    before:
      text
        .slice(0, start + 1)
        .split(SENTENCE_END)
        .at(-1)
        ?.slice(0, -1) ?? '',
    after: text.slice(end).split(SENTENCE_END, 1)[0] ?? '',
  };
}
