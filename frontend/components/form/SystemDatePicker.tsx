// The production DatePicker service: Android's dialog, or iOS's calendar in a sheet.

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { toCalendarDate } from '../../domain/calendarDate';
import type { DatePickerProps } from '../../services/services';
import { colors } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

export const SystemDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

function AndroidDatePicker({ initialDate, onPick, onCancel }: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(initialDate),
      maximumDate: new Date(),
      onValueChange: (_event, date) => onPick(toCalendarDate(date)),
      onDismiss: onCancel,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker({ title, initialDate, onPick, onCancel }: DatePickerProps): ReactNode {
  const [date, setDate] = useState(() => parseISO(initialDate));
  const [maximumDate] = useState(() => new Date());
  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="light"
        accentColor={colors.accent}
        style={{ alignSelf: 'center' }}
        value={date}
        maximumDate={maximumDate}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
      />
      <Button label="Done" onPress={() => onPick(toCalendarDate(date))} />
    </Sheet>
  );
}
