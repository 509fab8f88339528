import * as Sentry from '@sentry/react-native';
import { NativeModules } from 'react-native';
import { reportError, startCrashReports } from './crash-reports';

jest.mock('@sentry/react-native', () => {
  // On import, the SDK looks for its native module and starts an interval that it never stops.
  jest.spyOn(globalThis, 'setInterval').mockImplementation(() => 0);
  jest.requireActual('react-native').NativeModules.RNSentry = {
    initNativeSdk: jest.fn(),
    disableNativeFramesTracking: jest.fn(),
  };
  return jest.requireActual('@sentry/react-native');
});

const DSN = 'https://key@127.0.0.1/1';
const JOB_DATA_PATTERN = /Vogel|Lindenallee|4930231/;

/** Returns the request bodies that the real SDK hands to `fetch`. */
async function collectRequests(dsn, causeErrors) {
  const fetchMock = jest.fn(async () => ({ status: 200, headers: new Map() }));
  globalThis.fetch = fetchMock;
  startCrashReports(dsn);
  causeErrors();
  await Sentry.close();
  return fetchMock.mock.calls.map(([, request]) => String(request.body));
}

function failToLoadJob() {
  const cause = new Error('Lindenallee 12');
  cause.name = 'Petra Vogel';
  const error = new TypeError('No answer\n    at Vogel (Lindenallee:8:30)', { cause });
  reportError(Object.assign(error, { contactPhone: '+493023125001' }));
}

test('nothing is sent without a DSN', async () => {
  expect(await collectRequests(undefined, failToLoadJob)).toEqual([]);
});

describe('with a DSN', () => {
  let requests;

  beforeAll(async () => {
    requests = await collectRequests(DSN, () => {
      Sentry.addBreadcrumb({ category: 'navigation', data: { to: 'tel:+493023125001' } });
      Sentry.setUser({ username: 'Petra Vogel' });
      Sentry.setTag('street', 'Lindenallee 12');
      Sentry.setContext('job', { contactName: 'Petra Vogel' });
      failToLoadJob();
      reportError({ street: 'Lindenallee 12', Vogel: true });
      reportError('Call Petra Vogel');
    });
  });

  test('no job data reaches a report', () => {
    expect(requests).toHaveLength(3);
    expect(requests.join()).not.toMatch(JOB_DATA_PATTERN);
  });

  test('a report names the error class and the failing function', () => {
    expect(requests.join()).toContain('"type":"TypeError"');
    expect(requests.join()).toContain('"function":"failToLoadJob"');
  });

  test('the native SDK, whose events bypass the allow-list, is not started', () => {
    expect(NativeModules.RNSentry.initNativeSdk).not.toHaveBeenCalled();
  });
});
