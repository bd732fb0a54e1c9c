/** About 200 dpi for an A4 page. A higher resolution makes OCR slower and no more accurate. */
const SHORT_SIDE_PIXELS = 1800;
/** Bounds the work for a scrolling screenshot, whose short side is small. */
const MAX_AREA_PIXELS = 12_000_000;

/** Returns the width at which a page is read, at most `maxScale` times its own. */
export function getPageWidth({ width, height }: { width: number; height: number }, maxScale: number): number {
  const scale = Math.min(
    maxScale,
    SHORT_SIDE_PIXELS / Math.min(width, height),
    Math.sqrt(MAX_AREA_PIXELS / (width * height)),
  );
  return Math.round(width * scale);
}
