import { z } from 'zod';
import { typedCodeSchema } from '../activation-code';
import { createRequiredTextSchema, dateSchema, idSchema } from '../fields';

export const MAX_DEVICE_NAME_LENGTH = 60;
export const MAX_JOB_IDS_PER_CHECK = 100;

const secretSchema = z.string().min(32).max(200);

export const activationFormSchema = z.object({
  code: typedCodeSchema,
  deviceName: createRequiredTextSchema(MAX_DEVICE_NAME_LENGTH),
});
export type ActivationForm = z.input<typeof activationFormSchema>;

/** Input of the `activateDevice` callable, which needs no sign-in. */
export const activationRequestSchema = activationFormSchema.extend({
  /** Persisted by the phone before the request, so that a retry after a lost response succeeds. */
  activationSecret: secretSchema,
});
export type ActivationRequest = z.input<typeof activationRequestSchema>;

export const deviceCredentialsSchema = z.object({ deviceId: idSchema, deviceToken: secretSchema });
export type DeviceCredentials = z.infer<typeof deviceCredentialsSchema>;

export const deviceProfileSchema = z.object({
  installerId: idSchema,
  installerName: z.string(),
  deviceName: z.string(),
  deletionRequestedAt: z.iso.datetime().nullable(),
});
export type DeviceProfile = z.infer<typeof deviceProfileSchema>;

export const activationResponseSchema = deviceCredentialsSchema.extend({
  /** uid = installer id, with a `deviceId` claim. */
  customToken: z.string(),
  profile: deviceProfileSchema,
});
export type ActivationResponse = z.infer<typeof activationResponseSchema>;

/** Input of the `checkDevice` callable, which the device token authenticates. */
export const deviceCheckRequestSchema = deviceCredentialsSchema.extend({
  needsCustomToken: z.boolean(),
  /** The revision of the phone's last complete pull. */
  knownRevision: z.string().max(200).nullable(),
  unsentCount: z.int().min(0),
  /** Null leaves the stored push token unchanged. */
  pushToken: z.string().max(4096).nullable(),
  /**
   * Jobs for which this device stored a photo, signature or rejection since its last check. Those
   * writes cannot touch the job, so the server sets its `updatedAt` for other phones to notice.
   */
  changedJobIds: z.array(idSchema).max(MAX_JOB_IDS_PER_CHECK),
  /** Emergency jobs in the local store whose `deliveredAt` is null. */
  receivedJobs: z.array(z.object({ jobId: idSchema, version: z.int() })).max(MAX_JOB_IDS_PER_CHECK),
});
export type DeviceCheckRequest = z.infer<typeof deviceCheckRequestSchema>;

export const deviceCheckResponseSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('locked') }),
  z.object({
    state: z.literal('active'),
    /** Opaque. The phone pulls when it differs from `knownRevision`. */
    revision: z.string(),
    serverTime: z.iso.datetime(),
    today: dateSchema,
    /** Null unless `needsCustomToken` was set. */
    customToken: z.string().nullable(),
    /** Null if `revision` equals `knownRevision`. */
    profile: deviceProfileSchema.nullable(),
  }),
]);
export type DeviceCheckResponse = z.infer<typeof deviceCheckResponseSchema>;

/** Result of the `requestDeletion` callable, whose input is the device credentials. */
export const deletionResponseSchema = z.object({ requestedAt: z.iso.datetime() });
export type DeletionResponse = z.infer<typeof deletionResponseSchema>;

/** A push message carries no job contents; it only triggers a device check. */
export interface PushMessage {
  type: 'sync';
}
