import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import type { JobDetail } from '../../../sync/engine-types';
import { CallOfficeButton } from '../../jobs/components/CallOfficeButton';
import { StepActions } from '../../jobs/components/StepActions';

interface RefusalScreenProps {
  detail: JobDetail;
  onReported: () => void;
}

/** What the installer can do when the customer will not sign. */
export function RefusalScreen({ detail, onReported }: RefusalScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen title={t('signature.refusal.title')} subtitle={detail.job.street}>
      <Card>
        <Text>{t('signature.refusal.message')}</Text>
        <CallOfficeButton />
      </Card>
      <StepActions detail={detail} excludedRequirement="signature" onReported={onReported} />
    </Screen>
  );
}
