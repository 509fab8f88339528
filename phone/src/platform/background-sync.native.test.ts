import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createStore } from 'zustand/vanilla';
import { createCacheFile } from '../../../test/native/files';
import { registerBackgroundSync } from './background-sync';

/** An engine that, like the real one, sends nothing until it is started. */
function createEngine({ phaseAfterStart = 'active', unsendableCount = 0 } = {}) {
  const state = createStore(() => ({ phase: 'starting', pendingCount: 3 }));
  return {
    state,
    start: async () => state.setState({ phase: phaseAfterStart }),
    async drainQueue() {
      if (state.getState().phase !== 'starting') state.setState({ pendingCount: unsendableCount });
    },
  };
}

function runTask(engine) {
  registerBackgroundSync(engine);
  const [, executeTask] = jest.mocked(defineTask).mock.lastCall;
  return executeTask();
}

test('the task is scheduled at the shortest interval', () => {
  registerBackgroundSync(createEngine());

  const [taskName] = jest.mocked(defineTask).mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('a headless run starts the engine and drains the queue', async () => {
  const engine = createEngine();

  expect(await runTask(engine)).toBe(BackgroundTaskResult.Success);
  expect(engine.state.getState().pendingCount).toBe(0);
});

test('a run that leaves items in the queue fails', async () => {
  expect(await runTask(createEngine({ unsendableCount: 1 }))).toBe(BackgroundTaskResult.Failed);
});

test('a run that cannot open the store fails', async () => {
  expect(await runTask(createEngine({ phaseAfterStart: 'unavailable' }))).toBe(
    BackgroundTaskResult.Failed,
  );
});

test.each([
  { ageHours: 1, isKept: true },
  { ageHours: 25, isKept: false },
])('a picker file aged $ageHours h is kept: $isKept', async ({ ageHours, isKept }) => {
  const file = createCacheFile('ImagePicker');
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(file.lastModified + ageHours * 3_600_000);

  await runTask(createEngine());
  nowSpy.mockRestore();

  expect(file.exists).toBe(isKept);
});
