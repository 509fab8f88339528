import { signatureDetailsSchema, signedSummarySchema } from '@glazeday/domain/signature';
import { z } from 'zod';
import { isSignature, type Stroke } from './stroke';

const { signerName, signerRole, reservations } = signatureDetailsSchema.shape;

const commonFieldsSchema = z.object({
  extraWork: signedSummarySchema.shape.extraWork.unwrap(),
  signerName,
  signerRole: signerRole.unwrap(),
  strokes: z.array(z.custom<Stroke>()).refine(isSignature, 'required'),
});

export const signatureFormSchema = z.discriminatedUnion('acceptance', [
  commonFieldsSchema.extend({
    acceptance: z.literal('accepted'),
    // The hidden field keeps its text in case the customer switches back, but is not signed.
    reservations: z.string().overwrite(() => ''),
  }),
  commonFieldsSchema.extend({
    acceptance: z.literal('with_reservations'),
    reservations: reservations.unwrap().min(1, 'required'),
  }),
]);
export type SignatureFormValues = z.infer<typeof signatureFormSchema>;

export const EMPTY_SIGNATURE_FORM: SignatureFormValues = {
  extraWork: '',
  acceptance: 'accepted',
  reservations: '',
  signerName: '',
  signerRole: 'client',
  strokes: [],
};
