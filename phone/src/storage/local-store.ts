import pLimit from 'p-limit';
import type { DatabaseFile, SqlConnection, Unsubscribe } from '../platform/ports';
import { applyMigrations, MIGRATIONS } from './migrations';
import type { StoreData, StoreDraft } from './store-data';
import { diffTables, readTables, writeTableChange, type TableChange } from './tables';
import { runTransaction } from './transaction';

type ChangeListener = (changes: TableChange[]) => void;

/** The encrypted database with a write-through copy in memory. It holds about three days of jobs. */
export interface LocalStore {
  /** Returns an immutable snapshot of the committed data. */
  getData(): StoreData;
  /**
   * Runs `mutate` on a copy of the data and commits the changed rows in one transaction. Updates
   * run one at a time. If `mutate` or the commit fails, nothing changes.
   */
  update<Result>(mutate: (draft: StoreDraft) => Result): Promise<Result>;
  subscribe(listener: ChangeListener): Unsubscribe;
  /** Finishes the updates that were requested earlier. Later updates reject. */
  close(): Promise<void>;
}

function createDraft(data: StoreData): StoreDraft {
  return {
    jobs: new Map(data.jobs),
    records: new Map(data.records),
    notices: new Map(data.notices),
    files: new Map(data.files),
    properties: { ...data.properties },
  };
}

function createLocalStore(connection: SqlConnection, initialData: StoreData): LocalStore {
  const runExclusively = pLimit(1);
  const listeners = new Set<ChangeListener>();
  let data = initialData;
  let isClosed = false;

  async function commitDraft(draft: StoreDraft): Promise<void> {
    const changes = diffTables(data, draft);
    if (changes.length === 0) return;
    await runTransaction(connection, async () => {
      for (const change of changes) await writeTableChange(connection, change);
    });
    data = draft;
    for (const listener of listeners) listener(changes);
  }

  return {
    getData: () => data,

    update: (mutate) =>
      runExclusively(async () => {
        if (isClosed) throw new Error('The local store is closed');
        const draft = createDraft(data);
        const result = mutate(draft);
        await commitDraft(draft);
        return result;
      }),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () =>
      runExclusively(() => {
        isClosed = true;
        return connection.close();
      }),
  };
}

export async function openLocalStore(
  databaseFile: DatabaseFile,
  hexKey: string,
): Promise<LocalStore> {
  const connection = await databaseFile.open(hexKey);
  try {
    // FULL makes a commit survive an empty battery, not only a crash of the app.
    await connection.execute('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
    await applyMigrations(connection, MIGRATIONS);
    return createLocalStore(connection, await readTables(connection));
  } catch (error) {
    await connection.close();
    throw error;
  }
}
