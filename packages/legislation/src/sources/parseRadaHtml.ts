import { Parser } from 'htmlparser2';
import type { SourceLine } from '../parser/index.ts';

export interface RadaHtmlDocument {
  actId: string | undefined;
  editionDate: string | undefined;
  /** False when the page has no document body, or ends inside it. */
  isComplete: boolean;
  lines: SourceLine[];
}

const LINE_BREAKING_TAGS = new Set(['p', 'br', 'div', 'td', 'th', 'h3', 'pre', 'li']);

export function parseRadaHtml(html: string): RadaHtmlDocument {
  const document: RadaHtmlDocument = {
    actId: undefined,
    editionDate: undefined,
    isComplete: false,
    lines: [],
  };
  let bodyDepth = 0;
  let text = '';
  let anchor: string | undefined;

  function endLine(): void {
    const lineText = text.trim();
    if (lineText) document.lines.push({ text: lineText, anchor });
    text = '';
  }

  new Parser({
    onopentag(tag, attributes): void {
      if (LINE_BREAKING_TAGS.has(tag)) endLine();
      if (tag === 'div' && (bodyDepth > 0 || attributes.id === 'article')) bodyDepth++;
      if (tag === 'a' && /^[no]\d+$/.test(attributes.name ?? '')) anchor = attributes.name;
      if (tag === 'meta' && attributes.name === 'Nreg') document.actId = attributes.content;
      if (tag === 'meta' && attributes.name === 'Description') {
        const date = /станом на (\d\d\.\d\d\.\d{4})/.exec(attributes.content ?? '')?.[1];
        document.editionDate = date?.split('.').reverse().join('-');
      }
    },
    ontext(data): void {
      if (bodyDepth > 0) text += data;
    },
    onclosetag(tag, isImplied): void {
      if (LINE_BREAKING_TAGS.has(tag)) endLine();
      if (tag === 'div' && bodyDepth > 0 && --bodyDepth === 0) document.isComplete = !isImplied;
    },
  }).end(html);
  return document;
}
