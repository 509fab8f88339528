import { parseArgs } from 'node:util';
import { ensureEmulators } from '../../dev/environment/emulators';
import { TEST_PORTS } from '../../dev/environment/test-ports';
import { runSoak, summarizeResult, type SoakResult } from './run-soak';

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, days: { type: 'string', default: '100' } },
});
const dayCount = Number(values.days);
if (!Number.isInteger(dayCount) || dayCount < 1) {
  console.error(`--days must be a positive integer, not "${values.days}"`);
  process.exit(2);
}

let printedViolationCount = 0;

function printProgress(result: SoakResult) {
  for (const { dayIndex, type, message } of result.violations.slice(printedViolationCount)) {
    console.error(`Day ${dayIndex}, ${type}. ${message}`);
  }
  printedViolationCount = result.violations.length;
  console.error(`${result.dayCount} of ${dayCount} days, ${result.violations.length} violations`);
}

function reportResult(result: SoakResult) {
  for (const error of result.engineErrors) console.error('The engine reported:', error);
  console.log(JSON.stringify({ rejections: result.rejectionCount, faults: result.faultCounts }));
  console.log(JSON.stringify(summarizeResult(result)));
  if (result.violations.length > 0 || result.engineErrors.length > 0) process.exitCode = 1;
}

// The emulators run in their own process group, which Ctrl-C does not reach.
const interruption = new Promise((resolve) => {
  process.on('SIGINT', resolve).on('SIGTERM', resolve);
}).then(() => (process.exitCode = 130));

const emulators = await ensureEmulators(TEST_PORTS);
try {
  const soak = runSoak({ seed: values.seed, dayCount, onBatchEnd: printProgress });
  await Promise.race([soak.then(reportResult), interruption]);
} finally {
  await emulators.stop();
}
process.exit();
