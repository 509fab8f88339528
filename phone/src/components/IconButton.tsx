import { cx } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { Icon } from './Icon';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  isOnChrome?: boolean;
}

export function IconButton({ icon, label, onPress, isOnChrome = false }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={cx(
        'h-12 w-12 items-center justify-center rounded-full',
        isOnChrome ? 'bg-chrome-raised active:bg-action' : 'active:bg-line',
      )}
    >
      <Icon icon={icon} color={isOnChrome ? 'on-chrome' : 'ink-muted'} size={24} />
    </Pressable>
  );
}
