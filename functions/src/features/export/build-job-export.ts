import type { JobExport } from '@glazeday/domain/commands/export';
import type { MediaStore } from '@glazeday/domain/media-store';
import { buildPaneTable, buildVisitTable } from './csv-tables';
import { createDocumentLocale } from './document-locale';
import { buildJobReport, createJobSnapshot, type ExportSource } from './job-report';
import { loadReportImages } from './report/images';
import { renderReport } from './report/render-report';

export async function buildJobExport(
  source: ExportSource,
  mediaStore: MediaStore,
): Promise<JobExport> {
  const report = buildJobReport(source);
  const locale = createDocumentLocale(source.settings);
  const images = await loadReportImages(report, mediaStore);
  const pdf = await renderReport(report, images, locale);
  return {
    reportBase64: pdf.toString('base64'),
    files: report.files,
    visitTable: buildVisitTable(report, locale),
    paneTable: buildPaneTable(report, locale),
    snapshot: createJobSnapshot(source),
  };
}
