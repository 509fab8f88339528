import type { StoreData, StoreDraft } from '../storage/store-data';
import { resolveDependencies, type EngineDependencies } from './dependencies';
import type { SyncEngine } from './engine-types';
import { clearJobChange } from './job-changes';
import { createLifecycle } from './lifecycle';
import { getJobDetail, listJobs, listNotices, listQueue } from './queries';
import type { Session } from './session';

export function createSyncEngine(dependencies: EngineDependencies): SyncEngine {
  const { getSession, ...lifecycle } = createLifecycle(resolveDependencies(dependencies));
  const { state } = lifecycle;

  async function runCommand<Result>(
    command: (session: Session) => Promise<Result>,
  ): Promise<Result> {
    const session = getSession();
    if (!session) throw new Error(`There is no session in phase "${state.getState().phase}"`);
    return command(session);
  }

  function updateStore(mutate: (draft: StoreDraft) => void): Promise<void> {
    return runCommand((session) => session.store.update(mutate));
  }

  function runQuery<Result>(
    query: (data: StoreData, sendingIds: ReadonlySet<string>) => Result,
    emptyResult: Result,
  ): Promise<Result> {
    const session = getSession();
    return Promise.resolve(
      session ? query(session.store.getData(), session.sendingIds) : emptyResult,
    );
  }

  return {
    ...lifecycle,
    requestDeletion: () => runCommand((session) => session.requestDeletion()),

    syncNow: async () => getSession()?.syncNow(),
    drainQueue: async () => getSession()?.drainQueue(),
    setNetworkAvailable: (isAvailable) => getSession()?.setNetworkAvailable(isAvailable),

    listJobs: () => runQuery((data) => listJobs(data, state.getState().today), []),
    getJobDetail: (jobId) =>
      runQuery((data, sendingIds) => getJobDetail(data, jobId, sendingIds), null),
    listQueue: () => runQuery(listQueue, []),
    listNotices: () => runQuery(listNotices, []),
    getPendingCapture: () => runQuery((data) => data.properties.pendingCapture, null),
    getMediaUri: (recordId, size) => runCommand((session) => session.getMediaUri(recordId, size)),

    reportStep: (input) => runCommand((session) => session.reportStep(input)),
    addPhoto: (input) => runCommand((session) => session.addPhoto(input)),
    addSignature: (input) => runCommand((session) => session.addSignature(input)),
    markJobOpened: (jobId) => updateStore((draft) => clearJobChange(draft, jobId)),
    setPendingCapture: (capture) =>
      updateStore((draft) => {
        draft.properties.pendingCapture = capture;
      }),
    dismissNotice: (noticeId) =>
      updateStore((draft) => {
        draft.notices.delete(noticeId);
      }),
  };
}
