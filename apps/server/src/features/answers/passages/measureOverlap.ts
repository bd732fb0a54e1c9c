import { extractStems } from '../topics/topicFeatures.ts';

const MIN_STEM_LENGTH = 4;

/** Returns the share of the content words of `text` that also occur in `otherText`, in any inflection. */
export function measureOverlap(text: string, otherText: string): number {
  const stems = new Set([...extractStems(text)].filter(({ length }) => length >= MIN_STEM_LENGTH));
  return stems.intersection(extractStems(otherText)).size / Math.max(stems.size, 1);
}
