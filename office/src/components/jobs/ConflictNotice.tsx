import { prioritySchema } from '@glazeday/domain/job';
import type { JobStatus } from '@glazeday/domain/statuses';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstallerName } from '../../hooks/use-company';
import { useFormatters } from '../../hooks/use-formatters';
import { Notice } from '../ui/Notice';
import type { ConcurrentChange } from './job-form-values';

export interface Conflict {
  changes: ConcurrentChange[];
  /** Null if the status has not changed. */
  newStatus: JobStatus | null;
}

export function ConflictNotice({ conflict }: { conflict: Conflict }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getInstallerName = useInstallerName();
  const containerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    containerRef.current?.scrollIntoView({ block: 'nearest' });
  }, [conflict]);

  function formatValue({ field, storedValue }: ConcurrentChange): string {
    if (field === 'installerId') return getInstallerName(storedValue);
    if (field === 'date') return formatDate(storedValue);
    if (field === 'priority') return t(`common.priority.${prioritySchema.parse(storedValue)}`);
    return storedValue || t('jobForm.conflict.emptyValue');
  }

  return (
    <div ref={containerRef}>
      <Notice tone="danger" title={t('jobForm.conflict.title')}>
        <ul className="mb-1 list-disc pl-4">
          {conflict.newStatus && (
            <li>
              {t('jobForm.conflict.change', {
                field: t('jobList.columns.status'),
                value: t(`common.status.${conflict.newStatus}`),
              })}
            </li>
          )}
          {conflict.changes.map((change) => (
            <li key={change.field}>
              {t('jobForm.conflict.change', {
                field: t(`jobForm.fields.${change.field}`),
                value: formatValue(change),
              })}{' '}
              {change.isOverridden && (
                <b className="font-semibold">{t('jobForm.conflict.overridden')}</b>
              )}
            </li>
          ))}
        </ul>
        {t('jobForm.conflict.instruction')}
      </Notice>
    </div>
  );
}
