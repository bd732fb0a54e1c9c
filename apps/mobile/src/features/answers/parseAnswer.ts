import type { Answer } from '@legal-rights/contracts/questions';

/** A longer first sentence would fill the screen in the heading's type size. */
const MAX_LEAD_LENGTH = 220;

export interface AnswerLine {
  kind: 'lead' | 'heading' | 'paragraph' | 'item' | 'quote';
  text: string;
  /** Set for an item of a numbered list. */
  number?: number;
}

export interface ParsedAnswer {
  blocks: AnswerLine[][];
  disclaimer: string | undefined;
}

type AnswerContent = Pick<Answer, 'text' | 'immediateSteps' | 'citations'>;

function parseLine(line: string, index: number): AnswerLine {
  if (line.startsWith('• ')) return { kind: 'item', text: line.slice(2) };
  if (line.startsWith('> ')) return { kind: 'quote', text: line.slice(2) };
  const [, number, text] = /^(\d{1,2})\. (.+)$/.exec(line) ?? [];
  if (text) return { kind: 'item', text, number: Number(number) };
  return { kind: index === 0 && line.endsWith(':') ? 'heading' : 'paragraph', text: line };
}

/** A sentence ends before a capital letter, which leaves "ст. 210" and "грн. за" whole. */
function splitLead([firstLine, ...otherLines]: AnswerLine[]): AnswerLine[] {
  if (!firstLine) return [];
  const boundaryIndex = firstLine.text.search(/[.!?] +«?[А-ЯІЇЄҐ]/);
  const leadLength = boundaryIndex === -1 ? firstLine.text.length : boundaryIndex + 1;
  if (firstLine.kind !== 'paragraph' || leadLength > MAX_LEAD_LENGTH) return [firstLine, ...otherLines];
  const lines: AnswerLine[] = [
    { kind: 'lead', text: firstLine.text.slice(0, leadLength) },
    { kind: 'paragraph', text: firstLine.text.slice(leadLength).trim() },
  ];
  return [...lines.filter(({ text }) => text !== ''), ...otherLines];
}

/** The text repeats the immediate steps and the sources for copying. The card shows both from their own fields. */
function isShownSeparately(block: AnswerLine[], { immediateSteps, citations }: AnswerContent): boolean {
  const lines = block.filter(({ kind }) => kind !== 'heading');
  if (lines.length === 0) return false;
  if (lines.every(({ text }) => immediateSteps.includes(text))) return true;
  const hasSourcesHeading = /^Джерел[ао]:$/.test(block[0]?.text ?? '');
  return hasSourcesHeading && lines.every(({ text }) => citations.some(({ label }) => text.includes(label)));
}

/** Parses the format that `answerSchema.text` describes. */
export function parseAnswer(answer: AnswerContent): ParsedAnswer {
  const blockTexts = answer.text.trim().split(/\n\s*\n/);
  const disclaimer = blockTexts.length > 1 ? blockTexts.pop() : undefined;
  const blocks = blockTexts
    .map((blockText) => blockText.split('\n').map(parseLine))
    .filter((block) => !isShownSeparately(block, answer))
    .map((block, index) => (index === 0 ? splitLead(block) : block));
  return { blocks, disclaimer };
}
