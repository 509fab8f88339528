import { describe, expect, test } from 'vitest';
import { buildFeedback, buildJob, buildSignature } from '../../test/support/builders';
import { findAlerts, getDismissal } from './attention';

const YESTERDAY = '2027-03-09';
const TODAY = '2027-03-10';
const TOMORROW = '2027-03-11';
const installerId = crypto.randomUUID();

function buildSlotJob(slotStart, slotEnd, overrides = {}) {
  return buildJob({ installerId, date: TODAY, slotStart, slotEnd, ...overrides });
}

function buildMorningJob(overrides = {}) {
  return buildSlotJob('08:00', '10:00', overrides);
}

function listAlerts(jobs, { time = '07:00', feedback = [], signatures = [] } = {}) {
  return findAlerts({ jobs, feedback, signatures }, { date: TODAY, time });
}

function listKinds(jobs, options?) {
  return listAlerts(jobs, options).map((alert) => alert.kind);
}

function markKeyHandled(alert) {
  return { ...alert.job, handledAlertKeys: [getDismissal(alert).key] };
}

describe('late and overdue jobs', () => {
  test('a scheduled job is late from 15 minutes after its slot start', () => {
    expect(listKinds([buildMorningJob()], { time: '08:14' })).toEqual([]);
    expect(listKinds([buildMorningJob()], { time: '08:15' })).toEqual(['late']);
  });

  test.each(['on_site', 'completed', 'cancelled'])('a job that is %s is not late', (status) => {
    expect(listKinds([buildMorningJob({ status })], { time: '11:00' })).toEqual([]);
  });

  test('a night slot is late, not overdue, after midnight', () => {
    const job = buildSlotJob('23:00', '01:00', { date: YESTERDAY });
    expect(listKinds([job], { time: '00:10' })).toEqual(['late']);
  });

  test('a handled late arrival is hidden', () => {
    const [alert] = listAlerts([buildMorningJob()], { time: '09:00' });
    expect(listKinds([markKeyHandled(alert)], { time: '09:00' })).toEqual([]);
  });

  test.each(['scheduled', 'on_site'])('a job that stays %s past its day is overdue', (status) => {
    const job = buildMorningJob({ date: '2026-12-01', status, handledAlertKeys: ['late'] });
    expect(listKinds([job])).toEqual(['overdue']);
  });
});

describe('reported problems', () => {
  test.each(['customer_absent', 'measure_issue', 'follow_up'])('%s stays across days', (status) => {
    expect(listKinds([buildMorningJob({ date: '2026-12-01', status })])).toEqual([status]);
  });

  test('a handled status is hidden', () => {
    expect(listKinds([buildMorningJob({ status: 'follow_up', isStatusHandled: true })])).toEqual(
      [],
    );
  });

  test('only records that need attention are listed', () => {
    const job = buildMorningJob({ status: 'completed' });
    const feedback = [buildFeedback(job), buildFeedback(job, { needsAttention: true })];
    const signatures = [buildSignature(job), buildSignature(job, { needsAttention: true })];
    expect(listKinds([job], { feedback, signatures })).toEqual(['not_applied', 'reservations']);
  });
});

describe('emergencies', () => {
  test('an emergency is listed until the phone has it', () => {
    const job = buildMorningJob({ priority: 'emergency' });
    expect(listKinds([job])).toEqual(['undelivered_emergency']);
    expect(listKinds([{ ...job, deliveredAt: '2027-03-10T05:00:00.000Z' }])).toEqual([]);
  });

  test('an emergency beyond the days that a phone holds is not listed', () => {
    expect(listKinds([buildMorningJob({ priority: 'emergency', date: '2027-03-12' })])).toEqual([]);
  });

  test('an undelivered emergency comes before earlier problems', () => {
    const jobs = [
      buildMorningJob({ status: 'follow_up' }),
      buildSlotJob('15:00', '16:00', { priority: 'emergency' }),
    ];
    expect(listKinds(jobs)).toEqual(['undelivered_emergency', 'follow_up']);
  });
});

describe('overlapping slots', () => {
  test('each job inside a long slot is paired with that slot', () => {
    const longJob = buildSlotJob('08:00', '16:00');
    const shortJobs = [buildSlotJob('09:00', '10:00'), buildSlotJob('13:00', '14:00')];
    expect(listAlerts([...shortJobs, longJob])).toEqual(
      shortJobs.map((job) => ({ kind: 'overlap', job, otherJob: longJob })),
    );
  });

  test('a night slot overlaps a job of the next morning', () => {
    const jobs = [
      buildSlotJob('23:00', '01:00'),
      buildSlotJob('00:30', '02:00', { date: TOMORROW }),
    ];
    expect(listKinds(jobs)).toEqual(['overlap']);
  });

  test.each([
    ['an adjacent slot', buildSlotJob('10:00', '12:00')],
    ['a cancelled job', buildMorningJob({ status: 'cancelled' })],
    ['a job of another installer', buildMorningJob({ installerId: crypto.randomUUID() })],
  ])('%s is no overlap', (_description, otherJob) => {
    expect(listKinds([buildMorningJob(), otherJob])).toEqual([]);
  });

  test('a job that is listed twice does not overlap itself', () => {
    const job = buildMorningJob();
    expect(listKinds([job, { ...job }])).toEqual([]);
  });

  test('a handled overlap returns when the other slot changes', () => {
    const firstJob = buildMorningJob();
    const [alert] = listAlerts([firstJob, buildSlotJob('09:30', '12:00')]);
    const secondJob = markKeyHandled(alert);
    expect(listKinds([firstJob, secondJob])).toEqual([]);
    expect(listKinds([{ ...firstJob, slotEnd: '11:30' }, secondJob])).toEqual(['overlap']);
  });
});

describe('obsolete follow-ups', () => {
  function buildOrder(previousStatus, followUpStatus = 'scheduled') {
    const previousJob = buildMorningJob({ status: previousStatus, isStatusHandled: true });
    const followUp = { date: TOMORROW, status: followUpStatus, previousJobId: previousJob.id };
    return [previousJob, buildMorningJob(followUp)];
  }

  test('a scheduled follow-up is listed once its previous job is completed', () => {
    expect(listKinds(buildOrder('customer_absent'))).toEqual([]);
    expect(listKinds(buildOrder('completed'))).toEqual(['obsolete_follow_up']);
  });

  test('a cancelled follow-up is not listed', () => {
    expect(listKinds(buildOrder('completed', 'cancelled'))).toEqual([]);
  });
});
