import { dateSchema } from '@glazeday/domain/fields';
import type { ReportSignature } from '../job-report';
import {
  COLORS,
  drawLabelledRow,
  drawSubheading,
  drawText,
  measureText,
  reserveHeight,
  VALUE_BOX,
  type TextBox,
} from './layout';
import { drawImage, type ReportContext } from './report-context';

const SIGNATURE_BOX = { x: VALUE_BOX.x, width: 220, height: 76 };
const SIGNER_LINES_HEIGHT = 36;
const ROW_GAP = 5;

/** Returns the summary as the customer saw it, regardless of later edits to the job. */
function getSummaryRows({ locale }: ReportContext, signature: ReportSignature) {
  const { t } = locale;
  const { summary, acceptance } = signature;
  const isIsoDate = dateSchema.safeParse(summary.date).success;
  const color = acceptance === 'accepted' ? COLORS.done : COLORS.warning;
  const rows: [string, TextBox][] = [
    [t('field.company'), { text: summary.companyName }],
    [t('field.reference'), { text: summary.reference }],
    [t('field.site'), { text: summary.address }],
    [t('field.date'), { text: isIsoDate ? locale.formatDate(summary.date) : summary.date }],
    [t('field.workDescription'), { text: summary.workDescription }],
    [t('field.extraWork'), { text: summary.extraWork }],
    [t('field.result'), { text: t(`acceptance.${acceptance}`), style: 'strong', color }],
    [t('field.reservations'), { text: signature.reservations }],
  ];
  return rows.filter(([, value]) => value.text);
}

export function drawAcceptance(context: ReportContext, signature: ReportSignature): void {
  const { pdf, locale } = context;
  const rows = getSummaryRows(context, signature);
  const statement = { text: signature.summary.statement, ...VALUE_BOX };
  const signatureHeight = measureText(pdf, statement) + SIGNATURE_BOX.height + SIGNER_LINES_HEIGHT;
  const summaryHeight = rows.reduce(
    (sum, [, value]) => sum + measureText(pdf, { ...value, ...VALUE_BOX }) + ROW_GAP,
    0,
  );

  // A signature belongs on the same page as the text that it confirms.
  drawSubheading(pdf, locale.t('section.acceptance'), summaryHeight + signatureHeight);
  for (const [label, value] of rows) drawLabelledRow(pdf, label, [value]);

  reserveHeight(pdf, signatureHeight);
  pdf.y += 4;
  drawText(pdf, statement);
  drawImage(context, signature.file, SIGNATURE_BOX);
  pdf.rect(SIGNATURE_BOX.x, pdf.y, SIGNATURE_BOX.width, 0.5).fill(COLORS.muted);
  pdf.y += 4;
  const role = locale.t(`signerRole.${signature.signerRole}`);
  const signedAt = locale.formatDateTime(signature.signedAt);
  drawText(pdf, { text: signature.signerName, style: 'strong', ...VALUE_BOX });
  drawText(pdf, { text: `${role} · ${signedAt}`, style: 'caption', ...VALUE_BOX });
}
