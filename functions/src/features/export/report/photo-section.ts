import { splitIntoChunks } from '@glazeday/domain/chunks';
import type { ReportPhoto } from '../job-report';
import {
  COLORS,
  COLUMN_GAP,
  CONTENT_LEFT,
  CONTENT_WIDTH,
  drawColumns,
  drawSubheading,
  reserveHeight,
} from './layout';
import { drawImage, type ReportContext } from './report-context';

const COLUMN_COUNT = 2;
const PHOTO_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / COLUMN_COUNT;
const PHOTO_HEIGHT = (PHOTO_WIDTH * 3) / 4;
const ROW_HEIGHT = PHOTO_HEIGHT + 20;
const ROW_GAP = 14;

function drawPhoto(context: ReportContext, photo: ReportPhoto, x: number): void {
  const { pdf, locale } = context;
  const box = { x, width: PHOTO_WIDTH };
  pdf.rect(x, pdf.y, PHOTO_WIDTH, PHOTO_HEIGHT).fill(COLORS.ground);
  drawImage(context, photo.file, { ...box, height: PHOTO_HEIGHT });
  pdf.y += 4;

  const category = locale.t(`category.${photo.category}`);
  const title = locale.t('photoTitle', { number: photo.number, category });
  drawColumns(pdf, [
    [{ text: title, style: 'caption', color: COLORS.ink, ...box }],
    [{ text: locale.formatDateTime(photo.takenAt), style: 'caption', align: 'right', ...box }],
  ]);
}

export function drawPhotos(context: ReportContext, photos: ReportPhoto[]): void {
  if (photos.length === 0) return;
  const { pdf, locale } = context;
  drawSubheading(pdf, locale.t('section.photos'), ROW_HEIGHT);
  for (const [rowIndex, row] of splitIntoChunks(photos, COLUMN_COUNT).entries()) {
    if (rowIndex > 0) pdf.y += ROW_GAP;
    reserveHeight(pdf, ROW_HEIGHT);
    const top = pdf.y;
    row.forEach((photo, columnIndex) => {
      pdf.y = top;
      drawPhoto(context, photo, CONTENT_LEFT + columnIndex * (PHOTO_WIDTH + COLUMN_GAP));
    });
  }
}
