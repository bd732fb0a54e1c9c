import { createRequire } from 'node:module';
import sharp from 'sharp';

const WIDTH = 1240;
const HEIGHT = 1500;
const MARGIN = 130;
/** The app's own typeface, so that a page looks the same on a machine without Cyrillic fonts. */
const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf',
);

/** Prints `text` on a white page and returns it as a JPEG. */
export async function renderPage(text: string): Promise<Buffer> {
  const textLayer = {
    text,
    font: 'IBM Plex Sans 12',
    fontfile: FONT_FILE,
    dpi: 160,
    width: WIDTH - 2 * MARGIN,
    spacing: 8,
    rgba: true,
  };
  return sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background: 'white' } })
    .composite([{ input: { text: textLayer }, left: MARGIN, top: MARGIN }])
    .jpeg({ quality: 90 })
    .toBuffer();
}

export async function renderBlurredPage(text: string): Promise<Buffer> {
  return sharp(await renderPage(text))
    .blur(7)
    .toBuffer();
}
