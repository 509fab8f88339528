import type { Step } from '@glazeday/domain/statuses';
import { findQualifyingSignature, type Requirement } from '@glazeday/domain/step-rules';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { JobDetail } from '../../../sync/engine-types';

interface DocumentLinkProps {
  icon: LucideIcon;
  title: string;
  summary: string;
  /** An allowed step that lacks this document. */
  blockedStep: Step | undefined;
  path: string;
}

function DocumentLink({ icon, title, summary, blockedStep, path }: DocumentLinkProps) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(path)}
      className="flex-row items-center gap-3 py-3 pl-4 pr-2 active:bg-action-tint"
    >
      <View className="rounded-xl bg-action-tint p-2.5">
        <Icon icon={icon} color="action" size={24} />
      </View>
      <View className="flex-1">
        <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        <Text color={blockedStep ? 'time' : 'ink-muted'}>
          {blockedStep
            ? t('jobs.documents.required', { step: t(`jobs.step.${blockedStep}`) })
            : summary}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="ink-muted" size={24} />
    </Pressable>
  );
}

export function DocumentLinks({ detail }: { detail: JobDetail }) {
  const { t } = useTranslation();
  const { job, photos, signatures, allowedSteps } = detail;
  const validSignatures = signatures.filter(({ syncState }) => syncState !== 'rejected');
  const isSigned = findQualifyingSignature(validSignatures, job.visit) !== undefined;

  function findBlockedStep(requirement: Requirement) {
    return allowedSteps.find(({ missing }) => missing.includes(requirement))?.rule.step;
  }

  return (
    <View className="overflow-hidden rounded-2xl border border-line bg-card">
      <DocumentLink
        icon={Camera}
        title={t('jobs.documents.photos')}
        summary={t('jobs.documents.photoCount', { count: photos.length })}
        blockedStep={findBlockedStep('photo')}
        path={`/job/${job.id}/photos`}
      />
      <View className="h-px bg-line" />
      <DocumentLink
        icon={PenLine}
        title={t('jobs.documents.signature')}
        summary={t(isSigned ? 'jobs.documents.signed' : 'jobs.documents.unsigned')}
        blockedStep={findBlockedStep('signature')}
        path={`/job/${job.id}/signature`}
      />
    </View>
  );
}
