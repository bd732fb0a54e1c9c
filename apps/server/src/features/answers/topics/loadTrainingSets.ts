import { readFile } from 'node:fs/promises';
import { loadAnnotationFiles } from '@legal-rights/content/annotations';
import { GUIDES } from '@legal-rights/content/guides';
import type { TextEmbedder } from '@legal-rights/legislation/search';

export const TOPIC_DIRECTORY = new URL('../../../../../../packages/content/data/topics/', import.meta.url);
/** One annotation question in this many is embedded. The lexical model learns from all of them. */
const SAMPLING_INTERVALS = { annotated: 13, terse: 3, story: 1 };
const MAX_TERSE_WORD_COUNT = 4;
const MIN_STORY_WORD_COUNT = 30;

export interface TrainingText {
  text: string;
  vector?: Float32Array;
}

/**
 * `annotated` holds the annotations' questions, and `covered` the other questions that the corpus answers. `terse`
 * and `story` repeat the shortest and longest of `annotated`, which have the smallest share of legal words.
 */
export type TrainingSets = Record<
  'offTopic' | 'uncovered' | 'covered' | 'annotated' | 'terse' | 'story',
  TrainingText[]
>;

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
  const embedSample = async (texts: string[], interval: number): Promise<TrainingText[]> => [
    ...texts.map((text) => ({ text })),
    ...(await embedTexts(alternateStyles(texts.filter((_text, index) => index % interval === 0)))),
  ];
  const terseQuestions = questions.filter((question) => question.split(' ').length <= MAX_TERSE_WORD_COUNT);
  const stories = questions.filter((question) => question.split(' ').length >= MIN_STORY_WORD_COUNT);
  return {
    offTopic: await embedTexts(examples.offTopic.flatMap(createStyleVariants)),
    uncovered: await embedTexts(examples.uncovered.flatMap(createStyleVariants)),
    covered: await embedTexts([
      ...examples.covered.flatMap(createStyleVariants),
      ...alternateStyles(GUIDES.flatMap((guide) => guide.questions)),
    ]),
    annotated: await embedSample(questions, SAMPLING_INTERVALS.annotated),
    terse: await embedSample(terseQuestions, SAMPLING_INTERVALS.terse),
    story: await embedSample(stories, SAMPLING_INTERVALS.story),
  };
}
