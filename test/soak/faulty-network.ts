import type { Fault } from '../../dev/network/fault-proxy';
import type { TestPhone } from '../support/phone-harness';
import type { Random } from './random';
import type { CountFault } from './types';

const READ_FAULT_PROBABILITY = 0.05;
const WRITE_FAULT_PROBABILITY = 0.3;

const WRITE_URL_PATTERN = /:commit|\/media\/|\/activateDevice/;

function drawFault(random: Random): Fault {
  const drawDelayMs = () => random.drawInteger(0, 500);
  return random.pickWeighted<Fault>([
    [3, { type: 'drop_request' }],
    [3, { type: 'truncate_request' }],
    [3, { type: 'repeat_request' }],
    [3, { type: 'late_request', delayMs: drawDelayMs() }],
    [3, { type: 'late_copy', delayMs: drawDelayMs() }],
    [5, { type: 'drop_response' }],
    [3, { type: 'truncate_response' }],
    [1, { type: 'withhold_response' }],
    [3, { type: 'delay', requestMs: drawDelayMs(), responseMs: drawDelayMs() }],
    [3, { type: 'captive_portal', status: random.pickValue([200, 403, 511]) }],
  ]);
}

export function createFaultyNetwork(phone: TestPhone, random: Random, countFault: CountFault) {
  const expiredTokens = new Set<string>();
  let latestToken: string | undefined;
  let isOnline = true;
  let hasRandomFaults = true;

  phone.proxy.setFaultSelector(({ url, authorization }) => {
    if (!isOnline) return { type: 'drop_request' };
    if (expiredTokens.has(authorization)) return { type: 'expired_token' };
    latestToken = authorization ?? latestToken;

    const probability = WRITE_URL_PATTERN.test(url)
      ? WRITE_FAULT_PROBABILITY
      : READ_FAULT_PROBABILITY;
    if (!hasRandomFaults || !random.drawBoolean(probability)) return null;
    const fault = drawFault(random);
    countFault(fault.type);
    return fault;
  });

  return {
    /** An outage counts as one fault. The system's hint about it is sometimes missing. */
    toggleOutage() {
      isOnline = !isOnline;
      if (!isOnline) countFault('outage');
      if (random.drawBoolean(0.7)) phone.engine.setNetworkAvailable(isOnline);
    },

    endOutage() {
      isOnline = true;
    },

    expireToken() {
      if (!latestToken || expiredTokens.has(latestToken)) return;
      expiredTokens.add(latestToken);
      countFault('expired_token');
    },

    stopRandomFaults() {
      hasRandomFaults = false;
    },
  };
}
