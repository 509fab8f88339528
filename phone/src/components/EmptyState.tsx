import { cx } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/colors';
import { Icon } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  tone?: Tone;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'action', children }: EmptyStateProps) {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View className="w-full max-w-sm grow justify-center gap-2 self-center py-10">
      <View className={cx('mb-2 self-center rounded-3xl p-5', backgroundClass)}>
        <Icon icon={icon} color={color} size={40} />
      </View>
      <Text role="heading" aria-level={2} variant="title" className="text-center">
        {title}
      </Text>
      <Text color="ink-muted" className="mb-3 text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
