import { getSkewCoefficients, type Skew } from './estimateSkew.ts';
import { WHITE, type GreyImage } from './greyImage.ts';

function interpolatePixel({ pixels, width, height }: GreyImage, x: number, y: number): number {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return WHITE;
  const column = Math.floor(x);
  const row = Math.floor(y);
  const index = row * width + column;
  const rightWeight = x - column;
  const upper = (pixels[index] ?? 0) * (1 - rightWeight) + (pixels[index + 1] ?? 0) * rightWeight;
  const lower =
    (pixels[index + width] ?? 0) * (1 - rightWeight) + (pixels[index + width + 1] ?? 0) * rightWeight;
  return Math.round(upper + (lower - upper) * (y - row));
}

/** Makes the text lines horizontal. sharp has only affine transforms, which cannot undo convergence. */
export function correctSkew(image: GreyImage, skew: Skew): GreyImage {
  const { sine, cosine, convergence } = getSkewCoefficients(skew);
  const width = Math.round(image.width * Math.abs(cosine) + image.height * Math.abs(sine));
  const height = Math.round(image.width * Math.abs(sine) + image.height * Math.abs(cosine));
  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const x = column - width / 2;
      const y = (row - height / 2) * (1 + convergence * x);
      pixels[row * width + column] = interpolatePixel(
        image,
        x * cosine - y * sine + image.width / 2,
        x * sine + y * cosine + image.height / 2,
      );
    }
  }
  return { pixels, width, height };
}
