import { joinParagraphs, type DocumentParagraph } from '../reading/assembleDocument.ts';
import { createPassage, matchesPattern, type Passage } from './matchesPattern.ts';

/** A full stop ends a sentence unless it follows an initial or an abbreviation that precedes a name. */
const SENTENCE_BOUNDARY =
  /(?<=[.!?])(?<!^[\d.]+|(?:^|[\s(.\d])(?:\p{Lu}|р|м|с|смт|вул|просп|пров|бульв|пл|обл|гр|ім|ст|н|з)\.|[:;] [\d.]+) (?=[\p{Lu}«])/u;
/** A clause number, a list letter or a bullet. */
const ITEM_MARKER =
  /^(?:(?:\d{1,2}\.)+(?:\d{1,2},?(?= ?[\p{Lu}«]))?|(?:\d{1,2}|\p{Ll})\)|[\p{Pd}•·*]) ?(?=[\p{L}«])/u;
/** An unnumbered list item starts with a bullet, a lower-case letter or an infinitive. */
const LIST_ITEM = /^(?:[\p{Pd}•·*\p{Ll}]|\d{1,2}\)|\p{L}+[аиія]ти(?:ся|сь)? )/u;
const LIST_INTRODUCTION = /^[^:;]{5,100}:|^[^:;]{5,40}(?:право|права|аний|ана|ється)$/iu;
const LIST_INTRODUCTION_PATTERN = '@may|@mayNot|@must|=права|=обов’язки';
const DATE_LABEL = /^(?:дата|строк|термін) [^\d.]{3,40}$/iu;
/** A longer paragraph is matched and quoted sentence by sentence. */
const MAX_CLAUSE_LENGTH = 500;

export interface Clause extends DocumentParagraph, Passage {
  /** A list item is prefixed with the introduction of its list, which names the party. */
  sentences: Passage[];
}

export interface ParsedDocument extends Passage {
  clauses: Clause[];
  sentences: Passage[];
}

interface Segment {
  /** A substring of the paragraph. */
  quote: string;
  sentence: Passage;
}

/** Joins a form's label, such as «Дата явки», to the value on the next line. */
function joinDateLabels(paragraphs: DocumentParagraph[]): DocumentParagraph[] {
  const joinedParagraphs: DocumentParagraph[] = [];
  for (const paragraph of paragraphs) {
    const previous = joinedParagraphs.at(-1);
    if (previous && DATE_LABEL.test(previous.text) && /^«?\d.{3,14}\d{4}/.test(paragraph.text))
      previous.text += `\n${paragraph.text}`;
    else joinedParagraphs.push({ ...paragraph });
  }
  return joinedParagraphs;
}

/** Returns the start of `text` if it introduces a list of rights or duties: «Наймодавець має право:». */
function findListIntroduction(text: string): string | undefined {
  const [introduction] = LIST_INTRODUCTION.exec(text.replace(ITEM_MARKER, '')) ?? [];
  return introduction && matchesPattern(createPassage(introduction), LIST_INTRODUCTION_PATTERN)
    ? introduction
    : undefined;
}

function splitSegments(text: string, inheritedIntroduction: string | undefined): Segment[] {
  return text.split(SENTENCE_BOUNDARY).flatMap((sentenceText, sentenceIndex) => {
    const introduction =
      findListIntroduction(sentenceText) ?? (sentenceIndex === 0 ? inheritedIntroduction : undefined);
    return (introduction ? sentenceText.split(/(?<=;) /) : [sentenceText]).map((quote) => {
      const item = quote.replace(ITEM_MARKER, '');
      const needsIntroduction = introduction && !item.startsWith(introduction);
      return { quote, sentence: createPassage(needsIntroduction ? `${introduction} ${item}` : item) };
    });
  });
}

function parseClauses({ text, pageNumber }: DocumentParagraph, introduction: string | undefined): Clause[] {
  const segments = splitSegments(text, introduction);
  return text.length <= MAX_CLAUSE_LENGTH && !segments.slice(0, -1).some(({ quote }) => quote.endsWith(';'))
    ? [{ ...createPassage(text), pageNumber, sentences: segments.map(({ sentence }) => sentence) }]
    : segments.map(({ quote, sentence }) => ({ ...createPassage(quote), pageNumber, sentences: [sentence] }));
}

export function parseDocument(paragraphs: DocumentParagraph[]): ParsedDocument {
  const clauses: Clause[] = [];
  let list: { introduction: string; clauseNumber: string | undefined } | undefined;
  for (const paragraph of joinDateLabels(paragraphs)) {
    const { text } = paragraph;
    const isSubclause = list?.clauseNumber && text.startsWith(`${list.clauseNumber}.`);
    if (!isSubclause && !LIST_ITEM.test(text)) list = undefined;
    clauses.push(...parseClauses(paragraph, list?.introduction));
    const introduction = findListIntroduction(text);
    if (introduction) list = { introduction, clauseNumber: /^\d+(?:\.\d+)*/.exec(text)?.[0] };
  }
  return {
    ...createPassage(joinParagraphs(paragraphs)),
    clauses,
    sentences: clauses.flatMap(({ sentences }) => sentences),
  };
}
