import { cx } from 'class-variance-authority';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 600;

/**
 * A column of buttons that ignores touches briefly after it mounts or `resetKey` changes, so that
 * the second half of a double tap cannot hit a button that has just appeared.
 */
export function TapGuard({ resetKey = '', children }: PropsWithChildren<{ resetKey?: string }>) {
  const [releasedKey, setReleasedKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setReleasedKey(resetKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [resetKey]);

  return (
    <View className={cx('gap-2', releasedKey !== resetKey && 'pointer-events-none')}>
      {children}
    </View>
  );
}
