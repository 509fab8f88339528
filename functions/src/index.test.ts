import { beforeEach, expect, test, vi } from 'vitest';

function importEntry(mediaStore) {
  vi.doMock('./integrations/company-integrations', () => ({
    mediaStore,
    messageSender: null,
    pushSender: null,
    secretNames: ['STORAGE_KEY'],
  }));
  return import('./index');
}

beforeEach(() => {
  vi.resetModules();
});

test('without a media store the entry fails and says where to plug one in', async () => {
  await expect(importEntry(null)).rejects.toThrow('integrations/company-integrations.ts');
});

test("each function gets the region setting and the adapters' secrets", async () => {
  const functions = await importEntry({});

  expect(Object.keys(functions).sort()).toEqual([
    'activateDevice',
    'checkDevice',
    'exportJob',
    'media',
    'requestDeletion',
    'runOfficeCommand',
  ]);
  for (const { __endpoint: endpoint } of Object.values(functions)) {
    expect(String(endpoint.region)).toContain('GLAZEDAY_FUNCTIONS_REGION');
    expect(endpoint.secretEnvironmentVariables).toEqual([{ key: 'STORAGE_KEY' }]);
  }
});
