import { expect, test } from 'vitest';
import { buildJob } from '../../test/support/builders';
import { getInvoiceableVisits, getPresentVisit, getReadyVisits } from './visits';

test.each(['completed', 'follow_up', 'customer_absent', 'measure_issue', 'cancelled'])(
  'a %s visit with unexported records is ready to invoice',
  (status) => {
    expect(getReadyVisits(buildJob({ status, unexportedVisits: [1] }))).toHaveLength(1);
  },
);

test.each(['scheduled', 'on_site'])('a visit that is %s is not ready to invoice', (status) => {
  expect(getReadyVisits(buildJob({ status, unexportedVisits: [1] }))).toEqual([]);
});

test('a wasted call-out stays ready after the job is rebooked', () => {
  const wastedVisit = getPresentVisit(buildJob({ status: 'customer_absent' }));
  const job = buildJob({ visit: 2, pastVisits: [wastedVisit], unexportedVisits: [1] });

  expect(getReadyVisits(job)).toEqual([wastedVisit]);
});

test('a job that was cancelled without records has nothing to invoice', () => {
  expect(getInvoiceableVisits(buildJob({ status: 'cancelled' }))).toEqual([]);
});

test('an exported cancelled visit can be exported again', () => {
  const visitExports = [{ visit: 1, exportedAt: '2027-03-02T10:00:00Z' }];

  expect(getInvoiceableVisits(buildJob({ status: 'cancelled', visitExports }))).toHaveLength(1);
});
