import { getCompanyDate } from '@glazeday/domain/calendar';
import type { Feedback } from '@glazeday/domain/feedback';
import type { Job } from '@glazeday/domain/job';
import type { Photo } from '@glazeday/domain/photo';
import type { Signature } from '@glazeday/domain/signature';
import { useTranslation } from 'react-i18next';
import { useInstallerName, useSettings } from './use-company';
import { useFormatters } from './use-formatters';

/** The returned function tells who sent a record, from where, on which visit, and when it arrived. */
export function useRecordByline(job: Job) {
  const { t } = useTranslation();
  const { timeZone } = useSettings();
  const { formatTime, formatDateTime } = useFormatters();
  const getInstallerName = useInstallerName();

  function formatReceipt(receivedAt: string, occurredAt: string): string {
    const isSameDay = getCompanyDate(receivedAt, timeZone) === getCompanyDate(occurredAt, timeZone);
    const time = isSameDay ? formatTime(receivedAt) : formatDateTime(receivedAt);
    return t('review.timeline.received', { time });
  }

  return (record: Feedback | Photo | Signature, occurredAt: string): string =>
    [
      getInstallerName(record.installerId),
      'source' in record && t(`review.timeline.source.${record.source}`),
      job.visit > 1 && t('review.timeline.visit', { number: record.visit }),
      record.receivedAt && formatReceipt(record.receivedAt, occurredAt),
    ]
      .filter(Boolean)
      .join(' · ');
}
