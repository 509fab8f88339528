import type { SqlConnection } from '../platform/ports';
import { DEFAULT_PROPERTIES, type StoreData } from './store-data';

const TABLE_NAMES = ['jobs', 'records', 'notices', 'files', 'properties'] as const;
type TableName = (typeof TABLE_NAMES)[number];

export interface TableChange {
  table: TableName;
  writtenRows: [id: string, value: unknown][];
  deletedIds: string[];
}

async function readTable<Row>(
  connection: SqlConnection,
  table: TableName,
): Promise<Map<string, Row>> {
  const rows = await connection.query<{ id: string; json: string }>(
    `SELECT id, json FROM ${table} ORDER BY rowid`,
    [],
  );
  return new Map(rows.map(({ id, json }) => [id, JSON.parse(json) as Row]));
}

export async function readTables(connection: SqlConnection): Promise<StoreData> {
  const properties = Object.fromEntries(await readTable(connection, 'properties'));
  return {
    jobs: await readTable(connection, 'jobs'),
    records: await readTable(connection, 'records'),
    notices: await readTable(connection, 'notices'),
    files: await readTable(connection, 'files'),
    properties: { ...DEFAULT_PROPERTIES, ...properties },
  };
}

function getRows(data: StoreData, table: TableName): ReadonlyMap<string, unknown> {
  return table === 'properties' ? new Map(Object.entries(data.properties)) : data[table];
}

export function diffTables(previous: StoreData, next: StoreData): TableChange[] {
  return TABLE_NAMES.map((table) => {
    const previousRows = getRows(previous, table);
    const nextRows = getRows(next, table);
    return {
      table,
      writtenRows: [...nextRows].filter(([id, value]) => value !== previousRows.get(id)),
      deletedIds: [...previousRows.keys()].filter((id) => !nextRows.has(id)),
    };
  }).filter(({ writtenRows, deletedIds }) => writtenRows.length + deletedIds.length > 0);
}

export async function writeTableChange(
  connection: SqlConnection,
  { table, writtenRows, deletedIds }: TableChange,
): Promise<void> {
  if (deletedIds.length > 0) {
    const placeholders = deletedIds.map(() => '?').join();
    await connection.run(`DELETE FROM ${table} WHERE id IN (${placeholders})`, deletedIds);
  }
  if (writtenRows.length > 0) {
    const placeholders = writtenRows.map(() => '(?, ?)').join();
    await connection.run(
      `INSERT OR REPLACE INTO ${table} (id, json) VALUES ${placeholders}`,
      writtenRows.flatMap(([id, value]) => [id, JSON.stringify(value)]),
    );
  }
}
