import type { EarlierReport } from '@glazeday/domain/job';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/use-formatters';
import { StepDetailsView } from './StepDetailsView';

export function EarlierVisitsCard({ reports }: { reports: EarlierReport[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (reports.length === 0) return null;

  return (
    <Card label={t('jobs.detail.earlierVisits')}>
      {reports.map((report) => (
        <View key={report.feedbackId} className="gap-1">
          <Text variant="strong">
            {t(`jobs.step.${report.step}`)} · {formatDate(report.date)}
          </Text>
          <StepDetailsView details={report} />
        </View>
      ))}
    </Card>
  );
}
