import type { SqlConnection } from '../platform/ports';

export async function runTransaction(
  connection: SqlConnection,
  runStatements: () => Promise<void>,
): Promise<void> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    await runStatements();
    await connection.execute('COMMIT');
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK would mask the cause.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
