import { useState, type ReactNode } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { getToday, type CalendarDate } from '../../domain/calendarDate';
import { Choice } from '../ui/Choice';

interface DateTileProps {
  label: string;
  pickerTitle: string;
  date: CalendarDate | null;
  /** Set when the tile is one of a radio group. */
  isSelected?: boolean;
  onChange: (date: CalendarDate) => void;
}

/** A tile that opens the date picker. */
export function DateTile({ label, pickerTitle, date, isSelected, onChange }: DateTileProps): ReactNode {
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handlePick(pickedDate: CalendarDate): void {
    setIsPickerOpen(false);
    onChange(pickedDate);
  }

  return (
    <>
      <Choice
        label={label}
        shape="tile"
        role={isSelected === undefined ? 'button' : 'radio'}
        isSelected={isSelected}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title={pickerTitle}
          initialDate={date ?? getToday()}
          onPick={handlePick}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
