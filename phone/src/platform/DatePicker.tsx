import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button } from '../components/Button';
import type { DatePickerProps } from '../root/app-context';
import { palette } from '../theme/palette';

/** The system pickers work in the device's time zone. Noon exists on clock-change days too. */
function toLocalNoon(calendarDay: string): Date {
  return new Date(`${calendarDay}T12:00:00`);
}

function toCalendarDay(date: Date): string {
  const utcMidnight = new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
  return utcMidnight.toISOString().slice(0, 10);
}

/** The declarative component would reset the open dialog's selection on every render. */
function AndroidDatePicker({ value, minimumDate, onSelect, onCancel }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(value),
      minimumDate: toLocalNoon(minimumDate),
      onValueChange: (_event, date) => onSelect(toCalendarDay(date)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

/** The calendar sends no event for a tap on the preselected day, so a button confirms. */
function IosDatePicker({ label, value, minimumDate, onSelect, onCancel }: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const [selectedDay, setSelectedDay] = useState(value);

  return (
    <View className="items-center gap-2">
      <DateTimePicker
        accessibilityLabel={label}
        mode="date"
        display="inline"
        themeVariant="light"
        accentColor={palette.action}
        locale={i18n.language}
        value={toLocalNoon(selectedDay)}
        minimumDate={toLocalNoon(minimumDate)}
        onValueChange={(_event, date) => setSelectedDay(toCalendarDay(date))}
      />
      <View className="flex-row gap-2">
        <Button
          variant="plain"
          size="medium"
          className="flex-1"
          label={t('common.cancel')}
          onPress={onCancel}
        />
        <Button
          variant="outline"
          size="medium"
          className="flex-1"
          label={t('common.useDate')}
          onPress={() => onSelect(selectedDay)}
        />
      </View>
    </View>
  );
}

export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
