import { addDays } from '@glazeday/domain/calendar';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/use-formatters';
import { useEngineState } from '../../../queries/hooks';
import { usePorts } from '../../../root/app-context';
import type { StepFormControl } from '../step-form';

export function ProposedDateField({ control }: { control: StepFormControl }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { DatePicker } = usePorts();
  const today = useEngineState((state) => state.today);
  const { value, onChange } = useController({ control, name: 'proposedDate' }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function selectDate(date: string | null) {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <View className="gap-1">
      <Text variant="strong">{t('steps.date.label')}</Text>
      <View className="flex-row items-center gap-1">
        <Button
          variant="outline"
          icon={Calendar}
          label={value ? formatDay(value) : t('steps.date.choose')}
          className="flex-1"
          onPress={togglePicker}
        />
        {value && (
          <IconButton icon={X} label={t('steps.date.clear')} onPress={() => selectDate(null)} />
        )}
      </View>
      {isPickerOpen && (
        <DatePicker
          label={t('steps.date.label')}
          value={value ?? addDays(today, 1)}
          minimumDate={today}
          onSelect={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
