import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildJob } from '../../test/support/builders';
import { findNextJob, selectDayJobs, sortJobs } from './day-order';
import { prioritySchema } from './job';
import { jobStatusSchema } from './statuses';

const SEEDED = { seed: 2027, numRuns: 200 };
const TODAY = '2027-03-02';

const jobLists = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    date: fc.constant(TODAY),
    slotStart: fc.constantFrom('00:00', '07:30', '08:00', '13:15', '23:00'),
    priority: fc.constantFrom(...prioritySchema.options),
    status: fc.constantFrom(...jobStatusSchema.options),
  }),
  { selector: (job) => job.id },
);

function isEmergency(job) {
  return job.priority === 'emergency';
}

describe('sortJobs', () => {
  test('puts every emergency before every other job', () => {
    fc.assert(
      fc.property(jobLists, (jobs) => {
        const emergencyCount = jobs.filter(isEmergency).length;
        expect(sortJobs(jobs).slice(emergencyCount).filter(isEmergency)).toEqual([]);
      }),
      SEEDED,
    );
  });

  test('orders normal and urgent jobs by slot start', () => {
    fc.assert(
      fc.property(jobLists, (jobs) => {
        const slotStarts = sortJobs(jobs)
          .filter((job) => !isEmergency(job))
          .map((job) => job.slotStart);
        expect(slotStarts).toEqual(slotStarts.toSorted());
      }),
      SEEDED,
    );
  });

  test('does not depend on the input order', () => {
    fc.assert(
      fc.property(jobLists, (jobs) => {
        expect(sortJobs(jobs.toReversed())).toEqual(sortJobs(jobs));
      }),
      SEEDED,
    );
  });
});

describe('selectDayJobs', () => {
  test.each([
    [TODAY, 'cancelled'],
    ['2027-03-01', 'scheduled'],
    ['2027-03-01', 'on_site'],
  ])('includes a job dated %s with status %s', (date, status) => {
    const job = buildJob({ date, status });
    expect(selectDayJobs([job], TODAY)).toEqual([job]);
  });

  test.each([
    ['2027-03-01', 'completed'],
    ['2027-02-28', 'scheduled'],
    ['2027-03-03', 'scheduled'],
  ])('excludes a job dated %s with status %s', (date, status) => {
    expect(selectDayJobs([buildJob({ date, status })], TODAY)).toEqual([]);
  });
});

describe('findNextJob', () => {
  test('prefers the job on site to a scheduled emergency', () => {
    const onSiteJob = buildJob({ status: 'on_site' });
    expect(findNextJob([buildJob({ priority: 'emergency' }), onSiteJob])).toBe(onSiteJob);
  });

  test('skips jobs that have ended', () => {
    const scheduledJob = buildJob();
    expect(findNextJob([buildJob({ status: 'completed' }), scheduledJob])).toBe(scheduledJob);
  });
});
