import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { palette } from '../../../theme/palette';
import { extendStroke, startStroke, toPathData, type Stroke } from '../stroke';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const EMPTY_PATH_DATA = 'M0 0';
const PEN_PROPS = {
  fill: 'none',
  stroke: palette.ink,
  strokeWidth: 3,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface SignatureCanvasProps {
  /** The view that becomes the PNG: the strokes on white, and nothing else. */
  ref: Ref<View>;
  strokes: Stroke[];
  /** Drawn on the UI thread, so that it follows the finger however busy JavaScript is. */
  latestStroke: SharedValue<Stroke | null>;
  onStrokeEnd: (stroke: Stroke) => void;
}

export function SignatureCanvas({ ref, strokes, latestStroke, onStrokeEnd }: SignatureCanvasProps) {
  const { t } = useTranslation();

  const pan = Gesture.Pan()
    .withTestId('signature-pan')
    // The gesture activates before the scroll view's threshold, which cancels scrolling.
    .minDistance(0)
    .maxPointers(1)
    .shouldCancelWhenOutside(false)
    .onBegin(({ x, y }) => latestStroke.set(startStroke({ x, y })))
    .onUpdate(({ x, y }) => {
      const stroke = latestStroke.get();
      if (stroke) latestStroke.set(extendStroke(stroke, { x, y }));
    })
    .onFinalize(() => {
      const stroke = latestStroke.get();
      if (stroke) scheduleOnRN(onStrokeEnd, stroke);
    });

  const animatedProps = useAnimatedProps(() => {
    const stroke = latestStroke.get();
    return { d: stroke ? toPathData(stroke) : EMPTY_PATH_DATA };
  });

  return (
    <GestureDetector gesture={pan}>
      <View accessible role="img" aria-label={t('signature.pad.label')}>
        <View ref={ref} collapsable={false} className="h-52 bg-card">
          <Svg width="100%" height="100%" pointerEvents="none">
            <Path {...PEN_PROPS} d={strokes.map(toPathData).join('') || EMPTY_PATH_DATA} />
            <AnimatedPath {...PEN_PROPS} animatedProps={animatedProps} />
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}
