import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CompactView } from './CompactView';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown below the title, on the header's dark ground. */
  panel?: ReactNode;
}

function BackButton() {
  const { t } = useTranslation();
  return (
    <IconButton
      isOnChrome
      icon={ArrowLeft}
      label={t('common.back')}
      onPress={() => router.back()}
    />
  );
}

export function Header({
  title,
  subtitle,
  leading = <BackButton />,
  trailing,
  panel,
}: HeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <View role="banner" className="rounded-b-3xl bg-chrome" style={{ paddingTop: insets.top }}>
      <CompactView className="gap-3 px-5 pb-4 pt-3">
        <View className="min-h-12 flex-row items-center gap-3">
          {leading}
          <View className="flex-1">
            <Text role="heading" variant="title" color="on-chrome" numberOfLines={2}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text color="on-chrome-muted" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </View>
          {trailing}
        </View>
        {panel}
      </CompactView>
    </View>
  );
}
