import type { Job } from '@glazeday/domain/job';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Card } from '../../../components/Card';
import { LinkButton } from '../../../components/LinkButton';
import { Text } from '../../../components/Text';
import { getCallUrl, getMapsUrl } from '../links';

export function SiteCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const hasPhone = job.contactPhone !== '';
  return (
    <Card label={t('jobs.detail.site')}>
      <View>
        <Text selectable variant="title">
          {job.street}
        </Text>
        <Text selectable color="ink-muted">
          {job.postcode} {job.city}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text selectable variant="strong" className="shrink">
          {job.contactName}
        </Text>
        <Text selectable color="ink-muted">
          {hasPhone ? job.contactPhone : t('jobs.detail.noPhone')}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <LinkButton
          icon={Navigation}
          label={t('jobs.detail.openInMaps')}
          url={getMapsUrl(job, Platform.OS)}
          className="max-w-full grow"
        />
        {hasPhone && (
          <LinkButton
            icon={Phone}
            label={t('jobs.detail.call')}
            accessibilityLabel={t('jobs.detail.callContact', { name: job.contactName })}
            url={getCallUrl(job.contactPhone)}
            className="max-w-full grow"
          />
        )}
      </View>
    </Card>
  );
}
