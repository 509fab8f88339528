import { expect, test, vi } from 'vitest';
import { TEST_SETTINGS } from '../../../../test/support/builders';
import { sendCodeMessage } from './code-message';

const CONTENT = {
  installer: {
    id: 'installer',
    displayName: "Sean O'Brien",
    email: 'sean@glaserei.example',
    mobile: '+491715550123',
  },
  code: 'ACDE2345',
  expiresAt: new Date('2027-03-01T23:30:00Z'),
  settings: TEST_SETTINGS,
};

test("writes in the company's language and time zone", async () => {
  const send = vi.fn();

  await sendCodeMessage(
    { send },
    { ...CONTENT, settings: { ...TEST_SETTINGS, documentLanguage: 'de' } },
  );

  expect(send.mock.calls[0][0].text).toMatch(
    /Guten Tag Sean O'Brien.*ACDE-2345.*02\.03\.2027, 00:30/s,
  );
});

test('falls back to SMS when the e-mail fails', async () => {
  const send = vi.fn().mockRejectedValueOnce(new Error('Mailbox full'));

  expect(await sendCodeMessage({ send }, CONTENT)).toBe('sms');
});

test('reports a failure of every channel', async () => {
  const send = vi.fn().mockRejectedValue(new Error('Provider unavailable'));

  expect(await sendCodeMessage({ send }, CONTENT)).toBe('failed');
});

test('reports that nothing was sent without a sender', async () => {
  expect(await sendCodeMessage(null, CONTENT)).toBe('not_sent');
});
