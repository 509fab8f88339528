import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { palette } from '../theme/palette';

interface IconProps {
  icon: LucideIcon;
  color?: ColorRole;
  size?: number;
}

/** Decorative: the text or the control around it carries the meaning. */
export function Icon({ icon: Glyph, color = 'ink', size = 20 }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} strokeWidth={2.25} />
    </View>
  );
}
