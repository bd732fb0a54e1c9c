import { formatFine } from '@legal-rights/content/fines';
import { extractFigures, type Figure } from './extractFigures.ts';

const MAX_SANCTION_LENGTH = 800;
const AMOUNT_SUBJECT = /штраф|вартіст|шкод[аиуі](?!\p{L})|збитк|на суму|вигод|великом|значном|\n/giu;

/**
 * A tax-free minimum is 17 hryvnias in a fine only. In a threshold that qualifies an offence, such as the value
 * of stolen property, it is the tax social benefit. The nearest preceding subject tells the two apart.
 */
export function isFine(figure: Figure, text: string): boolean {
  if (figure.unit !== 'tax_free_minimum') return false;
  const subjects = text
    .slice(Math.max(0, figure.start - MAX_SANCTION_LENGTH), figure.start)
    .match(AMOUNT_SUBJECT);
  return subjects?.at(-1)?.toLowerCase() === 'штраф';
}

/** Appends the sum to each fine that statute text gives in tax-free minimums: `… [17 000–25 500 грн]`. */
export function annotateFines(text: string): string {
  // Most paragraphs have no fine, and extracting their figures is slow.
  if (!/штраф/i.test(text)) return text;
  const figures = extractFigures(text);
  let annotatedText = '';
  let offset = 0;
  for (const [index, figure] of figures.entries()) {
    if (figure.isLowerBound || !isFine(figure, text)) continue;
    const previous = figures[index - 1];
    const bounds = previous?.isLowerBound ? [previous.value, figure.value] : [figure.value];
    annotatedText += `${text.slice(offset, figure.end)} [${formatFine(bounds)}]`;
    offset = figure.end;
  }
  return annotatedText + text.slice(offset);
}
