import type { Answer } from '@legal-rights/contracts/questions';
import { annotateFines } from '@legal-rights/legislation/figures';
import type { AnswerEngine, AnswerRequest } from '../../../apps/server/src/features/answers/answerEngine.ts';
import {
  formatList,
  formatQuote,
  formatSteps,
  joinBlocks,
  truncateText,
} from '../../../apps/server/src/features/answers/answerText.ts';
import {
  createRefusal,
  type Draft,
  type Evidence,
} from '../../../apps/server/src/features/answers/evidence.ts';
import type { GuideStep } from '../../../apps/server/src/features/answers/findGuideSteps.ts';
import { computeSums } from '../../../apps/server/src/features/answers/passages/computeSums.ts';
import {
  getParagraphTexts,
  getProvisionIds,
  type Passage,
} from '../../../apps/server/src/features/answers/passages/passage.ts';
import { selectParagraphs } from '../../../apps/server/src/features/answers/passages/selectParagraphs.ts';
import {
  runAnswerPipeline,
  type DraftRequest,
  type DraftWriter,
  type IndexProvider,
} from '../../../apps/server/src/features/answers/runAnswerPipeline.ts';
import { verifyReferences } from '../../../apps/server/src/features/answers/verification/verifyReferences.ts';
import { addGuideSteps } from './addGuideSteps.ts';
import { choosePassages } from './choosePassages.ts';
import { quoteDocument } from './quoteDocument.ts';

const QUOTE_LENGTH = 500;
const MAX_QUOTED_PARAGRAPH_LENGTH = 900;
const WEAK_MATCH_NOTICE = 'Ось найближчі норми. Збіг неточний, тож перевірте, чи вони про вашу ситуацію.';

async function quotePassage(passage: Passage, question: string): Promise<string> {
  const paragraphIndexes = await selectParagraphs(
    passage,
    `${question} ${passage.summary ?? ''}`,
    QUOTE_LENGTH,
  );
  const paragraphs = getParagraphTexts({ ...passage, paragraphIndexes });
  return formatQuote(
    `Текст ${passage.provision.citationLabel}`,
    paragraphs.map((text) => truncateText(annotateFines(text), MAX_QUOTED_PARAGRAPH_LENGTH)),
  );
}

function appendCitations(sentence: string, passages: readonly Passage[]): string {
  const labels = passages.map(({ provision }) => provision.citationLabel).join(', ');
  return labels ? `${sentence.replace(/\.$/, '')} (${labels}).` : sentence;
}

async function renderPassages(
  passages: readonly Passage[],
  steps: readonly GuideStep[],
  { index, question }: Evidence,
): Promise<string> {
  const [lead, ...others] = passages;
  if (!lead) return '';
  const leadQuote = await quotePassage(lead, question);
  const items = others.flatMap((passage) => [
    ...(passage.summary ? [appendCitations(passage.summary, [passage])] : []),
    ...computeSums(index, [lead, passage]),
  ]);
  const relatedRules = formatList('Також варто знати', [
    ...new Set([...computeSums(index, [lead]), ...items, ...computeSums(index, passages)]),
  ]);
  return joinBlocks([
    lead.summary ?? leadQuote,
    formatSteps(
      'Що робити',
      steps.map((step) => appendCitations(step.text, step.passages)),
    ),
    relatedRules,
    lead.summary ? leadQuote : '',
    ...(await Promise.all(
      others.filter(({ summary }) => !summary).map((passage) => quotePassage(passage, question)),
    )),
  ]);
}

/** Answers without a chat model, from the summaries, text and sums that the model would have received. */
export class ExtractiveAnswerEngine implements AnswerEngine, DraftWriter {
  readonly disclaimer =
    'Цю відповідь складено без мовної моделі: це знайдені норми та пояснення до них, які заздалегідь підготував ШІ. Це правова інформація, а не консультація адвоката.';
  readonly #legislation: IndexProvider;

  constructor(legislation: IndexProvider) {
    this.#legislation = legislation;
  }

  generateAnswer(request: AnswerRequest): Promise<Answer> {
    return runAnswerPipeline(this.#legislation.index, request, this);
  }

  async writeDraft({ evidence, prediction, violations }: DraftRequest): Promise<Draft> {
    const { outcome, isCertain } = prediction;
    const documentQuote = await quoteDocument(evidence);
    if (outcome !== 'answered' && !documentQuote) return createRefusal(outcome);
    const isStrongMatch = outcome === 'answered' && isCertain;
    // The text of the law replaces a summary that fails verification, so that the user still gets an answer.
    const matches = choosePassages(
      documentQuote && !isStrongMatch ? [] : evidence.passages,
      evidence.question,
    )
      .map((passage) =>
        violations.length > 0 || verifyReferences(passage.summary ?? '', evidence).violations.length > 0
          ? { ...passage, summary: undefined }
          : passage,
      )
      .filter(({ summary, paragraphIndexes }) => summary !== undefined || paragraphIndexes.length > 0);
    if (matches.length === 0 && !documentQuote) return createRefusal('not_covered');
    const { passages, steps } =
      isStrongMatch && violations.length === 0
        ? addGuideSteps(matches, evidence)
        : { passages: matches, steps: [] };
    return {
      outcome: 'answered',
      text: joinBlocks([
        documentQuote || (isStrongMatch ? '' : WEAK_MATCH_NOTICE),
        await renderPassages(passages, steps, evidence),
      ]),
      provisionIds: getProvisionIds([...passages, ...steps.flatMap((step) => step.passages)]),
    };
  }
}
