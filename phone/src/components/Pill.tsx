import { cx } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/colors';
import { Icon } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      className={cx(
        'max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1',
        backgroundClass,
      )}
    >
      {icon && <Icon icon={icon} color={color} size={15} />}
      <Text variant="badge" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
