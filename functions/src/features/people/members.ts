import { memberReferenceSchema, newMemberSchema } from '@glazeday/domain/commands/people';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { writeAuditEntry, type AuditContext } from '../../core/audit';
import { getCollection } from '../../core/documents';
import { createRefusal, parseInput } from '../../core/errors';
import { ignoreMissingAccount } from './auth-accounts';

/** Adding an existing member again only repairs a missing Auth account. */
export async function addOfficeMember(input: unknown, context: AuditContext) {
  const { email } = parseInput(newMemberSchema, input);
  const members = getCollection('officeMembers');

  const memberId = await getFirestore().runTransaction(async (transaction) => {
    const [existingMember] = (await transaction.get(members.where('email', '==', email))).docs;
    if (existingMember) return existingMember.id;

    const reference = members.doc();
    const createdAt = FieldValue.serverTimestamp();
    transaction.create(reference, { id: reference.id, email, createdAt });
    writeAuditEntry(transaction, context, {
      changes: [{ field: 'member', from: null, to: email }],
    });
    return reference.id;
  });
  await ensureMemberAccount(memberId, email);
  return null;
}

export async function removeOfficeMember(input: unknown, context: AuditContext) {
  const { memberId } = parseInput(memberReferenceSchema, input);
  const wasMember = await getFirestore().runTransaction(async (transaction) => {
    // Reading every member makes two concurrent removals conflict, so one member always remains.
    const members = await transaction.get(getCollection('officeMembers'));
    const member = members.docs.find((document) => document.id === memberId);
    if (!member) return false;
    if (members.size === 1) {
      throw createRefusal('last_office_member', `Member ${memberId} is the last office member`);
    }
    transaction.delete(member.ref);
    const changes = [{ field: 'member', from: String(member.get('email')), to: null }];
    writeAuditEntry(transaction, context, { changes });
    return true;
  });
  if (wasMember) await getAuth().deleteUser(memberId).catch(ignoreMissingAccount);
  return null;
}

/**
 * Anyone can register an account for any address and keep its password and session. So a member
 * always gets a new account under a server-generated uid, and an earlier account is deleted.
 */
async function ensureMemberAccount(memberId: string, email: string): Promise<void> {
  const existingUid = await findAccountUid(email);
  if (existingUid === memberId) return;
  if (existingUid) await getAuth().deleteUser(existingUid).catch(ignoreMissingAccount);

  try {
    await getAuth().createUser({ uid: memberId, email });
  } catch (error) {
    const wasCreatedConcurrently = (await findAccountUid(email)) === memberId;
    if (!wasCreatedConcurrently) throw error;
  }
}

async function findAccountUid(email: string): Promise<string | undefined> {
  const account = await getAuth().getUserByEmail(email).catch(ignoreMissingAccount);
  return account?.uid;
}
