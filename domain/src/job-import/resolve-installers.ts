import type { JobFields } from '../commands/jobs';
import type { Installer } from '../people';
import { toComparableText } from './cells';
import type { SheetRow } from './parse-sheet';

export const SKIP_ROWS = 'skip';

/** For each question's `key`: the chosen installer's id, or SKIP_ROWS. */
export type InstallerAnswers = ReadonlyMap<string, string>;

export interface InstallerQuestion {
  key: string;
  /** The name as written in the file. */
  name: string;
  rowCount: number;
}

export interface ResolvedRow {
  row: number;
  fields: JobFields;
}

/** A name that does not match exactly one of `installers` is returned in `questions`. */
export function resolveInstallers(
  sheetRows: readonly SheetRow[],
  installers: readonly Pick<Installer, 'id' | 'displayName'>[],
  answers: InstallerAnswers,
) {
  const idsByKey = new Map<string, string | null>();
  for (const { id, displayName } of installers) {
    const key = toComparableText(displayName);
    idsByKey.set(key, idsByKey.has(key) ? null : id);
  }

  const rows: ResolvedRow[] = [];
  const questionsByKey = new Map<string, InstallerQuestion>();
  for (const { row, job } of sheetRows) {
    const { installer: name, ...fields } = job;
    const key = toComparableText(name);
    const matchedId = idsByKey.get(key);
    if (!matchedId) {
      questionsByKey.set(key, {
        key,
        name,
        rowCount: (questionsByKey.get(key)?.rowCount ?? 0) + 1,
      });
    }
    const installerId = matchedId ?? answers.get(key);
    if (installerId && installerId !== SKIP_ROWS)
      rows.push({ row, fields: { ...fields, installerId } });
  }
  return { rows, questions: [...questionsByKey.values()] };
}
