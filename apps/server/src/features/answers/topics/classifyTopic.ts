import { TOPIC_CLASSIFIERS } from '@legal-rights/content/topics';
import { computeLogit } from './logisticRegression.ts';
import { createStemFeatures } from './topicFeatures.ts';

/** Log-odds: a positive value means more likely than not. */
export interface TopicLogits {
  /** The text is not a legal request. */
  offTopic: number;
  /** Given a legal request: its governing act is outside the catalog. */
  uncovered: number;
}

const CREATIVE_GENRE =
  /(?<!\p{L})(?:вірш|стих(?![іи][йя])|анекдот|жарт(?!ома|ув)|шутк|казк|сказк|пісн[юія]|песн[юия]|реп |тост(?!ер)|прив[іе]тай|привітанн|поздрав|серіал|сериал|фільм(?!ув)|фильм|гороскоп|сонник|сниться|снится|наснил|загадк|кросворд|оповіданн|сценарі|мем(?!\p{L}))/iu;
const REQUEST_WORD =
  /(?<!\p{L})(?:напиши|склади|придума[йт]|вигадай|сочини|розкажи|расскажи|порадь|посоветуй|заспівай|привітай|поздравь|подивитис|посмотреть|до чого|к чему)/iu;
/** A linear model lets the legal words of «напиши вірш про повістку» outweigh the request. */
const CREATIVE_REQUEST_LOGIT = 2.5;
const MAX_CREATIVE_REQUEST_LENGTH = 200;

const stemIndexes = new Map(TOPIC_CLASSIFIERS.stems.split(' ').map((stem, index) => [stem, index]));

function isCreativeRequest(text: string): boolean {
  return text.length <= MAX_CREATIVE_REQUEST_LENGTH && CREATIVE_GENRE.test(text) && REQUEST_WORD.test(text);
}

/** Averages a model of the words and a model of the embedding. Without `vector`, the words decide. */
export function classifyTopic(text: string, vector?: Float32Array): TopicLogits {
  const stemFeatures = createStemFeatures(text, stemIndexes);
  function computeMeanLogit({ lexical, semantic }: typeof TOPIC_CLASSIFIERS.offTopic): number {
    const lexicalLogit = computeLogit(lexical, stemFeatures);
    return vector
      ? (lexicalLogit + computeLogit(semantic, { indexes: [...vector.keys()], values: vector })) / 2
      : lexicalLogit;
  }
  return {
    offTopic: Math.max(
      computeMeanLogit(TOPIC_CLASSIFIERS.offTopic),
      isCreativeRequest(text) ? CREATIVE_REQUEST_LOGIT : -Infinity,
    ),
    uncovered: computeMeanLogit(TOPIC_CLASSIFIERS.uncovered),
  };
}
