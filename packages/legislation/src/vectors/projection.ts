import { CholeskyDecomposition, inverse, Matrix } from 'ml-matrix';
import { averageVectors, multiplyMatrix, normalizeLength, subtractVector } from './vectorMath.ts';

/**
 * Fits within-class covariance normalization. Each group holds the embeddings of texts about one rule, so the
 * directions in which a group varies encode language and register, not meaning. The projection shrinks them.
 */
export function fitProjection(groups: readonly Float32Array[][]): Float32Array {
  const residuals = new Matrix(
    groups.flatMap((group) => {
      const groupMean = averageVectors(group);
      return group.map((vector) => subtractVector(vector, groupMean));
    }),
  );
  const scatter = residuals.transpose().mmul(residuals);
  // Adding the mean eigenvalue keeps directions with little variance from being amplified into noise.
  scatter.add(Matrix.eye(scatter.rows, scatter.rows, scatter.trace() / scatter.rows));
  const whitening = inverse(new CholeskyDecomposition(scatter).lowerTriangularMatrix);
  return Float32Array.from([...averageVectors(groups.flat()), ...whitening.to1DArray()]);
}

/** Centres and whitens an embedding, and scales it to unit length. */
export function projectVector(projection: Float32Array, vector: Float32Array): Float32Array {
  const centredVector = subtractVector(vector, projection);
  return normalizeLength(multiplyMatrix(projection.subarray(vector.length), centredVector));
}
