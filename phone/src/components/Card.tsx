import { cx } from 'class-variance-authority';
import type { Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" aria-level={2} variant="label" color="ink-muted">
      {children}
    </Text>
  );
}

interface CardProps extends ViewProps {
  label?: string;
  ref?: Ref<View>;
}

export function Card({ label, className, children, ...props }: CardProps) {
  return (
    <View className={cx('gap-3 rounded-2xl border border-line bg-card p-4', className)} {...props}>
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      {children}
    </View>
  );
}
