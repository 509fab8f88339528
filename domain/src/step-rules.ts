import { z } from 'zod';
import { idSchema } from './fields';
import type { Photo } from './photo';
import type { Signature } from './signature';
import { jobStatusSchema, stepSchema, type JobStatus, type Step } from './statuses';

export const stepRuleSchema = z.object({
  id: idSchema,
  fromStatus: jobStatusSchema,
  step: stepSchema,
  toStatus: jobStatusSchema,
  requiresNote: z.boolean(),
  requiresPhoto: z.boolean(),
  requiresSignature: z.boolean(),
});
export type StepRule = z.infer<typeof stepRuleSchema>;

export type Requirement = 'note' | 'photo' | 'signature';

/** Returns the rules that apply in `status`, in button order. */
export function getAllowedRules<Rule extends Pick<StepRule, 'fromStatus' | 'step'>>(
  rules: readonly Rule[],
  status: JobStatus,
): Rule[] {
  return stepSchema.options.flatMap((step) => findRule(rules, status, step) ?? []);
}

export function findRule<Rule extends Pick<StepRule, 'fromStatus' | 'step'>>(
  rules: readonly Rule[],
  status: JobStatus,
  step: Step,
): Rule | undefined {
  return rules.find((rule) => rule.fromStatus === status && rule.step === step);
}

/**
 * `completed` needs an installation photo; other steps accept any category. Photos of earlier
 * visits count, because the photo limit applies to the whole job.
 */
export function findQualifyingPhoto<Candidate extends Pick<Photo, 'category'>>(
  photos: readonly Candidate[],
  step: Step,
): Candidate | undefined {
  return photos.find((photo) => step !== 'completed' || photo.category === 'installation');
}

/** A signature counts only for the visit on which it was made. */
export function findQualifyingSignature<Candidate extends Pick<Signature, 'visit'>>(
  signatures: readonly Candidate[],
  visit: number,
): Candidate | undefined {
  return signatures.find((signature) => signature.visit === visit);
}

interface StepEvidence {
  visit: number;
  note: string | null;
  photos: readonly Pick<Photo, 'category'>[];
  signatures: readonly Pick<Signature, 'visit'>[];
}

export function getMissingRequirements(rule: StepRule, evidence: StepEvidence): Requirement[] {
  const missing: Requirement[] = [];
  if (rule.requiresNote && !evidence.note?.trim()) {
    missing.push('note');
  }
  if (rule.requiresPhoto && !findQualifyingPhoto(evidence.photos, rule.step)) {
    missing.push('photo');
  }
  if (rule.requiresSignature && !findQualifyingSignature(evidence.signatures, evidence.visit)) {
    missing.push('signature');
  }
  return missing;
}
