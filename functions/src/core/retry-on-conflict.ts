import { GrpcStatus } from 'firebase-admin/firestore';
import { z } from 'zod';

const MAX_ATTEMPTS = 50;

const conflictSchema = z.object({
  code: z.literal([GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION]),
});

/**
 * Repeats `readAndWrite` while the precondition of its write fails. Unlike a transaction, this
 * holds no lock between the read and the write, so it never delays an installer's step.
 */
export async function retryOnConflict<Result>(
  readAndWrite: () => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await readAndWrite();
    } catch (error) {
      if (attempt === MAX_ATTEMPTS || !conflictSchema.safeParse(error).success) throw error;
    }
  }
}
