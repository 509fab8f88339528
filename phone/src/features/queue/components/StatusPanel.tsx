import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useSyncStatus } from '../hooks/use-sync-status';

/** The header's panel: `children` above the sync state. It opens the Sync Queue. */
export function StatusPanel({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { label, icon, color } = useSyncStatus();
  return (
    <Pressable
      role="button"
      testID="status-panel"
      accessibilityHint={t('queue.openHint')}
      onPress={() => router.navigate('/queue')}
      className="flex-row items-center gap-1 rounded-2xl bg-chrome-raised py-3 pl-4 pr-2 active:opacity-70"
    >
      <View className="flex-1 gap-1.5">
        {children}
        <View aria-live="polite" collapsable={false} className="flex-row items-center gap-2">
          <Icon icon={icon} color={color} />
          <Text variant="strong" color={color} className="shrink">
            {label}
          </Text>
        </View>
      </View>
      <Icon icon={ChevronRight} color="on-chrome-muted" size={24} />
    </Pressable>
  );
}
