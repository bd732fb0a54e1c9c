import type { GreyImage } from './greyImage.ts';

const INK_THRESHOLD = 140;
const SAMPLE_STEP = 11;
const BIN_HEIGHT = 4;
const MAX_SKEW_DEGREES = 45;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Skew {
  /** Clockwise angle of the text line through the image's centre. Near 90 for a sideways page. */
  angleDegrees: number;
  /** Change of that angle per 1,000 pixels down the page. Perspective makes the lines converge. */
  convergenceDegrees: number;
}

/** Coordinates relative to the image's centre. */
type Point = [x: number, y: number];

function sampleInkPoints({ pixels, width, height }: GreyImage): Point[] {
  const points: Point[] = [];
  // A varying step avoids a lattice, which would look like lines at its own angle.
  for (
    let index = 0, count = 0;
    index < pixels.length;
    index += 1 + (((count++ * count) % 1009) % (2 * SAMPLE_STEP))
  ) {
    if ((pixels[index] ?? 0) < INK_THRESHOLD)
      points.push([(index % width) - width / 2, Math.floor(index / width) - height / 2]);
  }
  return points;
}

export function getSkewCoefficients({ angleDegrees, convergenceDegrees }: Skew): {
  sine: number;
  cosine: number;
  convergence: number;
} {
  const angle = angleDegrees * RADIANS_PER_DEGREE;
  return {
    sine: Math.sin(angle),
    cosine: Math.cos(angle),
    convergence: (convergenceDegrees * RADIANS_PER_DEGREE) / 1000,
  };
}

/** The projection of the ink across the lines has its steepest steps when `skew` matches them. */
function scoreSkew(points: Point[], radius: number, skew: Skew): number {
  const { sine, cosine, convergence } = getSkewCoefficients(skew);
  const inkCounts = new Int32Array(Math.ceil((2 * radius) / BIN_HEIGHT));
  for (const [x, y] of points) {
    const row = (y * cosine - x * sine) / (1 + convergence * (x * cosine + y * sine));
    const binIndex = Math.floor((row + radius) / BIN_HEIGHT);
    inkCounts[binIndex] = (inkCounts[binIndex] ?? 0) + 1;
  }
  // Square roots keep a page edge or a table rule from outweighing the text.
  return inkCounts.reduce(
    (score, count, index) => score + (Math.sqrt(count) - Math.sqrt(inkCounts[index - 2] ?? 0)) ** 2,
    0,
  );
}

function createRange(center: number, radius: number, step: number): number[] {
  return Array.from(
    { length: Math.round((2 * radius) / step) + 1 },
    (_value, index) => center - radius + index * step,
  );
}

/** Finds the direction of the text lines, between -45 and 135 degrees. It cannot tell upright from upside down. */
export function estimateSkew(image: GreyImage): Skew {
  const points = sampleInkPoints(image);
  const radius = Math.hypot(image.width, image.height) / 2;
  const findBestSkew = (angles: number[], convergences: number[]): Skew =>
    angles
      .flatMap((angleDegrees) =>
        convergences.map((convergenceDegrees) => ({ angleDegrees, convergenceDegrees })),
      )
      .map((skew) => ({ skew, score: scoreSkew(points, radius, skew) }))
      .reduce((best, candidate) => (candidate.score > best.score ? candidate : best)).skew;

  const coarse = findBestSkew(createRange(MAX_SKEW_DEGREES, 2 * MAX_SKEW_DEGREES, 0.75), [0]);
  const medium = findBestSkew(createRange(coarse.angleDegrees, 2, 0.4), createRange(0, 5, 0.5));
  return findBestSkew(
    createRange(medium.angleDegrees, 0.3, 0.1),
    createRange(medium.convergenceDegrees, 0.4, 0.1),
  );
}
