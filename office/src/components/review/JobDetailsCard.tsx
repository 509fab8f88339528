import { formatSlot } from '@glazeday/domain/calendar';
import type { Job } from '@glazeday/domain/job';
import { getReadyVisits } from '@glazeday/domain/visits';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useInstallerName } from '../../hooks/use-company';
import { useFormatters } from '../../hooks/use-formatters';
import { InstallerPhoneLink } from '../attention/InstallerPhoneLink';
import { Card } from '../ui/Card';
import { PhoneLink } from '../ui/PhoneLink';
import { DescriptionItem } from './DescriptionItem';

export function JobDetailsCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { formatLongDate, formatDateTime } = useFormatters();
  const getInstallerName = useInstallerName();
  const invoicingLines = [
    getReadyVisits(job).length > 0 && t('review.details.readyToInvoice'),
    job.exportedAt && t('review.details.exported', { time: formatDateTime(job.exportedAt) }),
  ].filter(Boolean);

  return (
    <Card title={t('review.details.title')}>
      <dl className="grid gap-4 sm:max-xl:grid-cols-2">
        <DescriptionItem label={t('review.details.slot')}>
          <Link to={`/?date=${job.date}`} className="text-link">
            {formatLongDate(job.date)}
          </Link>
          <p className="tabular-nums">{formatSlot(job)}</p>
        </DescriptionItem>
        <DescriptionItem label={t('jobForm.fields.installerId')}>
          <p>{getInstallerName(job.installerId)}</p>
          <InstallerPhoneLink installerId={job.installerId} />
          {job.deliveredAt && (
            <p className="text-xs text-ink-muted">
              {t('review.details.delivered', { time: formatDateTime(job.deliveredAt) })}
            </p>
          )}
        </DescriptionItem>
        <DescriptionItem
          label={t('review.details.site')}
        >{`${job.street}\n${job.postcode} ${job.city}`}</DescriptionItem>
        <DescriptionItem label={t('review.details.contact')}>
          <p>{job.contactName}</p>
          {job.contactPhone && <PhoneLink phoneNumber={job.contactPhone} />}
        </DescriptionItem>
        <DescriptionItem label={t('jobForm.fields.workDescription')}>
          {job.workDescription}
        </DescriptionItem>
        <DescriptionItem label={t('jobForm.fields.notes')}>{job.notes}</DescriptionItem>
        <DescriptionItem label={t('review.details.invoicing')}>
          {invoicingLines.join('\n')}
        </DescriptionItem>
      </dl>
    </Card>
  );
}
