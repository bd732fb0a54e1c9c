import sharp from 'sharp';

const INK = '#13211F';
const BACKGROUNDS = ['#CFE3E0', '#F7EBC8', '#D5DDEB', '#E9DAD0', '#DCE5CB'];
const SKIN_COLORS = ['#F4D3BC', '#E8BB98', '#F7DECB', '#D6A17C'];
const JACKET_COLORS = ['#0B4F55', '#33435C', '#6A4B3E', '#4A5C59', '#5E3F55', '#8A7445', '#263238'];
const HAIR_COLORS = {
  black: '#2B2523',
  brown: '#6B4630',
  auburn: '#9C5230',
  blond: '#D3AE6B',
  grey: '#B4B8B6',
};

const SIDE_PARTING = 'M39 52c-3-20 8-29 21-29s25 8 21 29c-3-5-4-9-5-14-9 4-21 4-31 1-1 5-3 9-6 13z';
const CENTRE_PARTING = 'M38 56c-3-22 8-33 22-33s25 11 22 33c-9-4-17-11-21-20-4 9-13 16-23 20z';

/** Outlines behind and in front of the face. */
const HAIRSTYLES = {
  short: { back: '', front: SIDE_PARTING },
  bearded: {
    back: '',
    front: `${SIDE_PARTING}M40 58c3 6 7 7 11 6q9-4 18 0c4 1 8 0 11-6 0 17-9 25-20 25s-20-8-20-25z`,
  },
  bob: { back: 'M33 78c-4-34 3-56 27-56s31 22 27 56q-27 6-54 0z', front: CENTRE_PARTING },
  long: { back: 'M30 100c0-50 2-78 30-78s30 28 30 78z', front: CENTRE_PARTING },
  bun: { back: 'M49 22a11 10 0 1 1 22 0 11 10 0 1 1-22 0z', front: CENTRE_PARTING },
};

export interface Appearance {
  hairstyle: keyof typeof HAIRSTYLES;
  hairColor: keyof typeof HAIR_COLORS;
}

/** A PNG line drawing of nobody. `index` selects the colours and the glasses. */
export function drawPortrait({ hairstyle, hairColor }: Appearance, index: number): Promise<Buffer> {
  const selectColor = (colors: string[]): string => colors[index % colors.length]!;
  const { back, front } = HAIRSTYLES[hairstyle];
  const [hair, skin] = [HAIR_COLORS[hairColor], selectColor(SKIN_COLORS)];
  const glasses = '<circle cx="51" cy="54" r="6"/><circle cx="69" cy="54" r="6"/><path d="M57 53h6"/>';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="6 6 108 108">
    <rect width="120" height="120" fill="${selectColor(BACKGROUNDS)}"/>
    <g fill="none" stroke="${INK}" stroke-width="1.3" stroke-linecap="round" stroke-linejoin="round">
      <path d="${back}" fill="${hair}"/>
      <path d="M16 122c0-24 14-31 34-35h20c20 4 34 11 34 35z" fill="${selectColor(JACKET_COLORS)}"/>
      <path d="M49 87l11 31 11-31z" fill="white"/>
      <path d="M52 74v13l8 9 8-9V74z" fill="${skin}"/>
      <path d="M48 88l-7 11 6 2-3 4 12 13M72 88l7 11-6 2 3 4-12 13"/>
      <ellipse cx="60" cy="57" rx="23.5" ry="5" fill="${skin}"/>
      <path d="M40 48c0-24 40-24 40 0v9c0 14-9 23-20 23s-20-9-20-23z" fill="${skin}"/>
      <path d="${front}" fill="${hair}"/>
      <path d="M51 54v1M69 54v1" stroke-width="3"/>
      <path d="M60 56l-2 6h3"/>
      <path d="M54 68q6 6 12 0z" fill="white"/>
      ${index % 3 === 1 ? glasses : ''}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
