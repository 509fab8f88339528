import type { PhotoCategory } from '@glazeday/domain/photo';
import type { ImagePickerAsset } from 'expo-image-picker';
import { createStore } from 'zustand/vanilla';
import type { TemporaryFileStore } from '../../platform/ports';
import type { SyncEngine } from '../../sync/engine-types';
import type { PhotoDraft } from './api/encode-photo';
import {
  pickAssets,
  recoverAssets,
  requestCameraAccess,
  type PhotoSource,
} from './api/photo-picker';
import { preparePhoto, type AssetProblem } from './api/prepare-photo';

type ProblemType =
  | AssetProblem
  | 'camera_denied'
  | 'picker_failed'
  | 'capture_lost'
  | 'photo_limit'
  | 'unknown_job'
  | 'storage_failed';

export interface CaptureProblem {
  type: ProblemType;
  fileName?: string | null;
}

export interface PhotoCapture {
  category: PhotoCategory;
  drafts: PhotoDraft[];
  problems: CaptureProblem[];
  isBusy: boolean;
  /** Non-null while picked files are being compressed. */
  progress: { position: number; total: number } | null;

  setCategory: (category: PhotoCategory) => void;
  pickPhotos: (source: PhotoSource, freeSlotCount: number) => Promise<void>;
  /** Keeps `draft` unless the camera returns a usable photo. */
  retakePhoto: (draft: PhotoDraft) => Promise<void>;
  /** Continues a capture during which the app was terminated, or reports the photo as lost. */
  recoverCapture: () => Promise<void>;
  discardDrafts: (drafts: PhotoDraft[]) => Promise<void>;
  /** A draft that cannot be saved stays in `drafts`. */
  saveDrafts: () => Promise<void>;
}

interface CaptureDependencies {
  engine: SyncEngine;
  temporaryFiles: TemporaryFileStore;
  reportError: (error: unknown) => void;
}

/** Holds one job's photos between the picker and the queue. */
export function createCaptureStore(jobId: string, dependencies: CaptureDependencies) {
  const { engine, temporaryFiles, reportError } = dependencies;

  return createStore<PhotoCapture>((set, get) => {
    function addProblem(problem: CaptureProblem) {
      set({ problems: [...get().problems, problem] });
    }

    function removeDraft(draft: PhotoDraft) {
      set({ drafts: get().drafts.filter((candidate) => candidate !== draft) });
      temporaryFiles.remove(draft.uri);
      temporaryFiles.remove(draft.thumbnailUri);
    }

    /** Ignores `action` while another one runs, so that a double tap saves once. */
    async function runExclusively(failureType: ProblemType, action: () => Promise<void> | void) {
      if (get().isBusy) return;
      set({ isBusy: true, problems: [] });
      try {
        await action();
      } catch (error) {
        reportError(error);
        addProblem({ type: failureType });
      }
      if (engine.state.getState().phase !== 'active') {
        // The device was locked meanwhile, and these files were written after its wipe.
        get().drafts.forEach(removeDraft);
      } else if (get().drafts.length === 0) {
        // The pending capture stays while drafts exist, so that their loss is reported too.
        await engine.setPendingCapture(null).catch(reportError);
      }
      set({ isBusy: false, progress: null });
    }

    /** Encodes sequentially, which keeps one decoded image in memory. */
    async function addDrafts(assets: ImagePickerAsset[]) {
      for (const [index, asset] of assets.entries()) {
        set({ progress: { position: index + 1, total: assets.length } });
        const result = await preparePhoto(asset, temporaryFiles);
        if ('draft' in result) set({ drafts: [...get().drafts, result.draft] });
        else addProblem({ type: result.problem, fileName: asset.fileName });
      }
    }

    async function openPicker(source: PhotoSource, freeSlotCount: number) {
      if (source === 'camera' && !(await requestCameraAccess())) {
        return addProblem({ type: 'camera_denied' });
      }
      try {
        await engine.setPendingCapture({ jobId, category: get().category });
      } catch {
        return addProblem({ type: 'storage_failed' });
      }
      const assets = await pickAssets(source, freeSlotCount);

      // Older Android pickers ignore the selection limit.
      const excessAssets = assets.slice(freeSlotCount);
      excessAssets.forEach((asset) => temporaryFiles.remove(asset.uri));
      if (excessAssets.length > 0) addProblem({ type: 'photo_limit' });
      await addDrafts(assets.slice(0, freeSlotCount));
    }

    async function replaceDraft(draft: PhotoDraft) {
      const previousCount = get().drafts.length;
      await openPicker('camera', 1);
      if (get().drafts.length > previousCount) removeDraft(draft);
    }

    async function restorePendingCapture() {
      const pendingCapture = await engine.getPendingCapture();
      if (pendingCapture?.jobId !== jobId) return;
      set({ category: pendingCapture.category });
      const assets = await recoverAssets();
      if (assets.length === 0) addProblem({ type: 'capture_lost' });
      await addDrafts(assets);
    }

    async function enqueueDrafts() {
      const { drafts, category } = get();
      for (const draft of drafts) {
        const outcome = await engine.addPhoto({ ...draft, jobId, category });
        if (outcome !== 'queued') return addProblem({ type: outcome });
        removeDraft(draft);
      }
    }

    return {
      category: 'installation',
      drafts: [],
      problems: [],
      isBusy: false,
      progress: null,
      setCategory: (category) => set({ category }),
      pickPhotos: (source, freeSlotCount) =>
        runExclusively('picker_failed', () => openPicker(source, freeSlotCount)),
      retakePhoto: (draft) => runExclusively('picker_failed', () => replaceDraft(draft)),
      recoverCapture: () => runExclusively('capture_lost', restorePendingCapture),
      discardDrafts: (drafts) =>
        runExclusively('storage_failed', () => drafts.forEach(removeDraft)),
      saveDrafts: () => runExclusively('storage_failed', enqueueDrafts),
    };
  });
}
