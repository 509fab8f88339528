import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { PhotoCategory } from '@glazeday/domain/photo';
import { signatureDetailsSchema } from '@glazeday/domain/signature';
import type { Step } from '@glazeday/domain/statuses';
import type { SignatureInput, StepInput, SyncEngine } from '../../phone/src/sync/engine-types';
import { buildSignature } from './builders';
import { createJpeg, createSignaturePng } from './images';

/** Calls the engine as the screens do, with the job that they would show. */
export function createPhoneActions(getEngine: () => SyncEngine, directory: string) {
  async function getJob(jobId: string) {
    const detail = await getEngine().getJobDetail(jobId);
    if (!detail) throw new Error(`The phone does not hold job ${jobId}`);
    return detail.job;
  }

  async function withTemporaryFile<Result>(
    bytes: Uint8Array,
    consumeFile: (uri: string) => Promise<Result>,
  ) {
    const filePath = path.join(directory, `${crypto.randomUUID()}.tmp`);
    writeFileSync(filePath, bytes);
    try {
      return await consumeFile(pathToFileURL(filePath).href);
    } finally {
      rmSync(filePath, { force: true });
    }
  }

  return {
    getJob,
    getState: () => getEngine().state.getState(),

    /** Resolves after the first sync. */
    async activate(code: string, deviceName = 'Van phone') {
      const outcome = await getEngine().activate({ code, deviceName });
      await getEngine().drainQueue();
      return outcome;
    },

    async reportStep(jobId: string, step: Step, overrides: Partial<StepInput> = {}) {
      const { status: fromStatus, visit } = await getJob(jobId);
      return getEngine().reportStep({
        jobId,
        step,
        fromStatus,
        visit,
        source: 'phone',
        ...overrides,
      });
    },

    async addPhoto(
      jobId: string,
      { category = 'installation', bytes }: { category?: PhotoCategory; bytes?: Uint8Array } = {},
    ) {
      return withTemporaryFile(bytes ?? (await createJpeg()), (uri) =>
        getEngine().addPhoto({ jobId, category, uri, thumbnailUri: uri, width: 640, height: 480 }),
      );
    },

    async addSignature(
      jobId: string,
      { bytes, ...overrides }: Partial<SignatureInput> & { bytes?: Uint8Array } = {},
    ) {
      const job = await getJob(jobId);
      const details = signatureDetailsSchema.parse(buildSignature(job));
      return withTemporaryFile(bytes ?? (await createSignaturePng()), (uri) =>
        getEngine().addSignature({ ...details, jobId, visit: job.visit, uri, ...overrides }),
      );
    },
  };
}
