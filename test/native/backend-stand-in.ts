import { randomUUID } from 'node:crypto';
import { BackendError } from '../../phone/src/backend/backend';
import { getToday, TEST_SETTINGS } from '../support/builders';

const FOLLOW_UP_RULE = {
  id: randomUUID(),
  fromStatus: 'on_site',
  step: 'follow_up',
  toStatus: 'follow_up',
  requiresNote: false,
  requiresPhoto: false,
  requiresSignature: false,
};

async function failRequest() {
  throw new BackendError('network', 'The stand-in accepts no records');
}

/** Activates any code and serves `job`. Every send fails, so that items stay in the queue. */
export function createBackendStandIn(job) {
  const profile = {
    installerId: job.installerId,
    installerName: 'Jonas Keller',
    deviceName: 'Van phone',
    deletionRequestedAt: null,
  };
  const session = { customToken: 'custom-token', profile };
  return {
    activateDevice: async () => ({ ...session, deviceId: randomUUID(), deviceToken: randomUUID() }),
    checkDevice: jest.fn(async () => ({
      ...session,
      state: 'active',
      revision: '1',
      serverTime: new Date().toISOString(),
      today: getToday(),
    })),
    signIn: async () => ({
      fetchSchedule: async () => ({
        jobs: [job],
        rules: [FOLLOW_UP_RULE],
        settings: TEST_SETTINGS,
      }),
      fetchRecords: async () => [],
      createRecord: failRequest,
      uploadFile: failRequest,
      close: async () => {},
    }),
  };
}
