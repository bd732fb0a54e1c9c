/**
 * Returns the first index of the longest run of cited paragraphs, the later one on a tie. A citation often starts
 * with a lone lead-in, and the text below that can be another rule, such as the peacetime fine.
 */
export function findScrollTarget(citedIndexes: readonly number[]): number | undefined {
  let targetIndex: number | undefined;
  let longestLength = 0;
  for (const startIndex of citedIndexes.filter((index) => !citedIndexes.includes(index - 1))) {
    let runLength = 1;
    while (citedIndexes.includes(startIndex + runLength)) runLength++;
    if (runLength >= longestLength) [targetIndex, longestLength] = [startIndex, runLength];
  }
  return targetIndex;
}
