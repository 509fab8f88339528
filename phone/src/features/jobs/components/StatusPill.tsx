import type { JobStatus } from '@glazeday/domain/statuses';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components/Pill';
import type { Tone } from '../../../theme/colors';

const STATUS_TONES: Record<JobStatus, Tone> = {
  scheduled: 'neutral',
  on_site: 'action',
  completed: 'done',
  follow_up: 'time',
  customer_absent: 'time',
  measure_issue: 'time',
  cancelled: 'neutral',
};

export function StatusPill({ status }: { status: JobStatus }) {
  const { t } = useTranslation();
  return <Pill label={t(`jobs.status.${status}`)} tone={STATUS_TONES[status]} />;
}
