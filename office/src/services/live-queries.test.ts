import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { createLiveQueryOptions } from './live-queries';

async function observeLiveQuery() {
  const client = new QueryClient();
  const listeners = [];
  const options = createLiveQueryOptions([crypto.randomUUID()], (listener) => {
    listeners.push(listener);
    return vi.fn();
  });
  const observer = new QueryObserver(client, options);
  observer.subscribe(vi.fn());
  const getResult = () => observer.getCurrentResult();

  listeners[0].onData('first');
  await expect.poll(() => getResult().data).toBe('first');
  return { client, options, listeners, getResult };
}

test('a later result replaces the data', async () => {
  const { listeners, getResult } = await observeLiveQuery();
  listeners[0].onData('second');
  expect(getResult().data).toBe('second');
});

test('a second observer shares the listener', async () => {
  const { client, options, listeners } = await observeLiveQuery();
  new QueryObserver(client, options).subscribe(vi.fn());
  expect(listeners).toHaveLength(1);
});

test('a failed listener drops its data and is started again', async () => {
  const { listeners, getResult } = await observeLiveQuery();
  listeners[0].onError(new Error('The listener failed'));
  expect(getResult().data).toBeUndefined();
  expect(listeners).toHaveLength(2);
});
