import { execa } from 'execa';
import { expect } from 'vitest';
import { PROJECT_ID } from '../../../../dev/environment/addresses';
import { DISPATCHER } from '../../../../dev/environment/dispatcher';
import { auth, readCollection } from '../../../../test/support/emulators';
import { buildRefusal, test } from '../../../../test/support/office-commands';

const EMAIL = 'anna@glaserei.example';

async function readMemberIds(email) {
  const members = await readCollection('officeMembers');
  return members.filter((member) => member.email === email).map((member) => member.id);
}

test('adding an address twice creates one member with an account', async ({ runCommand }) => {
  await runCommand('addOfficeMember', { email: ' Anna@Glaserei.example ' });
  await runCommand('addOfficeMember', { email: EMAIL });

  expect(await readMemberIds(EMAIL)).toEqual([(await auth.getUserByEmail(EMAIL)).uid]);
});

test('an account registered earlier under the address gains nothing', async ({ runCommand }) => {
  const earlierAccount = await auth.createUser({ email: EMAIL, password: 'chosen-by-a-stranger' });

  await runCommand('addOfficeMember', { email: EMAIL });

  expect(await readMemberIds(EMAIL)).not.toContain(earlierAccount.uid);
  expect((await auth.getUserByEmail(EMAIL)).passwordHash).toBeUndefined();
  await expect(auth.getUser(earlierAccount.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('a removed member is refused on the next request', async ({ runCommand }) => {
  await runCommand('addOfficeMember', { email: EMAIL });

  await runCommand('removeOfficeMember', { memberId: DISPATCHER.id });

  await expect(runCommand('addOfficeMember', { email: DISPATCHER.email })).rejects.toMatchObject(
    buildRefusal('not_office_member'),
  );
});

test('the last member cannot be removed', async ({ runCommand }) => {
  await expect(runCommand('removeOfficeMember', { memberId: DISPATCHER.id })).rejects.toMatchObject(
    buildRefusal('last_office_member'),
  );
});

test('two concurrent removals leave one member', async ({ runCommand }) => {
  await runCommand('addOfficeMember', { email: EMAIL });
  const members = await readCollection('officeMembers');

  await Promise.allSettled(
    members.map(({ id }) => runCommand('removeOfficeMember', { memberId: id })),
  );

  expect(await readCollection('officeMembers')).toHaveLength(1);
});

test('the grant script adds a member', async () => {
  // The child process inherits the emulator addresses from this process's environment.
  await execa('npm', [
    'run',
    'grant-office-member',
    '--',
    '--project',
    PROJECT_ID,
    '--email',
    EMAIL,
  ]);

  expect(await readMemberIds(EMAIL)).toEqual([(await auth.getUserByEmail(EMAIL)).uid]);
});
