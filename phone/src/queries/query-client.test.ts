import { QueryObserver } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createQueryClient } from './query-client';
import { queryKeys } from './query-keys';

function observeJobs(queryFn) {
  const engineState = createStore(() => ({ phase: 'active', dataVersion: 0 }));
  const queryClient = createQueryClient(engineState);
  new QueryObserver(queryClient, { queryKey: queryKeys.jobs, queryFn }).subscribe(() => {});
  return { engineState, getCachedJobs: () => queryClient.getQueryData(queryKeys.jobs) };
}

test('a store change during the first read starts another read', async () => {
  const listJobs = vi.fn().mockResolvedValueOnce(['outdated']).mockResolvedValue(['current']);
  const { engineState, getCachedJobs } = observeJobs(listJobs);

  engineState.setState({ dataVersion: 1 });

  await expect.poll(getCachedJobs).toEqual(['current']);
});

test('a store change during a refetch starts another read', async () => {
  const listJobs = vi.fn().mockResolvedValueOnce([]).mockResolvedValue(['current']);
  const { engineState, getCachedJobs } = observeJobs(listJobs);
  listJobs.mockImplementationOnce(async () => {
    engineState.setState({ dataVersion: 2 });
    return ['outdated'];
  });

  engineState.setState({ dataVersion: 1 });

  await expect.poll(getCachedJobs).toEqual(['current']);
});

test('locking the device empties the cache', async () => {
  const { engineState, getCachedJobs } = observeJobs(async () => ['job']);
  await expect.poll(getCachedJobs).toEqual(['job']);

  engineState.setState({ phase: 'locked' });

  expect(getCachedJobs()).toBeUndefined();
});
