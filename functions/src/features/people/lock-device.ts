import { getCompanyDate } from '@glazeday/domain/calendar';
import { deviceReferenceSchema } from '@glazeday/domain/commands/people';
import { deviceSchema } from '@glazeday/domain/people';
import { getScheduleWindow } from '@glazeday/domain/schedule-window';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../../core/audit';
import { getCollection, parseDocument } from '../../core/documents';
import { parseInput } from '../../core/errors';
import type { CommandContext } from '../../core/office-command';
import { pushToDevices } from '../../core/push';
import { ignoreMissingAccount } from './auth-accounts';

export async function lockDevice(input: unknown, context: CommandContext) {
  const { deviceId } = parseInput(deviceReferenceSchema, input);
  const reference = getCollection('devices').doc(deviceId);

  const device = await getFirestore().runTransaction(async (transaction) => {
    const device = parseDocument(deviceSchema, await transaction.get(reference));
    if (device.state === 'locked') return device;
    const lockedAt = FieldValue.serverTimestamp();
    transaction.update(reference, { state: 'locked', lockedAt, pushToken: null });
    writeAuditEntry(transaction, context, {
      installerId: device.installerId,
      changes: [{ field: `${reference.path}.state`, from: device.state, to: 'locked' }],
    });
    return device;
  });

  await Promise.all([
    pushToDevices(context.integrations, [device]),
    markCurrentJobsChanged(device.installerId, context.settings.timeZone),
    // This also signs out the installer's other phones; their device tokens sign them in again.
    getAuth().revokeRefreshTokens(device.installerId).catch(ignoreMissingAccount),
  ]);
  return null;
}

/** A locked device can no longer report its last records, so other phones must pull them unprompted. */
async function markCurrentJobsChanged(installerId: string, timeZone: string): Promise<void> {
  const { firstDate, lastDate } = getScheduleWindow(getCompanyDate(Date.now(), timeZone));
  const jobs = await getCollection('jobs')
    .where('installerIds', 'array-contains', installerId)
    .where('date', '>=', firstDate)
    .where('date', '<=', lastDate)
    .select()
    .get();
  await Promise.all(
    jobs.docs.map((job) => job.ref.update({ updatedAt: FieldValue.serverTimestamp() })),
  );
}
