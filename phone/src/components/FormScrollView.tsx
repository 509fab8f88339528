import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useFocusedInputScroll } from './use-focused-input-scroll';

const SCROLL_MARGIN_PX = 12;

export interface ScrollHandle {
  scrollToView: (view: View | null) => void;
}

interface FormScrollViewProps {
  children: ReactNode;
  ref?: Ref<ScrollHandle>;
}

/** A padded scroll view that keeps the focused input visible when the keyboard shrinks it. */
export function FormScrollView({ children, ref }: FormScrollViewProps) {
  const { scrollViewRef, contentRef, handleLayout } = useFocusedInputScroll();

  useImperativeHandle(ref, () => ({
    scrollToView(view) {
      if (!contentRef.current) return;
      view?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: top - SCROLL_MARGIN_PX }),
      );
    },
  }));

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
