import { z } from 'zod';
import { createRequiredTextSchema } from './fields';

/** Firestore rules have no loops, so they validate a fixed number of list indexes. */
export const MAX_PANES = 10;
export const MAX_PANE_POSITION_LENGTH = 60;
export const MAX_PANE_EDGE_MM = 20_000;

const MIN_PLAUSIBLE_EDGE_MM = 250;
const MAX_PLAUSIBLE_EDGE_MM = 6000;

const edgeSchema = z
  .int('invalid_size')
  .min(1, 'invalid_size')
  .max(MAX_PANE_EDGE_MM, 'invalid_size');

export const paneSchema = z.object({
  position: createRequiredTextSchema(MAX_PANE_POSITION_LENGTH),
  widthMm: edgeSchema,
  heightMm: edgeSchema,
});
export type Pane = z.infer<typeof paneSchema>;

/** `too_small` usually means that centimetres were typed as millimetres. */
export function getEdgeWarning(edgeMm: number): 'too_small' | 'too_large' | null {
  if (edgeMm <= MIN_PLAUSIBLE_EDGE_MM) return 'too_small';
  if (edgeMm > MAX_PLAUSIBLE_EDGE_MM) return 'too_large';
  return null;
}
