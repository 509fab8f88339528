import type { DateOrder } from '@glazeday/domain/job-import/parse-date';
import { parseSheet } from '@glazeday/domain/job-import/parse-sheet';
import { ImportFileError } from '@glazeday/domain/job-import/problems';
import {
  resolveInstallers,
  type InstallerAnswers,
} from '@glazeday/domain/job-import/resolve-installers';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { readSheets } from '../services/import/read-sheets';
import { runOfficeCommand } from '../services/office-commands';
import { queryKeys } from './query-keys';
import { useInstallers, useSettings } from './use-company';

interface Answers {
  sheetIndex: number;
  dateOrder?: DateOrder;
  installers: InstallerAnswers;
}

const NO_ANSWERS: Answers = { sheetIndex: 0, installers: new Map() };

/** Derives the preview from the chosen file and the dispatcher's answers. It writes nothing. */
export function useJobImport() {
  const { country } = useSettings();
  const allInstallers = useInstallers().data;
  const installers = useMemo(() => allInstallers?.filter(({ active }) => active), [allInstallers]);
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const { dateOrder } = answers;

  const reader = useMutation({
    mutationFn: readSheets,
    onMutate: () => setAnswers(NO_ANSWERS),
    meta: { isErrorHandled: (error) => error instanceof ImportFileError },
    gcTime: 0,
  });
  const cells = reader.data?.[answers.sheetIndex]?.cells;
  const sheet = useMemo(
    () => cells && parseSheet(cells, { country, dateOrder }),
    [cells, country, dateOrder],
  );

  const preview = useMemo(() => {
    if (!sheet || !installers) return null;
    const { rows, questions } = resolveInstallers(sheet.rows, installers, answers.installers);
    const hasOpenQuestions =
      (sheet.ambiguousDate !== null && !dateOrder) ||
      questions.some(({ key }) => !answers.installers.get(key));
    return { sheet, installers, rows, installerQuestions: questions, hasOpenQuestions };
  }, [sheet, installers, answers.installers, dateOrder]);

  const jobs = preview && !preview.hasOpenQuestions ? preview.rows.map(({ fields }) => fields) : [];
  const duplicateCheck = useQuery({
    queryKey: queryKeys.importPreview(jobs),
    queryFn: jobs.length > 0 ? () => runOfficeCommand('previewImport', { jobs }) : skipToken,
    networkMode: 'always',
    meta: { isErrorHandled: () => true },
    gcTime: 0,
  });

  return {
    reader,
    preview,
    answers,
    updateAnswers: (change: Partial<Answers>) => setAnswers({ ...answers, ...change }),
    jobs,
    duplicateCheck,
    newJobCount: duplicateCheck.data ? jobs.length - duplicateCheck.data.existingIndexes.length : 0,
  };
}
export type JobImport = ReturnType<typeof useJobImport>;
export type JobImportPreview = NonNullable<JobImport['preview']>;
