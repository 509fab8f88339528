import { useEffect, useRef } from 'react';
import {
  Keyboard,
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from 'react-native';

/** Leaves room for a field's error message below its input. */
const INPUT_MARGIN_PX = 40;

/**
 * Keeps the focused input visible when the keyboard shrinks a scroll view. `contentRef` belongs on
 * the scroll view's only child.
 */
export function useFocusedInputScroll() {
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

  function handleLayout(event: LayoutChangeEvent) {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    scrollToFocusedInput();
  }

  // iOS resizes the view before this event and Android after it, so `handleLayout` scrolls as well.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, []);

  return { scrollViewRef, contentRef, handleLayout };
}
