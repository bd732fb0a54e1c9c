/** Multiplies a row-major matrix by a vector. Unrolled by four, because it is the hot loop of a search. */
export function multiplyMatrix(matrix: Float32Array, vector: Float32Array): Float32Array {
  const columnCount = vector.length;
  const product = new Float32Array(matrix.length / columnCount);
  for (let row = 0, offset = 0; row < product.length; row++) {
    let sum = 0;
    for (let column = 0; column < columnCount; column += 4, offset += 4) {
      sum +=
        matrix[offset]! * vector[column]! +
        matrix[offset + 1]! * vector[column + 1]! +
        (matrix[offset + 2]! * vector[column + 2]! + matrix[offset + 3]! * vector[column + 3]!);
    }
    product[row] = sum;
  }
  return product;
}

export function normalizeLength(vector: Float32Array): Float32Array {
  const length = Math.sqrt(multiplyMatrix(vector, vector)[0]!) || 1;
  return vector.map((component) => component / length);
}

export function averageVectors(vectors: readonly Float32Array[]): Float32Array {
  const mean = new Float32Array(vectors[0]?.length ?? 0);
  for (const vector of vectors) {
    for (let index = 0; index < mean.length; index++) mean[index]! += vector[index]! / vectors.length;
  }
  return mean;
}

export function subtractVector(vector: Float32Array, subtrahend: Float32Array): Float32Array {
  return vector.map((component, index) => component - subtrahend[index]!);
}
