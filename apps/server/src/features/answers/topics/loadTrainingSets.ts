import { readFile } from 'node:fs/promises';
import { loadAnnotationFiles } from '@legal-rights/content/annotations';
import { GUIDES } from '@legal-rights/content/guides';
import type { TextEmbedder } from '@legal-rights/legislation/search';

export const TOPIC_DIRECTORY = new URL('../../../../../../packages/content/data/topics/', import.meta.url);
/** One annotation question in this many is embedded. The lexical model learns from all of them. */
const SAMPLING_INTERVAL = 13;

export interface TrainingText {
  text: string;
  vector?: Float32Array;
}

/** `annotated` holds the annotations' questions, and `covered` the other questions that the corpus answers. */
export type TrainingSets = Record<'offTopic' | 'uncovered' | 'covered' | 'annotated', TrainingText[]>;

/** Every set gets both styles, or the classifier would learn letter case and punctuation. */
function createStyleVariants(text: string): string[] {
  const sentence = /^\p{Ll}/u.test(text) ? `${text.charAt(0).toUpperCase()}${text.slice(1)}?` : text;
  return [sentence, text.toLowerCase().replace(/[?!.]/g, '')];
}

function alternateStyles(texts: readonly string[]): string[] {
  return texts.map((text, index) => createStyleVariants(text)[index % 2]!);
}

export async function loadTrainingSets(embedder: TextEmbedder): Promise<TrainingSets> {
  const embedTexts = (texts: string[]): Promise<TrainingText[]> =>
    Promise.all(texts.map(async (text) => ({ text, vector: (await embedder.embedTexts([text]))[0] })));
  const examples = JSON.parse(await readFile(new URL('examples.json', TOPIC_DIRECTORY), 'utf8')) as Record<
    'offTopic' | 'uncovered' | 'covered',
    string[]
  >;
  const questions = (await loadAnnotationFiles()).flatMap(({ annotations }) =>
    annotations.flatMap((annotation) => annotation.questions),
  );
  const sampledQuestions = questions.filter((_question, index) => index % SAMPLING_INTERVAL === 0);
  return {
    offTopic: await embedTexts(examples.offTopic.flatMap(createStyleVariants)),
    uncovered: await embedTexts(examples.uncovered.flatMap(createStyleVariants)),
    covered: await embedTexts([
      ...examples.covered.flatMap(createStyleVariants),
      ...alternateStyles(GUIDES.flatMap((guide) => guide.questions)),
    ]),
    annotated: [
      ...questions.map((text) => ({ text })),
      ...(await embedTexts(alternateStyles(sampledQuestions))),
    ],
  };
}
