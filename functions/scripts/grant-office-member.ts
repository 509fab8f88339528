import { parseArgs } from 'node:util';
import { emailSchema } from '@glazeday/domain/fields';
import { initializeApp } from 'firebase-admin/app';
import { addOfficeMember } from '../src/features/people/members';

const { values } = parseArgs({
  options: { project: { type: 'string' }, email: { type: 'string' } },
});
const email = emailSchema.safeParse(values.email).data;
if (!values.project || !email) {
  console.error('Usage: npm run grant-office-member -- --project PROJECT_ID --email ADDRESS');
  process.exit(2);
}

// The Admin SDK takes its credentials from GOOGLE_APPLICATION_CREDENTIALS.
initializeApp({ projectId: values.project });
await addOfficeMember({ email }, { command: 'addOfficeMember', member: { email } });
console.log(`${email} can now sign in to the office console of ${values.project}.`);
