import { CLAUSE_NUMBER, joinParagraphs, type DocumentParagraph } from '../reading/assembleDocument.ts';
import { createPassage, type Passage } from './matchesPattern.ts';

/** A full stop ends a sentence unless it follows an initial or an abbreviation that precedes a name. */
const SENTENCE_BOUNDARY =
  /(?<=[.!?])(?<!(?:^|[\s(.\d])(?:\p{Lu}|р|м|с|смт|вул|просп|пров|бульв|пл|обл|гр|ім|ст|н|з)\.) (?=[\p{Lu}«])/u;
/** A longer paragraph is matched and quoted sentence by sentence. */
const MAX_CLAUSE_LENGTH = 500;

export interface Clause extends DocumentParagraph, Passage {
  sentences: Passage[];
}

export interface ParsedDocument extends Passage {
  clauses: Clause[];
  sentences: Passage[];
}

function parseClauses({ text, pageNumber }: DocumentParagraph): Clause[] {
  const sentences = text.replace(CLAUSE_NUMBER, '').split(SENTENCE_BOUNDARY).map(createPassage);
  return text.length <= MAX_CLAUSE_LENGTH
    ? [{ ...createPassage(text), pageNumber, sentences }]
    : sentences.map((sentence) => ({ ...sentence, pageNumber, sentences: [sentence] }));
}

export function parseDocument(paragraphs: DocumentParagraph[]): ParsedDocument {
  const clauses = paragraphs.flatMap(parseClauses);
  return {
    ...createPassage(joinParagraphs(paragraphs)),
    clauses,
    sentences: clauses.flatMap(({ sentences }) => sentences),
  };
}
