import { MAX_PHOTOS_PER_JOB } from '@glazeday/domain/photo';
import { getPresentVisit } from '@glazeday/domain/visits';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  buildFeedback,
  buildJob,
  buildPhoto,
  buildSignature,
  TEST_SETTINGS,
} from '../../../../test/support/builders';
import { readPdfText } from '../../../../test/support/export-files';
import { computeSha256, createJpeg, createSignaturePng } from '../../../../test/support/images';
import { buildJobExport } from './build-job-export';

const JOB = buildJob({ date: '2027-03-02', status: 'completed' });

/** Exports JOB with `overrides`, from a media store that holds `storedBytes` under every key. */
async function exportJob(overrides = {}, storedBytes = null) {
  const source = {
    job: JOB,
    feedback: [],
    photos: [],
    signatures: [],
    settings: TEST_SETTINGS,
    installerNames: new Map([[JOB.installerId, 'Jonas Keller']]),
    ...overrides,
  };
  const result = await buildJobExport(source, {
    get: async () => storedBytes && { bytes: storedBytes },
  });
  const pdf = Buffer.from(result.reportBase64, 'base64');
  const { header, rows } = result.visitTable;
  return {
    ...result,
    pdf,
    text: await readPdfText(pdf),
    visits: rows.map((row) => Object.fromEntries(row.map((cell, index) => [header[index], cell]))),
  };
}

test("gives times in the company's time zone", async () => {
  const feedback = [
    buildFeedback(JOB, { occurredAt: '2027-03-02T22:10:00Z' }),
    buildFeedback(JOB, {
      step: 'completed',
      fromStatus: 'on_site',
      toStatus: 'completed',
      occurredAt: '2027-03-02T23:40:00Z',
    }),
  ];

  const { text, visits } = await exportJob({ feedback });

  expect(text).toContain('23:10 Arrived 3 Mar 2027, 00:40 Completed');
  expect(visits).toMatchObject([
    { Arrival: '2027-03-02 23:10', Departure: '2027-03-03 00:40', 'Minutes on site': '90' },
  ]);
});

test('omits internal notes, excluded notes and steps that were not applied', async () => {
  const excludedStep = buildFeedback(JOB, { note: 'SECRET excluded' });
  const rejectedStep = buildFeedback(JOB, { note: 'SECRET rejected', syncState: 'rejected' });
  const job = { ...JOB, notes: 'SECRET internal', excludedRecordIds: [excludedStep.id] };
  const feedback = [excludedStep, rejectedStep, buildFeedback(JOB, { note: 'Frame cleaned' })];

  const { text, visits } = await exportJob({ job, feedback });

  expect(text).toContain('Frame cleaned');
  expect(text + JSON.stringify(visits)).not.toContain('SECRET');
});

test('omits an excluded photo', async () => {
  const photos = [buildPhoto(JOB), buildPhoto(JOB, { category: 'damage' })];

  const { files, text } = await exportJob({
    job: { ...JOB, excludedRecordIds: [photos[0].id] },
    photos,
  });

  expect(files).toMatchObject([{ recordId: photos[1].id, path: 'photos/01-damage.jpg' }]);
  expect(text).not.toContain('Installation');
});

test('prints the acceptance as it was signed, not as the job was edited later', async () => {
  const bytes = await createSignaturePng();
  const signature = buildSignature(JOB, {
    objectKey: 'key',
    sha256: computeSha256(bytes),
    acceptance: 'with_reservations',
    reservations: 'Scratched frame',
    signerRole: 'tenant',
  });
  signature.summary.extraWork = 'New sealing strip';

  const { text } = await exportJob(
    { job: { ...JOB, workDescription: 'Edited' }, signatures: [signature] },
    bytes,
  );

  expect(text).toContain(
    'Work Replace the shop window Extra work and material New sealing strip ' +
      'Result Accepted with reservations Reservations Scratched frame ' +
      'I accept the work described above. Petra Vogel Tenant',
  );
});

test.each([
  'Łucja Żółć',
  'İbrahim Şahin Işık',
  'Дмитрий Иванов',
  '<script>',
  '=SUM(A1)',
  '{{page}} $t(title)',
])('prints %s as plain text', async (contactName) => {
  expect((await exportJob({ job: { ...JOB, contactName } })).text).toContain(contactName);
});

test('prints a text of several pages in full', async () => {
  const lines = Array.from({ length: 150 }, (_, index) => `Pane ${index}.`);

  const { text } = await exportJob({ job: { ...JOB, workDescription: lines.join('\n') } });

  expect(text.match(/Pane \d+\./g)).toEqual(lines);
});

test('lists a wasted call-out, but not the visit that is still scheduled', async () => {
  const wastedVisit = { ...getPresentVisit(JOB), status: 'customer_absent' };
  const job = {
    ...JOB,
    visit: 2,
    date: '2027-03-09',
    status: 'scheduled',
    pastVisits: [wastedVisit],
  };

  expect((await exportJob({ job })).visits).toMatchObject([
    { Date: '2027-03-02', Status: 'Customer absent' },
  ]);
});

test('follows the German document language', async () => {
  const { text, visits, visitTable } = await exportJob({
    settings: { ...TEST_SETTINGS, documentLanguage: 'de' },
  });

  expect(text).toContain('Einsatz am Dienstag, 2. März 2027');
  expect(visitTable.delimiter).toBe(';');
  expect(visits).toMatchObject([
    { Datum: '02.03.2027', Status: 'Erledigt', 'PLZ und Ort': '01067 Dresden' },
  ]);
});

test('names a photo whose stored bytes differ from its hash', async () => {
  const photos = [buildPhoto(JOB, { objectKey: 'key', sha256: computeSha256('original') })];

  const { text } = await exportJob({ photos }, await createJpeg());

  expect(text).toContain('File missing or damaged: photos/01-installation.jpg');
});

test('keeps a report with 40 incompressible photos under 8 MB', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const bytes = await sharp({ create: { width: 1024, height: 768, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  const photos = Array.from({ length: MAX_PHOTOS_PER_JOB }, () =>
    buildPhoto(JOB, { objectKey: 'key', sha256: computeSha256(bytes) }),
  );

  const { pdf, text } = await exportJob({ photos }, bytes);

  expect(text).not.toContain('File missing');
  expect(pdf.length).toBeLessThan(8_000_000);
});
