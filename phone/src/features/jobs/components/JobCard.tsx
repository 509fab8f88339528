import { formatSlot } from '@glazeday/domain/calendar';
import { isOpenStatus } from '@glazeday/domain/statuses';
import { cx } from 'class-variance-authority';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { LocalJob } from '../../../sync/engine-types';
import { JobBadges } from './JobBadges';
import { StatusPill } from './StatusPill';

export const JobCard = memo(function JobCard({ job }: { job: LocalJob }) {
  const { t } = useTranslation();
  const isOpen = isOpenStatus(job.status);
  return (
    <Pressable
      role="button"
      testID="job-card"
      onPress={() => router.navigate(`/job/${job.id}`)}
      className={cx(
        'gap-2 rounded-2xl bg-card p-4 active:bg-action-tint',
        isOpen && job.priority === 'emergency' ? 'border-2 border-danger' : 'border border-line',
      )}
    >
      <JobBadges job={job} />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading" color={isOpen ? 'time' : 'ink-muted'}>
          {formatSlot(job)}
        </Text>
        <StatusPill status={job.status} />
      </View>
      <View className="gap-0.5">
        <Text
          variant="title"
          color={isOpen ? 'ink' : 'ink-muted'}
          numberOfLines={3}
          className={cx(job.status === 'cancelled' && 'line-through')}
        >
          {job.street}
        </Text>
        <Text color="ink-muted" numberOfLines={3}>
          {job.postcode} {job.city} · {job.contactName}
        </Text>
      </View>
      {job.pendingCount > 0 && (
        <View className="flex-row items-center gap-2">
          <Icon icon={CloudUpload} color="time" />
          <Text color="time" className="shrink">
            {t('jobs.unsent', { count: job.pendingCount })}
          </Text>
        </View>
      )}
    </Pressable>
  );
});
