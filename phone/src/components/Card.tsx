import { cx } from 'class-variance-authority';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" aria-level={2} variant="label" color="ink-muted">
      {children}
    </Text>
  );
}

export function Card({ label, className, children, ...props }: ViewProps & { label?: string }) {
  return (
    <View className={cx('gap-3 rounded-2xl border border-line bg-card p-4', className)} {...props}>
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      {children}
    </View>
  );
}
