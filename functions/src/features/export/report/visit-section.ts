import { formatSlot } from '@glazeday/domain/calendar';
import type { ReportVisit } from '../job-report';
import { drawAcceptance } from './acceptance-section';
import {
  COLUMN_GAP,
  CONTENT_LEFT,
  CONTENT_WIDTH,
  drawColumns,
  drawLabelledRow,
  drawRule,
  drawSubheading,
  drawText,
  LABEL_WIDTH,
  reserveHeight,
  type Pdf,
  type TextBox,
} from './layout';
import { drawPhotos } from './photo-section';
import type { ReportContext } from './report-context';

const SIZE_COLUMN_WIDTH = 76;

/** A time on the visit's own day needs no date. */
function formatVisitTime({ locale }: ReportContext, visit: ReportVisit, instant: string): string {
  const isVisitDay = locale.getDate(instant) === visit.date;
  return isVisitDay ? locale.formatTime(instant) : locale.formatDateTime(instant);
}

function drawVisitFacts({ pdf, locale }: ReportContext, visit: ReportVisit): void {
  const { t } = locale;
  const facts = [
    [t('field.slot'), formatSlot(visit)],
    [t('field.installer'), visit.installerName || t('formerInstaller')],
    [
      t('field.timeOnSite'),
      visit.minutesOnSite === null ? '–' : locale.formatDuration(visit.minutesOnSite),
    ],
    [t('field.status'), t(`status.${visit.status}`)],
  ] as const;
  drawColumns(
    pdf,
    facts.map(([label, value], index) => {
      const box = { x: CONTENT_LEFT + index * (LABEL_WIDTH + COLUMN_GAP), width: LABEL_WIDTH };
      return [
        { text: label, style: 'caption', ...box },
        { text: value, style: 'strong', ...box },
      ];
    }),
  );
  pdf.y += 5;
}

function drawSteps(context: ReportContext, visit: ReportVisit): void {
  if (visit.steps.length === 0) return;
  const { t, formatDate } = context.locale;
  drawSubheading(context.pdf, t('section.steps'));
  for (const { step, note, proposedDate, occurredAt } of visit.steps) {
    drawLabelledRow(context.pdf, formatVisitTime(context, visit, occurredAt), [
      { text: t(`step.${step}`), style: 'strong' },
      { text: note ?? '' },
      { text: proposedDate ? t('proposedDate', { date: formatDate(proposedDate) }) : '' },
    ]);
  }
}

function drawPaneRow(pdf: Pdf, cells: string[], style: TextBox['style']): void {
  const positionX = CONTENT_LEFT + LABEL_WIDTH + COLUMN_GAP;
  const sizesX = CONTENT_LEFT + CONTENT_WIDTH - 2 * SIZE_COLUMN_WIDTH;
  const boxes = [
    { width: LABEL_WIDTH },
    { x: positionX, width: sizesX - positionX },
    { x: sizesX, width: SIZE_COLUMN_WIDTH, align: 'right' },
    { x: sizesX + SIZE_COLUMN_WIDTH, width: SIZE_COLUMN_WIDTH, align: 'right' },
  ] as const;
  drawColumns(
    pdf,
    cells.map((text, index) => [{ text, style, ...boxes[index] }]),
  );
  pdf.y += 3;
  drawRule(pdf);
  pdf.y += 4;
}

function drawPanes(context: ReportContext, visit: ReportVisit): void {
  const rows = visit.steps.flatMap(({ panes, occurredAt }) =>
    panes.map(({ position, widthMm, heightMm }) => [
      formatVisitTime(context, visit, occurredAt),
      position,
      String(widthMm),
      String(heightMm),
    ]),
  );
  if (rows.length === 0) return;
  const { pdf, locale } = context;
  const fields = ['measuredAt', 'position', 'width', 'height'] as const;
  drawSubheading(pdf, locale.t('section.panes'), 22 * (rows.length + 1));
  drawPaneRow(
    pdf,
    fields.map((field) => locale.t(`field.${field}`)),
    'caption',
  );
  for (const row of rows) drawPaneRow(pdf, row, 'body');
}

export function drawVisit(context: ReportContext, visit: ReportVisit): void {
  const { pdf, locale } = context;
  pdf.y += 18;
  reserveHeight(pdf, 150);
  const title = locale.t('visitTitle', { date: locale.formatLongDate(visit.date) });
  drawText(pdf, { text: title, style: 'heading' });
  pdf.y += 4;
  drawRule(pdf);
  pdf.y += 9;

  drawVisitFacts(context, visit);
  drawSteps(context, visit);
  drawPanes(context, visit);
  for (const signature of visit.signatures) drawAcceptance(context, signature);
  drawPhotos(context, visit.photos);
}
