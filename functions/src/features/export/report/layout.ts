import { createRequire } from 'node:module';

export type Pdf = PDFKit.PDFDocument;

/** A4, in points. */
export const PAGE = {
  size: 'A4',
  margins: { top: 48, right: 56, bottom: 64, left: 56 },
} as const;
export const CONTENT_LEFT = PAGE.margins.left;
export const CONTENT_WIDTH = 595.28 - PAGE.margins.left - PAGE.margins.right;
export const COLUMN_GAP = 16;
export const LABEL_WIDTH = 108.8;
/** The box of the text beside a label. */
export const VALUE_BOX = {
  x: CONTENT_LEFT + LABEL_WIDTH + COLUMN_GAP,
  width: CONTENT_WIDTH - LABEL_WIDTH - COLUMN_GAP,
};

export const COLORS = {
  ink: '#101C1E',
  muted: '#4C5C60',
  line: '#D5DDDF',
  ground: '#EDF1F2',
  action: '#0B6B6B',
  done: '#17692F',
  warning: '#854A00',
  danger: '#B81F24',
};

function resolveFont(weight: string): string {
  return createRequire(import.meta.url).resolve(
    `@expo-google-fonts/ibm-plex-sans/${weight}/IBMPlexSans_${weight}.ttf`,
  );
}

export const REGULAR_FONT = resolveFont('400Regular');
const BOLD_FONT = resolveFont('600SemiBold');

const TEXT_STYLES = {
  title: { font: BOLD_FONT, size: 22, color: COLORS.ink },
  heading: { font: BOLD_FONT, size: 13, color: COLORS.ink },
  subheading: { font: BOLD_FONT, size: 10.5, color: COLORS.action },
  strong: { font: BOLD_FONT, size: 10, color: COLORS.ink },
  body: { font: REGULAR_FONT, size: 10, color: COLORS.ink },
  label: { font: REGULAR_FONT, size: 10, color: COLORS.muted },
  caption: { font: REGULAR_FONT, size: 8.5, color: COLORS.muted },
};

export interface TextBox {
  text: string;
  style?: keyof typeof TEXT_STYLES;
  color?: string;
  x?: number;
  width?: number;
  align?: 'left' | 'center' | 'right';
}

/** The font has no glyph for a tab or a carriage return. */
function toPrintableText(text: string): string {
  return text.normalize().replace(/\r\n?/g, '\n').replaceAll('\t', ' ');
}

function applyTextStyle(pdf: Pdf, box: TextBox): PDFKit.Mixins.TextOptions {
  const { font, size, color } = TEXT_STYLES[box.style ?? 'body'];
  pdf.font(font, size).fillColor(box.color ?? color);
  return { width: box.width ?? CONTENT_WIDTH, align: box.align, lineGap: 1 };
}

export function measureText(pdf: Pdf, box: TextBox): number {
  return pdf.heightOfString(toPrintableText(box.text), applyTextStyle(pdf, box));
}

/** Draws at `pdf.y` and advances it, onto a new page if necessary. */
export function drawText(pdf: Pdf, box: TextBox): void {
  const options = applyTextStyle(pdf, box);
  pdf.text(toPrintableText(box.text), box.x ?? CONTENT_LEFT, pdf.y, options);
}

/** Starts a new page unless `height` fits on the present one. */
export function reserveHeight(pdf: Pdf, height: number): void {
  const isAtPageTop = pdf.y <= PAGE.margins.top;
  if (!isAtPageTop && pdf.y + height > pdf.page.maxY()) pdf.addPage();
}

export function drawRule(pdf: Pdf, color = COLORS.line, thickness = 0.5): void {
  pdf.rect(CONTENT_LEFT, pdf.y, CONTENT_WIDTH, thickness).fill(color);
}

const MAX_UNBROKEN_HEIGHT = 200;

/**
 * Draws columns side by side, each a stack of text boxes, and advances past the tallest. Only the
 * last column may be long enough to continue on another page.
 */
export function drawColumns(pdf: Pdf, columns: TextBox[][]): void {
  const heights = columns.map((boxes) =>
    boxes.reduce((sum, box) => sum + measureText(pdf, box), 0),
  );
  const lastHeight = Math.min(heights.pop() ?? 0, MAX_UNBROKEN_HEIGHT);
  reserveHeight(pdf, Math.max(...heights, lastHeight) + 1);

  const { page, y: top } = pdf;
  let bottom = top;
  for (const boxes of columns) {
    pdf.y = top;
    for (const box of boxes) drawText(pdf, box);
    bottom = pdf.page === page ? Math.max(bottom, pdf.y) : pdf.y;
  }
  pdf.y = bottom;
}

/** Draws a label beside its values, or nothing if every value is empty. */
export function drawLabelledRow(pdf: Pdf, label: string, values: TextBox[]): void {
  const valueBoxes = values.filter(({ text }) => text).map((box) => ({ ...box, ...VALUE_BOX }));
  if (valueBoxes.length === 0) return;
  drawColumns(pdf, [[{ text: label, style: 'label', width: LABEL_WIDTH }], valueBoxes]);
  pdf.y += 5;
}

/** Keeps the subheading on one page with the first `contentHeight` points below it. */
export function drawSubheading(pdf: Pdf, text: string, contentHeight = 60): void {
  pdf.y += 14;
  reserveHeight(pdf, 24 + contentHeight);
  drawText(pdf, { text, style: 'subheading' });
  pdf.y += 6;
}
