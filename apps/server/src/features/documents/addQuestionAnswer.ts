import { CHECKLISTS } from '@legal-rights/content/checklists';
import type { ServerContext } from '../../context.ts';
import { joinBlocks } from '../answers/answerText.ts';
import { deduplicateCitations, formatAnalysis } from './formatAnalysis.ts';
import type { AnalysisResult } from './settleAnalysis.ts';

const FAILURE_TEXT = 'Не вдалося відповісти на ваше запитання. Поставте його ще раз у цій розмові.';

/** Answers the upload's question as a follow-up would be answered. A failure does not cost the analysis. */
export async function addQuestionAnswer(
  context: ServerContext,
  result: AnalysisResult,
  question: string,
  signal: AbortSignal,
): Promise<AnalysisResult> {
  const { analysis, ocrText } = result;
  try {
    const { text, citations, immediateSteps, guideIds } = await context.answerEngine.generateAnswer({
      messages: [{ role: 'user', text: question }],
      category: CHECKLISTS[analysis.documentType].category,
      documentText: ocrText,
      documentAnalysisText: formatAnalysis(analysis),
      signal,
    });
    // The analysis has its own sources and disclaimer.
    const questionAnswer = joinBlocks(
      text
        .split('\n\n')
        .slice(0, -1)
        .filter((block) => !block.startsWith('Джерела:')),
    );
    return {
      ocrText,
      immediateSteps,
      guideIds,
      analysis: {
        ...analysis,
        questionAnswer,
        citations: deduplicateCitations([...analysis.citations, ...citations]),
      },
    };
  } catch (error) {
    context.logger.error({ err: error }, 'Answer to a document question failed');
    return { ...result, analysis: { ...analysis, questionAnswer: FAILURE_TEXT } };
  }
}
