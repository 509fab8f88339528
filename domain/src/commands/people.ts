import { z } from 'zod';
import { createRequiredTextSchema, emailSchema, idSchema } from '../fields';
import { createPhoneSchema } from './phone-field';

const optionalEmailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine((text) => text === '' || emailSchema.safeParse(text).success, 'invalid_email');

/** Creates or updates the installer. The console generates `installerId` when the form opens. */
export function createInstallerInputSchema(country: string) {
  return z.object({
    installerId: idSchema,
    displayName: createRequiredTextSchema(80),
    email: optionalEmailSchema,
    mobile: createPhoneSchema(country),
    active: z.boolean(),
  });
}

export const installerReferenceSchema = z.object({ installerId: idSchema });
export const deviceReferenceSchema = z.object({ deviceId: idSchema });
export const newMemberSchema = z.object({ email: emailSchema });
export const memberReferenceSchema = z.object({ memberId: z.string().regex(/^[\w-]{1,128}$/) });

export interface IssuedCode {
  code: string;
  expiresAt: string;
  delivery: 'email' | 'sms' | 'not_sent' | 'failed';
}

export interface PeopleCommands {
  saveInstaller: { input: z.input<ReturnType<typeof createInstallerInputSchema>>; result: null };
  issueActivationCode: { input: z.input<typeof installerReferenceSchema>; result: IssuedCode };
  lockDevice: { input: z.input<typeof deviceReferenceSchema>; result: null };
  deleteInstaller: { input: z.input<typeof installerReferenceSchema>; result: null };
  addOfficeMember: { input: z.input<typeof newMemberSchema>; result: null };
  removeOfficeMember: { input: z.input<typeof memberReferenceSchema>; result: null };
}
