import type { Job } from '@glazeday/domain/job';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, SectionLabel } from '../../../components/Card';
import { Text } from '../../../components/Text';

const TEXT_FIELDS = ['workDescription', 'notes'] as const;

export function WorkCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const fields = TEXT_FIELDS.filter((field) => job[field] !== '');
  if (fields.length === 0) return null;

  return (
    <Card>
      {fields.map((field) => (
        <View key={field} className="gap-1">
          <SectionLabel>{t(`jobs.detail.${field}`)}</SectionLabel>
          <Text selectable>{job[field]}</Text>
        </View>
      ))}
    </Card>
  );
}
