import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

export const installerSchema = z.object({
  id: idSchema,
  /** Empty after deletion. */
  displayName: z.string(),
  email: z.string().nullable(),
  mobile: z.string().nullable(),
  /** Only an active installer can get new jobs and activation codes. */
  active: z.boolean(),
  createdAt: instantSchema,
  /** Set when the anonymisation has finished. */
  deletedAt: instantSchema.nullable().default(null),
});
export type Installer = z.infer<typeof installerSchema>;

export const deviceStateSchema = z.enum(['pending', 'active', 'locked']);
export type DeviceState = z.infer<typeof deviceStateSchema>;

export const deviceSchema = z.object({
  id: idSchema,
  installerId: idSchema,
  name: z.string(),
  /** Hex SHA-256 of the device token. */
  tokenHash: z.string(),
  state: deviceStateSchema,
  activatedAt: instantSchema.nullable(),
  lockedAt: instantSchema.nullable(),
  pushToken: z.string().nullable(),
  lastContactAt: instantSchema.nullable(),
  unsentCount: z.int(),
});
export type Device = z.infer<typeof deviceSchema>;

/** `id` is the Firebase Auth uid. */
export const officeMemberSchema = z.object({
  id: z.string(),
  email: z.string(),
  createdAt: instantSchema,
});
export type OfficeMember = z.infer<typeof officeMemberSchema>;

/** The document id is `installerId`. */
export const deletionRequestSchema = z.object({
  installerId: idSchema,
  requestedAt: instantSchema,
});
