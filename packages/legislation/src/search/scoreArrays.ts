function getDistribution(scores: Float32Array): { mean: number; deviation: number } {
  let sum = 0;
  let squareSum = 0;
  for (const score of scores) {
    sum += score;
    squareSum += score * score;
  }
  const mean = sum / scores.length;
  return { mean, deviation: Math.sqrt(squareSum / scores.length - mean * mean) || 1 };
}

/** Converts to z-scores, which puts signals with different scales on one. */
export function standardizeScores(scores: Float32Array): Float32Array {
  const { mean, deviation } = getDistribution(scores);
  return scores.map((score) => (score - mean) / deviation);
}

/** Returns the indexes of the `count` highest positive scores, highest first. */
export function findTopIndexes(scores: Float32Array, count: number): number[] {
  const topIndexes: number[] = [];
  let threshold = 0;
  for (let index = 0; index < scores.length; index++) {
    const score = scores[index]!;
    if (score <= threshold) continue;
    topIndexes.splice(topIndexes.findLastIndex((other) => scores[other]! >= score) + 1, 0, index);
    if (topIndexes.length > count) threshold = scores[topIndexes.pop()!]!;
  }
  return topIndexes;
}
