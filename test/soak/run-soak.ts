import { inspect } from 'node:util';
import pLimit from 'p-limit';
import { reloadRules, resetEmulators } from '../support/emulators';
import type { TestPhone } from '../support/phone-harness';
import { judgeDay } from './judge';
import { openOffice, type Office } from './office';
import { playDay } from './play-day';
import { createRandom } from './random';
import { VIOLATION_TYPES, type Violation } from './types';

const PARALLEL_DAY_COUNT = 16;
/** The emulators are reset before each batch, because their memory use grows with each day. */
const DAYS_PER_BATCH = 100;

export interface SoakResult {
  dayCount: number;
  itemCount: number;
  /** Steps that the server holds as stored rejections. */
  rejectionCount: number;
  faultCounts: Record<string, number>;
  violations: (Violation & { dayIndex: number })[];
  engineErrors: unknown[];
}

interface SoakOptions {
  seed: string;
  dayCount: number;
  preparePhone?: (phone: TestPhone) => void;
  onBatchEnd?: (result: SoakResult) => void;
}

export async function runSoak({ seed, dayCount, preparePhone, onBatchEnd }: SoakOptions) {
  const result: SoakResult = {
    dayCount: 0,
    itemCount: 0,
    rejectionCount: 0,
    faultCounts: {},
    violations: [],
    engineErrors: [],
  };

  function countFault(name: string) {
    result.faultCounts[name] = (result.faultCounts[name] ?? 0) + 1;
  }

  async function runDay(office: Office, dayIndex: number) {
    const random = createRandom(`${seed}/day ${dayIndex}`);
    const outcome = await playDay({ office, random, countFault, preparePhone });
    const { actionLog, server, engineErrors } = outcome;
    result.dayCount += 1;
    result.itemCount += actionLog.filter((entry) => entry.isAcknowledged).length;
    result.rejectionCount += server.records.filter(
      ({ record }) => record.syncState === 'rejected',
    ).length;
    result.violations.push(...judgeDay(outcome).map((violation) => ({ ...violation, dayIndex })));
    result.engineErrors.push(...engineErrors);
  }

  const dayIndexes = [...Array(dayCount).keys()];
  while (dayIndexes.length > 0) {
    await resetEmulators();
    await reloadRules();
    const office = await openOffice();
    const batch = dayIndexes.splice(0, DAYS_PER_BATCH);
    await pLimit(PARALLEL_DAY_COUNT).map(batch, (dayIndex) =>
      runDay(office, dayIndex).catch((error) => {
        const message = `The day was aborted: ${inspect(error)}`;
        result.violations.push({ type: 'stuck', message, dayIndex });
      }),
    );
    onBatchEnd?.(result);
  }
  return result;
}

export function summarizeResult({ dayCount, itemCount, faultCounts, violations }: SoakResult) {
  const violationCounts = VIOLATION_TYPES.map((type) => [
    type,
    violations.filter((violation) => violation.type === type).length,
  ]);
  return {
    days: dayCount,
    items: itemCount,
    faults: Object.values(faultCounts).reduce((sum, count) => sum + count, 0),
    ...Object.fromEntries(violationCounts),
  };
}
