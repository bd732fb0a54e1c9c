import type { Paragraph } from '../provisions/index.ts';
import { normalizeText } from '@legal-rights/content/text';
import { changesLegalEffect, namesArticle } from './notes.ts';

/** One paragraph of an official text, with its editorial markup. */
export type SourceLine = Paragraph;

export interface Line extends Paragraph {
  /** The notes that change this line's legal effect. */
  notes: string[];
  /** True when the source wraps the line in comment marks, which denote a Constitutional Court ruling. */
  hasCourtMark: boolean;
}

export const ARTICLE_HEADING = /^Стаття (\d+(?:-\d+)*)(?: ?\.|$) ?(.*)$/;
/** What remains of an excluded item once its note is removed. */
export const EMPTY_ITEM =
  /^(?:[\d.-]+[.)]|[а-яіїєґ]\))? ?(?:(?:виключен(?:[аоі]|ий)|втрати(?:в|ла) чинність)(?: на підставі .*)?)?[.;]?$|^_+$/i;
/** A suspension or a ruling of unconstitutionality is printed above the text that it concerns. */
const LEADING_NOTE = /^У період дії|^Дію |неконституційн/;

/** Joins the lines of a multi-line note. An unclosed note ends before the next note or article. */
function joinNoteLines(sourceLines: readonly SourceLine[]): SourceLine[] {
  const lines: SourceLine[] = [];
  let openLine: SourceLine | undefined;
  for (const sourceLine of sourceLines) {
    const text = normalizeText(sourceLine.text);
    if (openLine && !text.startsWith('{') && !ARTICLE_HEADING.test(text)) {
      openLine.text += ` ${text}`;
      if (text.includes('}')) openLine = undefined;
      continue;
    }
    const line = { ...sourceLine, text };
    lines.push(line);
    openLine = text.lastIndexOf('{') > text.lastIndexOf('}') ? line : undefined;
  }
  return lines;
}

/** Removes editorial markup and amendment history, and attaches every other note to its line. */
export function readLines(sourceLines: readonly SourceLine[]): Line[] {
  const lines: Line[] = [];
  let pendingNotes: string[] = [];
  let pendingMarker = '';
  for (const sourceLine of joinNoteLines(sourceLines)) {
    const notes: string[] = [];
    const text = sourceLine.text
      .replace(/ ?\{([^{}]*)\}?/g, (_markup, note: string) => {
        if (changesLegalEffect(note.trim())) notes.push(note.trim());
        return '';
      })
      .replace(/\/\*|\*\//g, '')
      .trim();
    if (EMPTY_ITEM.test(text)) {
      pendingNotes.push(...notes);
      // A point whose first paragraph is excluded continues on the next line.
      if (/^[\d-]+\. \{Абзац перший пункту/.test(sourceLine.text)) pendingMarker = `${text} `;
      continue;
    }
    const article = ARTICLE_HEADING.exec(text)?.[1];
    for (const note of pendingNotes) {
      const isLeading = article ? namesArticle(note, article) : LEADING_NOTE.test(note);
      (isLeading ? notes : lines.at(-1)?.notes)?.push(note);
    }
    lines.push({
      ...sourceLine,
      text: pendingMarker + text,
      notes,
      hasCourtMark: sourceLine.text.includes('/*'),
    });
    pendingNotes = [];
    pendingMarker = '';
  }
  lines.at(-1)?.notes.push(...pendingNotes);
  return lines;
}
