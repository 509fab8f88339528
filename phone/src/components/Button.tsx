import { cx } from 'class-variance-authority';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';
import type { TextColor } from '../theme/colors';
import { palette } from '../theme/palette';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-action active:bg-action-pressed', color: 'on-chrome' },
  outline: {
    className: 'border-[1.5px] border-action bg-card active:bg-action-tint',
    color: 'action',
  },
  plain: { className: 'active:bg-action-tint', color: 'action' },
  danger: { className: 'bg-danger active:opacity-80', color: 'on-chrome' },
  'danger-outline': {
    className: 'border-[1.5px] border-danger bg-card active:bg-danger-tint',
    color: 'danger',
  },
} satisfies Record<string, { className: string; color: TextColor }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `large` is 56 px high and `medium` 48 px. */
  size?: 'large' | 'medium';
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({ variant = 'primary', size = 'large', ...props }: ButtonProps) {
  const { label, icon, isBusy = false, isDisabled = false } = props;
  const { className, color } = VARIANTS[variant];

  function handlePress() {
    props.onPress();
    void impactAsync(ImpactFeedbackStyle.Light);
  }

  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      className={cx(
        'flex-row items-center justify-center gap-2 rounded-[14px] px-3 py-1',
        size === 'large' ? 'min-h-14' : 'min-h-12',
        isDisabled && 'opacity-60',
        className,
        props.className,
      )}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {!isBusy && icon && <Icon icon={icon} color={color} />}
      <Text variant="strong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
