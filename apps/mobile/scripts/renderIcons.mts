// Draws the app icon and its variants into assets/.
import { join } from 'node:path';
import sharp from 'sharp';

const PETROL = '#0B4F55';
const TAB_PATH = 'M212 330v-62q0-28 28-28h196q20 0 30 18l42 72z';
const BODY_PATH = 'M212 346h572q28 0 28 28v382q0 28-28 28H240q-28 0-28-28z';
// One half of a section sign. The other half is the same path rotated by 180 degrees.
const SIGN_PATH = 'M562 446c-8-20-27-30-50-30-28 0-48 15-48 38 0 60 112 52 112 116 0 30-18 52-48 62';

/** The section sign is cut out of the folder, so that one drawing also serves as a monochrome icon. */
function createIconSvg(scale: number, background: string, tabColor = '#86D0CB'): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">
    <mask id="sign">
      <rect width="1024" height="1024" fill="white"/>
      <g fill="none" stroke="black" stroke-width="30" stroke-linecap="round">
        <path d="${SIGN_PATH}"/><path d="${SIGN_PATH}" transform="rotate(180 512 565)"/>
      </g>
    </mask>
    <rect width="1024" height="1024" fill="${background}"/>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
      <path d="${TAB_PATH}" fill="${tabColor}"/><path d="${BODY_PATH}" fill="white" mask="url(#sign)"/>
    </g>
  </svg>`;
}

const icons = [
  { fileName: 'icon.png', size: 1024, svg: createIconSvg(1.08, PETROL), isOpaque: true },
  // Android masks an adaptive icon to a circle of 61% of its width.
  { fileName: 'adaptive-icon.png', size: 1024, svg: createIconSvg(0.72, 'none') },
  { fileName: 'splash-icon.png', size: 1024, svg: createIconSvg(1, 'none') },
  { fileName: 'notification-icon.png', size: 96, svg: createIconSvg(1.5, 'none', 'white') },
];

for (const { fileName, size, svg, isOpaque = false } of icons) {
  await sharp(Buffer.from(svg))
    .resize(size)
    .flatten(isOpaque)
    .png({ compressionLevel: 9 })
    .toFile(join(import.meta.dirname, '../assets', fileName));
}
