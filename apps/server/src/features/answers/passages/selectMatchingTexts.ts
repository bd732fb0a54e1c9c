import { createBm25Index } from '@legal-rights/legislation/search';

/** Returns the ascending indexes of the texts that match `query` best and fit `maxLength`, and at least one. */
export async function selectMatchingTexts(
  texts: readonly string[],
  query: string,
  maxLength: number,
): Promise<number[]> {
  if (texts.join('').length <= maxLength) return [...texts.keys()];
  const scores = (await createBm25Index(texts)).scoreDocuments(query);
  const selectedIndexes: number[] = [];
  let totalLength = 0;
  for (const [index, text] of [...texts.entries()].sort(
    ([left], [right]) => scores[right]! - scores[left]!,
  )) {
    totalLength += text.length;
    if (totalLength > maxLength && selectedIndexes.length > 0) break;
    selectedIndexes.push(index);
  }
  return selectedIndexes.sort((left, right) => left - right);
}
