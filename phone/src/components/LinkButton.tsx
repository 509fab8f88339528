import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from './Banner';
import { Button } from './Button';
import { openLink } from './open-link';

interface LinkButtonProps {
  url: string;
  label: string;
  icon: LucideIcon;
  accessibilityLabel?: string;
  className?: string;
}

/** Hands `url` to the system, and says so if no app takes it. */
export function LinkButton({ url, className, ...buttonProps }: LinkButtonProps) {
  const { t } = useTranslation();
  const opening = useMutation({ mutationFn: () => openLink(url) });
  return (
    <View className={className}>
      <Button variant="outline" size="medium" onPress={() => opening.mutate()} {...buttonProps} />
      {opening.isError && (
        <View className="mt-2">
          <Banner message={t('common.linkFailed')} />
        </View>
      )}
    </View>
  );
}
