import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from './BrandMark';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Screen } from './Screen';

/** A full-screen message whose only way on is `action`. */
export function MessageScreen({ action, ...message }: EmptyStateProps & { action: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} leading={<BrandMark />} footer={action}>
      <EmptyState {...message} />
    </Screen>
  );
}
