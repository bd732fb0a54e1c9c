import { BLANK_LINE, SIGNATURE_DATE_LINE, type DraftParagraph } from '@legal-rights/content/drafts';
import {
  convertMillimetersToTwip as toTwips,
  Document,
  Packer,
  Paragraph,
  Tab,
  TextRun,
  type IParagraphOptions,
} from 'docx';

const HALF_POINTS_FONT_SIZE = 24;

// A4 with the margins of Ukrainian office practice.
const PAGE = {
  size: { width: toTwips(210), height: toTwips(297) },
  margin: { top: toTwips(20), bottom: toTwips(20), left: toTwips(30), right: toTwips(10) },
};
const TEXT_WIDTH = PAGE.size.width - PAGE.margin.left - PAGE.margin.right;
const HEADER_INDENT = { left: toTwips(75) };
const BODY_FORMAT = {
  alignment: 'both',
  indent: { firstLine: toTwips(10) },
  spacing: { after: 80 },
} as const;

const PARAGRAPH_FORMATS: Record<DraftParagraph['style'], IParagraphOptions> = {
  party: { indent: HEADER_INDENT, spacing: { before: 160 } },
  details: { indent: HEADER_INDENT },
  title: { alignment: 'center', spacing: { before: 360 }, keepNext: true, outlineLevel: 0 },
  subtitle: { alignment: 'center', spacing: { after: 240 }, keepNext: true },
  paragraph: BODY_FORMAT,
  heading: { ...BODY_FORMAT, spacing: { before: 160, after: 80 }, keepNext: true, outlineLevel: 1 },
  item: BODY_FORMAT,
  signature: { spacing: { before: 480 }, tabStops: [{ type: 'right', position: TEXT_WIDTH }] },
  page_break: { pageBreakBefore: true },
};

function createRuns({ style, label, text }: DraftParagraph): TextRun[] {
  if (style === 'signature')
    return [new TextRun({ children: [SIGNATURE_DATE_LINE, new Tab(), `${BLANK_LINE} ${text}`] })];
  if (label) return [new TextRun({ text: `${label} `, bold: true }), new TextRun(text)];
  return [new TextRun({ text, bold: ['party', 'title', 'subtitle', 'heading'].includes(style) })];
}

export function createDocx(title: string, paragraphs: DraftParagraph[]): Promise<Buffer> {
  const children = paragraphs.map(
    (paragraph, index) =>
      new Paragraph({
        // A page must not end inside a sentence that a heading completes, nor start with a signature.
        keepNext: /[,:]$/.test(paragraph.text) || paragraphs[index + 1]?.style === 'signature',
        widowControl: true,
        ...PARAGRAPH_FORMATS[paragraph.style],
        children: createRuns(paragraph),
      }),
  );
  const run = { font: 'Times New Roman', size: HALF_POINTS_FONT_SIZE, language: { value: 'uk-UA' } };
  return Packer.toBuffer(
    new Document({
      title,
      creator: '',
      lastModifiedBy: '',
      styles: { default: { document: { run } } },
      sections: [{ properties: { page: PAGE }, children }],
    }),
  );
}
