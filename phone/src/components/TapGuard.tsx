import { cx } from 'class-variance-authority';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 500;

interface TapGuardProps extends PropsWithChildren {
  resetKey?: string;
  className?: string;
}

/**
 * A column of buttons that ignores touches briefly after it mounts or `resetKey` changes, so that
 * the second half of a double tap cannot hit a button that has just appeared.
 */
export function TapGuard({ resetKey = '', className = 'gap-2', children }: TapGuardProps) {
  const [releasedKey, setReleasedKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setReleasedKey(resetKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [resetKey]);

  return (
    <View className={cx(className, releasedKey !== resetKey && 'pointer-events-none')}>
      {children}
    </View>
  );
}
