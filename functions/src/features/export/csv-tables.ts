import type { CsvTable } from '@glazeday/domain/commands/export';
import type { Feedback } from '@glazeday/domain/feedback';
import type { Pane } from '@glazeday/domain/pane';
import { toPhoneCell, toTextCell } from './csv-cells';
import type { DocumentLocale } from './document-locale';
import type { JobReport, ReportSignature, ReportVisit } from './job-report';

type Column<Row> = [header: string, getCell: (row: Row) => string];

function buildTable<Row>(rows: Row[], columns: Column<Row>[], locale: DocumentLocale): CsvTable {
  return {
    delimiter: locale.csvDelimiter,
    header: columns.map(([header]) => header),
    rows: rows.map((row) => columns.map(([, getCell]) => getCell(row))),
  };
}

function toMultilineCell(lines: (string | null)[]): string {
  return toTextCell(lines.filter(Boolean).join('\n'));
}

function formatPane({ position, widthMm, heightMm }: Pane): string {
  return `${position}: ${widthMm} × ${heightMm} mm`;
}

function findArrivalTime({ steps }: ReportVisit): string | undefined {
  return steps.find(({ toStatus }) => toStatus === 'on_site')?.occurredAt;
}

function findDepartureTime({ steps }: ReportVisit): string | undefined {
  return steps.findLast(
    ({ fromStatus, toStatus }) => fromStatus === 'on_site' && toStatus !== 'on_site',
  )?.occurredAt;
}

/** Returns the rows of `jobs.csv`: one for each visit. */
export function buildVisitTable({ job, visits }: JobReport, locale: DocumentLocale): CsvTable {
  const { t } = locale;
  const toTimeCell = (instant?: string | null) =>
    instant ? locale.formatCsvDateTime(instant) : '';
  const mapLastSignature =
    (getCell: (signature: ReportSignature) => string) => (visit: ReportVisit) => {
      const signature = visit.signatures.at(-1);
      return signature ? getCell(signature) : '';
    };
  const mapAllSignatures =
    (getText: (signature: ReportSignature) => string) => (visit: ReportVisit) =>
      toMultilineCell([...new Set(visit.signatures.map(getText))]);

  const columns: Column<ReportVisit>[] = [
    [t('field.reference'), () => toTextCell(job.reference)],
    [t('field.date'), (visit) => locale.formatCsvDate(visit.date)],
    [t('field.slotStart'), (visit) => visit.slotStart],
    [t('field.slotEnd'), (visit) => visit.slotEnd],
    [t('field.status'), (visit) => t(`status.${visit.status}`)],
    [t('field.priority'), () => t(`priority.${job.priority}`)],
    [t('field.installer'), (visit) => toTextCell(visit.installerName || t('formerInstaller'))],
    [t('field.contact'), () => toTextCell(job.contactName)],
    [t('field.phone'), () => toPhoneCell(job.contactPhone)],
    [t('field.street'), () => toTextCell(job.street)],
    // One cell, because a spreadsheet drops the leading zero of a postcode that stands alone.
    [t('field.city'), () => toTextCell(`${job.postcode} ${job.city}`)],
    [t('field.workDescription'), () => toTextCell(job.workDescription)],
    [t('field.extraWork'), mapAllSignatures(({ summary }) => summary.extraWork)],
    [t('field.arrival'), (visit) => toTimeCell(findArrivalTime(visit))],
    [t('field.departure'), (visit) => toTimeCell(findDepartureTime(visit))],
    [t('field.minutesOnSite'), (visit) => String(visit.minutesOnSite ?? '')],
    [t('field.stepNotes'), ({ steps }) => toMultilineCell(steps.map(({ note }) => note))],
    [
      t('section.panes'),
      ({ steps }) => toMultilineCell(steps.flatMap(({ panes }) => panes.map(formatPane))),
    ],
    [t('section.acceptance'), mapLastSignature(({ acceptance }) => t(`acceptance.${acceptance}`))],
    [t('field.reservations'), mapAllSignatures(({ reservations }) => reservations)],
    [t('field.signerName'), mapLastSignature(({ signerName }) => toTextCell(signerName))],
    [t('field.signerRole'), mapLastSignature(({ signerRole }) => t(`signerRole.${signerRole}`))],
    [t('field.signedAt'), mapLastSignature(({ signedAt }) => toTimeCell(signedAt))],
    [t('section.photos'), (visit) => String(visit.photos.length)],
    [t('field.exportedAt'), (visit) => toTimeCell(visit.exportedAt)],
  ];
  return buildTable(visits, columns, locale);
}

/** Returns the rows of `panes.csv`: one for each measured pane. */
export function buildPaneTable({ job, visits }: JobReport, locale: DocumentLocale): CsvTable {
  const { t } = locale;
  const rows = visits
    .flatMap((visit) => visit.steps)
    .flatMap(({ panes, occurredAt }) => panes.map((pane) => ({ ...pane, occurredAt })));
  const columns: Column<Pane & Pick<Feedback, 'occurredAt'>>[] = [
    [t('field.reference'), () => toTextCell(job.reference)],
    [t('field.measuredAt'), (pane) => locale.formatCsvDateTime(pane.occurredAt)],
    [t('field.position'), (pane) => toTextCell(pane.position)],
    [t('field.width'), (pane) => String(pane.widthMm)],
    [t('field.height'), (pane) => String(pane.heightMm)],
  ];
  return buildTable(rows, columns, locale);
}
