import { buffer } from 'node:stream/consumers';
import { formatPhoneNumber } from '@glazeday/domain/phone-number';
import PDFDocument from 'pdfkit';
import type { DocumentLocale } from '../document-locale';
import type { JobReport } from '../job-report';
import type { ReportImages } from './images';
import {
  COLORS,
  COLUMN_GAP,
  CONTENT_LEFT,
  CONTENT_WIDTH,
  drawColumns,
  drawLabelledRow,
  drawRule,
  drawSubheading,
  drawText,
  LABEL_WIDTH,
  PAGE,
  REGULAR_FONT,
  VALUE_BOX,
} from './layout';
import type { ReportContext } from './report-context';
import { drawVisit } from './visit-section';

function drawLetterhead({ pdf }: ReportContext, { company }: JobReport): void {
  const width = (CONTENT_WIDTH - COLUMN_GAP) / 2;
  const x = CONTENT_LEFT + width + COLUMN_GAP;
  const contact = [company.address, formatPhoneNumber(company.officePhone)].join('\n').trim();
  drawColumns(pdf, [
    [{ text: company.name, style: 'heading', color: COLORS.action, width }],
    [{ text: contact, style: 'caption', align: 'right', x, width }],
  ]);
  pdf.y += 8;
  drawRule(pdf, COLORS.action, 1.5);
  pdf.y += 22;
}

function drawJobFacts({ pdf, locale: { t } }: ReportContext, { job }: JobReport): void {
  drawText(pdf, { text: t('title'), style: 'title' });
  pdf.y += 10;
  drawLabelledRow(pdf, t('field.reference'), [{ text: job.reference, style: 'strong' }]);
  drawLabelledRow(pdf, t('field.site'), [{ text: `${job.street}\n${job.postcode} ${job.city}` }]);
  drawLabelledRow(pdf, t('field.contact'), [
    { text: job.contactName },
    { text: formatPhoneNumber(job.contactPhone) },
  ]);
  if (job.priority !== 'normal') {
    drawLabelledRow(pdf, t('field.priority'), [{ text: t(`priority.${job.priority}`) }]);
  }
  drawLabelledRow(pdf, t('field.workDescription'), [{ text: job.workDescription }]);
}

function drawChecksums({ pdf, locale: { t } }: ReportContext, { files }: JobReport): void {
  if (files.length === 0) return;
  drawSubheading(pdf, t('section.files'), 44);
  drawText(pdf, { text: t('checksumHint'), style: 'caption' });
  pdf.y += 4;
  for (const { path, sha256 } of files) {
    drawColumns(pdf, [
      [{ text: path, style: 'caption', color: COLORS.ink, width: LABEL_WIDTH + COLUMN_GAP }],
      [{ text: sha256 ?? '', style: 'caption', ...VALUE_BOX }],
    ]);
  }
}

function drawFooters({ pdf, locale }: ReportContext, title: string): void {
  const createdOn = locale.t('createdOn', { date: locale.formatDate(locale.getDate(Date.now())) });
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    pdf.y = pdf.page.maxY() + 18;
    // pdfkit starts a new page for text below the bottom margin.
    pdf.page.margins = { ...PAGE.margins, bottom: 0 };
    drawRule(pdf);
    pdf.y += 6;
    const pageNumber = locale.t('pageNumber', { page: pageIndex + 1, pageCount });
    drawColumns(pdf, [
      [{ text: `${title} · ${createdOn}`, style: 'caption', width: CONTENT_WIDTH - LABEL_WIDTH }],
      [{ text: pageNumber, style: 'caption', align: 'right' }],
    ]);
  }
}

export function renderReport(
  report: JobReport,
  images: ReportImages,
  locale: DocumentLocale,
): Promise<Buffer> {
  const title = `${locale.t('title')} ${report.job.reference}`;
  const pdf = new PDFDocument({
    ...PAGE,
    font: REGULAR_FONT,
    lang: report.company.documentLanguage,
    info: { Title: title, Author: report.company.name, Creator: 'Glazeday' },
    displayTitle: true,
    bufferPages: true,
  });
  const context = { pdf, locale, images };

  drawLetterhead(context, report);
  drawJobFacts(context, report);
  for (const visit of report.visits) drawVisit(context, visit);
  drawChecksums(context, report);
  drawFooters(context, title);

  pdf.end();
  return buffer(pdf);
}
