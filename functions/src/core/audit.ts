import type { AuditEntry } from '@glazeday/domain/audit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { getCollection } from './documents';
import type { CommandContext } from './office-command';

export type AuditContext = Pick<CommandContext, 'command'> & { member: { email: string } };
type AuditDetails = Partial<Pick<AuditEntry, 'jobId' | 'installerId' | 'changes' | 'reason'>>;

export function writeAuditEntry(
  transaction: Transaction,
  context: AuditContext,
  details: AuditDetails = {},
): void {
  const reference = getCollection('auditLog').doc();
  transaction.create(reference, {
    id: reference.id,
    command: context.command,
    actorEmail: context.member.email,
    jobId: details.jobId ?? null,
    installerId: details.installerId ?? null,
    changes: details.changes ?? [],
    reason: details.reason ?? null,
    createdAt: FieldValue.serverTimestamp(),
  });
}
