import { MAX_PANES } from '@glazeday/domain/pane';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { SectionLabel } from '../../../components/Card';
import { CompactView } from '../../../components/CompactView';
import { DiscardDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import type { StepFormControl } from '../step-form';

const EDGES = ['widthMm', 'heightMm'] as const;

interface PaneRowProps {
  control: StepFormControl;
  index: number;
  onRemove: () => void;
}

function PaneRow({ control, index, onRemove }: PaneRowProps) {
  const { t } = useTranslation();
  const pane = useWatch({ control, name: `panes.${index}` });
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const title = t('steps.panes.title', { number: index + 1 });

  function requestRemoval() {
    if (Object.values(pane).some(Boolean)) setIsConfirmingRemoval(true);
    else onRemove();
  }

  return (
    <View role="group" aria-label={title} className="rounded-2xl bg-ground px-3 pb-3">
      <View className="-mr-3 flex-row items-center justify-between">
        <SectionLabel>{title}</SectionLabel>
        <IconButton
          icon={Trash}
          label={t('steps.panes.remove', { number: index + 1 })}
          onPress={requestRemoval}
        />
      </View>
      <TextField
        control={control}
        name={`panes.${index}.position`}
        label={t('steps.panes.position')}
        placeholder={t('steps.panes.positionExample')}
      />
      <CompactView className="mt-3 flex-row gap-3">
        {EDGES.map((edge) => (
          <TextField
            key={edge}
            control={control}
            name={`panes.${index}.${edge}`}
            label={t(`steps.panes.${edge}`)}
            inputMode="numeric"
            className="flex-1"
          />
        ))}
      </CompactView>
      <DiscardDialog
        isOpen={isConfirmingRemoval}
        onConfirm={onRemove}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
    </View>
  );
}

export function PaneFields({ control }: { control: StepFormControl }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'panes' });
  return (
    <View className="gap-3">
      {fields.map(({ id }, index) => (
        <PaneRow key={id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_PANES && (
        <Button
          variant="outline"
          size="medium"
          icon={Plus}
          label={t('steps.panes.add')}
          onPress={() => append({ position: '', widthMm: '', heightMm: '' })}
        />
      )}
    </View>
  );
}
