import { officeMemberSchema, type OfficeMember } from '@glazeday/domain/people';
import type { DecodedIdToken } from 'firebase-admin/auth';
import { getCollection } from './documents';
import { createRefusal } from './errors';

/**
 * Reads the membership on every request, so that removing it takes effect at once. The e-mail
 * address must be verified, because anyone can register an unverified account for any address.
 */
export async function findOfficeMember(
  token: DecodedIdToken | undefined,
): Promise<OfficeMember | null> {
  if (!token?.email_verified) return null;
  const snapshot = await getCollection('officeMembers').doc(token.uid).get();
  return snapshot.exists ? officeMemberSchema.parse(snapshot.data()) : null;
}

export async function requireOfficeMember(
  token: DecodedIdToken | undefined,
): Promise<OfficeMember> {
  const member = await findOfficeMember(token);
  if (!member) throw createRefusal('not_office_member', 'The caller is not an office member');
  return member;
}
