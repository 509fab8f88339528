import type { OriginalFile } from '@glazeday/domain/commands/export';
import type { DocumentLocale } from '../document-locale';
import type { ReportImages } from './images';
import { COLORS, drawText, type Pdf } from './layout';

export interface ReportContext {
  pdf: Pdf;
  locale: DocumentLocale;
  images: ReportImages;
}

interface ImageBox {
  x: number;
  width: number;
  height: number;
}

/** Draws the file's image at `pdf.y`, or a notice that names the missing file, and advances. */
export function drawImage(
  { pdf, locale, images }: ReportContext,
  file: OriginalFile,
  { x, width, height }: ImageBox,
): void {
  const top = pdf.y;
  const image = images.get(file.recordId);
  if (image) {
    pdf.image(image, x, top, { fit: [width, height], align: 'center', valign: 'center' });
  } else {
    const text = locale.t('missingFile', { path: file.path });
    pdf.y = top + height / 2 - 14;
    drawText(pdf, { text, color: COLORS.danger, align: 'center', x, width });
  }
  pdf.y = top + height;
}
