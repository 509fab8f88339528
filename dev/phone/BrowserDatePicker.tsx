import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../phone/src/components/Button';
import type { DatePickerProps } from '../../phone/src/root/app-context';

export function BrowserDatePicker({ label, value, minimumDate, onSelect }: DatePickerProps) {
  const { t } = useTranslation();
  const [input, setInput] = useState({ date: value, isValid: true });
  return (
    <View className="mt-2 gap-2">
      <input
        required
        type="date"
        aria-label={label}
        min={minimumDate}
        max="9999-12-31"
        value={input.date}
        onChange={({ target }) => setInput({ date: target.value, isValid: target.validity.valid })}
        className="min-h-14 rounded-xl border-[1.5px] border-line-strong px-3 font-regular text-[18px] text-ink"
      />
      <Button
        variant="outline"
        size="medium"
        label={t('common.useDate')}
        isDisabled={!input.isValid}
        onPress={() => onSelect(input.date)}
      />
    </View>
  );
}
