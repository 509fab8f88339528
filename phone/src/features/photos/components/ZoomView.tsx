import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomViewProps {
  label: string;
  /** Called for a swipe while not zoomed: 1 for a swipe to the left, -1 to the right. */
  onSwipe: (indexOffset: number) => void;
  children: ReactNode;
}

export function ZoomView({ label, onSwipe, children }: ZoomViewProps) {
  const size = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function updateTransform(scaleChange: number, changeX: number, changeY: number) {
    'worklet';
    const previous = transform.get();
    const scale = clamp(previous.scale * scaleChange, 1, MAX_SCALE);
    const maxX = (size.get().width * (scale - 1)) / 2;
    const maxY = (size.get().height * (scale - 1)) / 2;
    transform.set({
      scale,
      x: clamp(previous.x + changeX, -maxX, maxX),
      y: clamp(previous.y + changeY, -maxY, maxY),
    });
  }

  const pinch = Gesture.Pinch().onChange((event) => updateTransform(event.scaleChange, 0, 0));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange((event) => updateTransform(1, event.changeX, event.changeY))
    .onEnd(({ translationX }, isCompleted) => {
      const isSwipe = isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE;
      if (isSwipe && transform.get().scale === 1) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View
        accessible
        role="img"
        aria-label={label}
        className="flex-1 overflow-hidden"
        onLayout={(event) => size.set(event.nativeEvent.layout)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
