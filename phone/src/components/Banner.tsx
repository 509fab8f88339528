import { cx } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { TONES, type Tone } from '../theme/colors';
import { Icon } from './Icon';
import { Text } from './Text';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Details and buttons below the message. */
  children?: ReactNode;
}

/** An inline message that screen readers announce when it appears. */
export function Banner({ message, tone = 'danger', icon = CircleAlert, children }: BannerProps) {
  const { backgroundClass, color } = TONES[tone];
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View role="alert" className={cx('gap-3 rounded-2xl p-4', backgroundClass)}>
      <View className="flex-row gap-2">
        <Icon icon={icon} color={color} size={24} />
        <Text variant="strong" color={color} className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
