// `answerSchema.text` describes the block format.

export const QUOTE_PREFIX = '> ';

export const AI_DISCLAIMER =
  'Відповідь підготував ШІ, і в ній можуть бути помилки. Це правова інформація, а не консультація адвоката.';

/** Code writes a refusal, and it states no law, so an engine's disclaimer would be untrue. */
export const REFUSAL_DISCLAIMER = 'Це автоматична відповідь, а не консультація адвоката.';

function formatBlock(heading: string, lines: readonly string[]): string {
  return lines.length > 0 ? [`${heading}:`, ...lines].join('\n') : '';
}

export function formatList(heading: string, items: readonly string[]): string {
  return formatBlock(
    heading,
    items.map((item) => `• ${item}`),
  );
}

export function formatSteps(heading: string, steps: readonly string[]): string {
  return formatBlock(
    heading,
    steps.map((step, index) => `${index + 1}. ${step}`),
  );
}

export function formatQuote(heading: string, paragraphs: readonly string[]): string {
  return formatBlock(
    heading,
    paragraphs.map((paragraph) => QUOTE_PREFIX + paragraph),
  );
}

/** Omits empty blocks, which the functions above return for an empty list. */
export function joinBlocks(blocks: readonly string[]): string {
  return blocks.filter((block) => block !== '').join('\n\n');
}

/** Cuts at a word boundary, never inside a number, and marks the cut. */
export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength
    ? `${text.slice(0, maxLength).replace(/(?<=\p{L})[^\p{L}]+\p{L}*$/u, '')}…`
    : text;
}
