import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { buildJob } from '../../../../test/support/builders';
import { openArchive } from '../../../../test/support/export-files';
import { computeSha256 } from '../../../../test/support/images';
import { runExport } from './run-export';

const PHOTO_PATH = 'A-1 Petra Vogel/2027-03-01/photos/01-damage.jpg';

function buildJobs(count) {
  return Array.from({ length: count }, (_, index) =>
    buildJob({ reference: `A-${index + 1}`, date: '2027-03-01' }),
  );
}

function buildJobExport(jobId) {
  const table = { delimiter: ';', header: ['Job'], rows: [] };
  return {
    reportBase64: btoa('%PDF'),
    files: [{ recordId: jobId, path: 'photos/01-damage.jpg', sha256: computeSha256('photo') }],
    visitTable: { ...table, rows: [[jobId]] },
    paneTable: table,
    snapshot: { jobId, visits: [] },
  };
}

/** Starts an export against an in-memory backend, and records each save and mark in `events`. */
function startExport(jobs, { backend: backendOverrides = {}, ...options } = {}) {
  const events = [];
  let savedBytes;
  const result = runExport(jobs, {
    name: 'March',
    signal: new AbortController().signal,
    onProgress: () => {},
    async saveFile(content, fileName) {
      savedBytes = await buffer(content);
      events.push(`save ${fileName}`);
    },
    backend: {
      exportJob: async (jobId) => buildJobExport(jobId),
      fetchOriginal: async () => new TextEncoder().encode('photo').buffer,
      async markExported(snapshots) {
        events.push(`mark ${snapshots.length}`);
        return { pendingJobIds: [] };
      },
      ...backendOverrides,
    },
    ...options,
  });
  return { result, events, openSavedArchive: () => openArchive(savedBytes) };
}

test('marks the jobs only after their ZIP is saved', async () => {
  const { result, events } = startExport(buildJobs(2));

  await result;

  expect(events).toEqual(['save March.zip', 'mark 2']);
});

test('writes jobs.csv with a byte order mark, the given delimiter and CRLF', async () => {
  const { result, openSavedArchive } = startExport(buildJobs(1));

  await result;

  const { files } = openSavedArchive();
  expect(Buffer.from(files['jobs.csv']).toString()).toMatch(/^\uFEFFJob;PDF\r\n/);
});

test('fetches only a few jobs ahead of the ZIP', async () => {
  let requestCount = 0;
  const backlogSizes = [];
  const exportJob = async (jobId) => {
    requestCount += 1;
    return buildJobExport(jobId);
  };
  const onProgress = ({ archivedJobCount }) => backlogSizes.push(requestCount - archivedJobCount);

  await startExport(buildJobs(40), { backend: { exportJob }, onProgress }).result;

  expect(Math.max(...backlogSizes)).toBeLessThanOrEqual(4);
});

test.each([
  ['missing', null],
  ['damaged', new ArrayBuffer(5)],
])('names a %s file and does not mark its job', async (_, content) => {
  const { result, events, openSavedArchive } = startExport(buildJobs(1), {
    backend: { fetchOriginal: async () => content },
  });

  expect((await result).incompleteJobs).toMatchObject([{ missingPaths: [PHOTO_PATH] }]);
  expect(openSavedArchive().readLines('MISSING-FILES.txt')).toEqual([PHOTO_PATH]);
  expect(events).toEqual(['save March.zip']);
});

test('saves and marks nothing if a download fails', async () => {
  const fetchOriginal = () => Promise.reject(new Error('Network down'));
  const { result, events } = startExport(buildJobs(5), { backend: { fetchOriginal } });

  await expect(result).rejects.toThrow('Network down');
  expect(events).toEqual([]);
});

test('saves and marks nothing once cancelled', async () => {
  const controller = new AbortController();
  const onProgress = ({ archivedJobCount }) => archivedJobCount === 2 && controller.abort();
  const { result, events } = startExport(buildJobs(2), { signal: controller.signal, onProgress });

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  expect(events).toEqual([]);
});
