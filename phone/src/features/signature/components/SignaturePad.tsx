import { cx } from 'class-variance-authority';
import Eraser from 'lucide-react-native/icons/eraser';
import type { Ref } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CompactView } from '../../../components/CompactView';
import { Text } from '../../../components/Text';
import type { SignatureFormValues } from '../signature-form';
import type { Stroke } from '../stroke';
import { SignatureCanvas } from './SignatureCanvas';

export function SignaturePad({ canvasRef }: { canvasRef: Ref<View> }) {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<SignatureFormValues>();
  const acceptance = useWatch({ control, name: 'acceptance' });
  const {
    field: { value: strokes, onChange },
    fieldState: { invalid },
  } = useController({ control, name: 'strokes' });
  const latestStroke = useSharedValue<Stroke | null>(null);

  function addStroke(stroke: Stroke) {
    // Two strokes can end before the next render, when `strokes` would lack the first.
    onChange([...getValues('strokes'), stroke]);
  }

  function clearStrokes() {
    latestStroke.set(null);
    onChange([]);
  }

  return (
    <Card>
      <Text variant="heading">{t(`signature.statement.${acceptance}`)}</Text>
      <View
        className={cx(
          'overflow-hidden rounded-xl border-[1.5px]',
          invalid ? 'border-danger' : 'border-line-strong',
        )}
      >
        <SignatureCanvas
          ref={canvasRef}
          strokes={strokes}
          latestStroke={latestStroke}
          onStrokeEnd={addStroke}
        />
        <CompactView className="pointer-events-none absolute inset-x-4 bottom-2 border-t border-line-strong pt-1">
          <Text variant="caption" color="ink-muted" className="text-center">
            {t('signature.pad.prompt')}
          </Text>
        </CompactView>
      </View>
      <Button
        variant="plain"
        size="medium"
        className="-my-1 self-end"
        icon={Eraser}
        label={t('signature.pad.clear')}
        isDisabled={strokes.length === 0}
        onPress={clearStrokes}
      />
    </Card>
  );
}
