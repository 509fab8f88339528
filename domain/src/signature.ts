import { z } from 'zod';
import { siteRecordSchema } from './feedback';
import { createRequiredTextSchema, createTextSchema, instantSchema, sha256Schema } from './fields';

export const MAX_SIGNER_NAME_LENGTH = 100;
export const MAX_RESERVATIONS_LENGTH = 1000;
export const MAX_EXTRA_WORK_LENGTH = 1000;
export const MAX_WORK_DESCRIPTION_LENGTH = 2000;
export const MAX_SUMMARY_LINE_LENGTH = 500;

export const signerRoleSchema = z.enum(['client', 'authorised_agent', 'tenant', 'other']);

export const acceptanceSchema = z.enum(['accepted', 'with_reservations']);

/** The texts exactly as the customer saw them, so that a later job edit cannot change them. */
export const signedSummarySchema = z.object({
  companyName: createTextSchema(MAX_SUMMARY_LINE_LENGTH),
  reference: createTextSchema(MAX_SUMMARY_LINE_LENGTH),
  address: createTextSchema(MAX_SUMMARY_LINE_LENGTH),
  date: createTextSchema(MAX_SUMMARY_LINE_LENGTH),
  workDescription: createTextSchema(MAX_WORK_DESCRIPTION_LENGTH),
  extraWork: createTextSchema(MAX_EXTRA_WORK_LENGTH).default(''),
  /** The acceptance sentence above the signature pad. */
  statement: createTextSchema(MAX_SUMMARY_LINE_LENGTH),
});
export type SignedSummary = z.infer<typeof signedSummarySchema>;

/** Everything on the signature screen except the drawing. */
export const signatureDetailsSchema = z.object({
  signerName: createRequiredTextSchema(MAX_SIGNER_NAME_LENGTH),
  signerRole: signerRoleSchema.default('client'),
  acceptance: acceptanceSchema.default('accepted'),
  /** Non-empty if and only if `acceptance` is `with_reservations`. */
  reservations: createTextSchema(MAX_RESERVATIONS_LENGTH).default(''),
  summary: signedSummarySchema,
});
export type SignatureDetails = z.infer<typeof signatureDetailsSchema>;

export const signatureSchema = siteRecordSchema.extend({
  ...signatureDetailsSchema.shape,
  /** `objectKey` and `sha256` come from the upload receipt and are null before the upload. */
  objectKey: z.string().nullable(),
  sha256: sha256Schema.nullable(),
  /** Device clock. */
  signedAt: instantSchema,
  /** True for an acceptance with reservations until the office marks it as handled. */
  needsAttention: z.boolean().default(false),
});
export type Signature = z.infer<typeof signatureSchema>;
