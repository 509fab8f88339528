import { cx } from 'class-variance-authority';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CompactView } from './CompactView';
import { FormScrollView, type ScrollHandle } from './FormScrollView';
import { Header, type HeaderProps } from './Header';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** False for content that scrolls and pads itself, such as a list. */
  isScrollable?: boolean;
  /** The main action, which stays above the keyboard and the home bar. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollHandle>;
}

export function Screen({
  children,
  isScrollable = true,
  footer,
  scrollRef,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const hasFooter = Boolean(footer);

  return (
    <View className="flex-1 bg-ground">
      {/* Android draws edge to edge and does not resize the window, so it needs the padding too. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        className="flex-1"
      >
        <Header {...headerProps} />
        <View role="main" className="flex-1">
          {isScrollable ? <FormScrollView ref={scrollRef}>{children}</FormScrollView> : children}
        </View>
        <CompactView
          className={cx(hasFooter && 'shrink border-t border-line bg-card')}
          style={{ paddingBottom: insets.bottom }}
        >
          {hasFooter && (
            // Large text can make the footer taller than a small phone has room for.
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-2 px-5 py-3"
            >
              {footer}
            </ScrollView>
          )}
        </CompactView>
      </KeyboardAvoidingView>
    </View>
  );
}
