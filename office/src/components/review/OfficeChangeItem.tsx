import type { AuditEntry, FieldChange } from '@glazeday/domain/audit';
import { prioritySchema, type Job } from '@glazeday/domain/job';
import { formatPhoneNumber } from '@glazeday/domain/phone-number';
import { jobStatusSchema } from '@glazeday/domain/statuses';
import { Building2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useInstallerName } from '../../hooks/use-company';
import { useFormatters } from '../../hooks/use-formatters';
import { NoteQuote } from './NoteQuote';
import { TimelineItem } from './TimelineItem';

const DISPLAYED_FIELDS = [
  'status',
  'reference',
  'installerId',
  'date',
  'slotStart',
  'slotEnd',
  'street',
  'postcode',
  'city',
  'contactName',
  'contactPhone',
  'priority',
  'workDescription',
  'notes',
] as const;

function getChangeKind({ command, changes, createdAt }: AuditEntry, job: Job) {
  const newValue = changes[0]?.to;
  switch (command) {
    case 'createJob':
      return 'created';
    case 'importJobs':
      return 'imported';
    case 'bookFollowUp':
      // The command writes one entry for the earlier job and one for the job that it creates.
      return createdAt === job.createdAt ? 'createdAsFollowUp' : 'followUpBooked';
    case 'setJobStatus':
      return newValue === 'cancelled' ? 'cancelled' : 'statusCorrected';
    case 'setRecordExcluded':
      return newValue ? 'excluded' : 'included';
    case 'markAlertHandled':
      return 'handled';
    case 'markExported':
      return 'exported';
    default:
      return 'edited';
  }
}

function ChangeList({ changes }: { changes: readonly FieldChange[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getInstallerName = useInstallerName();

  function formatValue(field: string, value: FieldChange['to']): string {
    const text = String(value ?? '');
    if (text === '') return t('review.timeline.emptyValue');
    if (field === 'status') return t(`common.status.${jobStatusSchema.parse(text)}`);
    if (field === 'priority') return t(`common.priority.${prioritySchema.parse(text)}`);
    if (field === 'installerId') return getInstallerName(text);
    if (field === 'contactPhone') return formatPhoneNumber(text);
    return field === 'date' ? formatDate(text) : text;
  }

  return DISPLAYED_FIELDS.map((field) => {
    const change = changes.find((candidate) => candidate.field === field);
    if (!change) return null;
    const label = field === 'status' ? t('review.details.status') : t(`jobForm.fields.${field}`);
    return (
      <p key={field}>
        <span className="font-medium">{label}:</span>{' '}
        <del className="text-ink-muted">{formatValue(field, change.from)}</del> →{' '}
        <ins className="no-underline">{formatValue(field, change.to)}</ins>
      </p>
    );
  });
}

export function OfficeChangeItem({ job, entry }: { job: Job; entry: AuditEntry }) {
  const { t } = useTranslation();
  return (
    <TimelineItem
      icon={Building2}
      tone="neutral"
      title={t(`review.timeline.office.${getChangeKind(entry, job)}`)}
      occurredAt={entry.createdAt}
      byline={entry.actorEmail}
    >
      <div className="empty:hidden">
        <ChangeList changes={entry.changes} />
      </div>
      {entry.reason && <NoteQuote text={entry.reason} />}
    </TimelineItem>
  );
}
