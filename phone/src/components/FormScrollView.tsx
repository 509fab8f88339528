import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useFocusedInputScroll } from './use-focused-input-scroll';

/** A padded scroll view that keeps the focused input visible when the keyboard shrinks it. */
export function FormScrollView({ children }: { children: ReactNode }) {
  const { scrollViewRef, contentRef, handleLayout } = useFocusedInputScroll();
  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      className="flex-1"
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
    >
      <View ref={contentRef} collapsable={false} className="grow gap-3 p-5">
        {children}
      </View>
    </ScrollView>
  );
}
