import { MAX_NOTE_LENGTH, stepDetailsSchema, type StepDetails } from '@glazeday/domain/feedback';
import { createRequiredTextSchema, createTextSchema } from '@glazeday/domain/fields';
import { paneSchema } from '@glazeday/domain/pane';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

// Digits only: "1.200" is 1200 to a German installer and 1.2 to Number().
const typedEdgeSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, 'invalid_size')
  .transform(Number)
  .pipe(paneSchema.shape.widthMm);

const typedPaneSchema = paneSchema.extend({ widthMm: typedEdgeSchema, heightMm: typedEdgeSchema });

/** Parses the text of the step sheet into StepDetails. */
export function createStepFormSchema(requiresNote: boolean) {
  const createNoteSchema = requiresNote ? createRequiredTextSchema : createTextSchema;
  return z.object({
    proposedDate: stepDetailsSchema.shape.proposedDate,
    panes: z.array(typedPaneSchema),
    note: createNoteSchema(MAX_NOTE_LENGTH).transform((note) => note || null),
  });
}

type StepFormValues = z.input<ReturnType<typeof createStepFormSchema>>;
export type StepFormControl = Control<StepFormValues, unknown, StepDetails>;
