import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

/** Leaves room for a field's error message below its input. */
const INPUT_MARGIN_PX = 40;

/** A padded scroll view that keeps the focused input visible when the keyboard shrinks it. */
export function FormScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  function scrollToFocusedInput() {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = top + height + INPUT_MARGIN_PX - viewportHeightRef.current;
        scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(top, offset)) });
      },
    );
  }

  // iOS resizes the view before this event and Android after it, so `onLayout` scrolls as well.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      className="flex-1"
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => {
        viewportHeightRef.current = event.nativeEvent.layout.height;
        scrollToFocusedInput();
      }}
    >
      <View ref={contentRef} collapsable={false} className="grow gap-3 p-5">
        {children}
      </View>
    </ScrollView>
  );
}
