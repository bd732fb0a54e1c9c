import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { ModelAnswerEngine } from '../../apps/server/src/features/answers/model/ModelAnswerEngine.ts';
import { OperationalError } from '../../apps/server/src/logging/OperationalError.ts';
import { runMain } from '../../apps/server/src/process.ts';
import { systemClock } from '../../apps/server/src/systemClock.ts';
import { createEvaluationContext } from '../evaluationContext.ts';
import { printMeasures } from '../measure.ts';
import { answerRows, readAnswerRows, type AnsweredRow } from './answerRows.ts';
import { measureCitizenAnswers } from './measureCitizenAnswers.ts';
import { MissingResponseError, RecordingChatModel } from './RecordingChatModel.ts';

// Usage: npm run answers:replay -- DIRECTORY [FIRST_ROW [LAST_ROW]]
// The files quote the questions and the law, so DIRECTORY belongs outside the repository.

function formatFinalAnswer({ question, answer }: AnsweredRow): string {
  const provisionIds = answer?.citations.map(({ actId, article }) => `${actId}:${article}`) ?? [];
  return `# Question\n${question}\n\n# Answer (${answer?.outcome ?? 'failed'})\n${answer?.text ?? ''}\n\n# Cited\n${provisionIds.join(' ')}\n`;
}

await runMain(async () => {
  const [directory, firstRow = 1, lastRow = Infinity] = parseArgs({ allowPositionals: true }).positionals;
  if (!directory) throw new OperationalError('The DIRECTORY argument is required');
  await mkdir(directory, { recursive: true });
  const context = await createEvaluationContext();
  const rows: AnsweredRow[] = [];
  const chatModels: RecordingChatModel[] = [];
  for (const [index, row] of (await readAnswerRows(context, 'citizen')).entries()) {
    if (index + 1 < Number(firstRow) || index + 1 > Number(lastRow)) continue;
    const pathPrefix = join(directory, String(index + 1).padStart(3, '0'));
    const chatModel = new RecordingChatModel(pathPrefix);
    chatModels.push(chatModel);
    try {
      rows.push(...(await answerRows(new ModelAnswerEngine(context, chatModel, systemClock), [row])));
      await writeFile(`${pathPrefix}.answer.txt`, formatFinalAnswer(rows.at(-1)!));
    } catch (error) {
      if (!(error instanceof MissingResponseError)) throw error;
      console.log(`Missing: ${error.message}`);
    }
  }
  await context.embedder.close();
  if (rows.length === 0) return;
  printMeasures(`Replayed ${rows.length} of ${chatModels.length} rows`, [
    ...measureCitizenAnswers(context.index, rows, true),
    {
      name: 'Rows with a second request',
      value: chatModels.filter(({ requestCount }) => requestCount > 1).length,
    },
    {
      name: 'Requests changed since they were answered',
      value: chatModels.filter(({ isStale }) => isStale).length,
    },
  ]);
});
