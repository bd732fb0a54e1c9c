/** A figure below this confidence is never stated. */
export const MIN_WORD_CONFIDENCE = 80;

export interface BoundingBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface RecognizedWord extends BoundingBox {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

export interface RecognizedPage {
  /** Lines in reading order, each with at least one word. */
  lines: RecognizedWord[][];
  /** The clockwise rotation that makes the image upright. */
  rotationDegrees: number;
  /** True when many words were not read, as on a form filled in by hand. */
  isPartlyLegible: boolean;
}

export interface TextRecognizer {
  /** False when the OCR engine is not installed. Uploads are then refused with `ocr_unavailable`. */
  readonly isAvailable: boolean;
  /** Resolves to undefined when the image has no readable text in any orientation. */
  recognizePage(image: Uint8Array, signal: AbortSignal): Promise<RecognizedPage | undefined>;
}

declare module '../../../context.ts' {
  interface Adapters {
    textRecognizer: TextRecognizer;
  }
}
