import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { SyncEngine } from '../sync/engine-types';
import { reportError } from './crash-reports';
import { removeStaleTemporaryFiles } from './temporary-files';

const TASK_NAME = 'drain-queue';
/** The shortest interval that Android's WorkManager accepts. */
const MINIMUM_INTERVAL_MINUTES = 15;

async function runBackgroundSync(engine: SyncEngine): Promise<BackgroundTaskResult> {
  try {
    await engine.start();
    await engine.drainQueue();
    removeStaleTemporaryFiles();
  } catch (error) {
    reportError(error);
    return BackgroundTaskResult.Failed;
  }
  const { phase, pendingCount } = engine.state.getState();
  const isDrained = phase !== 'unavailable' && pendingCount === 0;
  return isDrained ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
}

/** Call at module scope: a headless start evaluates the entry file but mounts no component. */
export function registerBackgroundSync(engine: SyncEngine): void {
  defineTask(TASK_NAME, () => runBackgroundSync(engine));
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(reportError);
}
