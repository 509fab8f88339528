import { once } from 'node:events';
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

function printProgress(result: SoakResult) {
  console.error(`${result.dayCount} of ${dayCount} days, ${result.violations.length} violations`);
}

function reportResult(result: SoakResult) {
  for (const error of result.engineErrors) console.error('The engine reported:', error);
  for (const { dayIndex, type, message } of result.violations) {
    console.error(`Day ${dayIndex}, ${type}. ${message}`);
  }
  console.log(JSON.stringify({ rejections: result.rejectionCount, faults: result.faultCounts }));
  console.log(JSON.stringify(summarizeResult(result)));
  if (result.violations.length > 0 || result.engineErrors.length > 0) process.exitCode = 1;
}

const emulators = await ensureEmulators(TEST_PORTS);
const interruption = new AbortController();
// The emulators run in their own process group, which Ctrl-C does not reach.
for (const signalName of ['SIGINT', 'SIGTERM']) {
  process.on(signalName, () => interruption.abort());
}
try {
  const soak = runSoak({ seed: values.seed, dayCount, onBatchEnd: printProgress });
  await Promise.race([soak.then(reportResult), once(interruption.signal, 'abort')]);
} finally {
  await emulators.stop();
}
process.exit(interruption.signal.aborted ? 130 : process.exitCode);
