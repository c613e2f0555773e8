import { Button } from '@ringbook/phone/components/ui/Button';
import { Sheet } from '@ringbook/phone/components/ui/Sheet';
import type { DatePickerProps } from '@ringbook/phone/services/services';
import { colors, fonts, fontSizes, radii, spacing } from '@ringbook/phone/theme/tokens';
import { useState, type ReactNode } from 'react';
import { getSwitch } from './switches';

const INPUT_STYLE = {
  padding: spacing.md,
  border: `1px solid ${colors.outline}`,
  borderRadius: radii.control,
  fontFamily: fonts.regular,
  fontSize: fontSizes.heading,
};

export function BrowserDatePicker({ title, initialDate, onPick, onCancel }: DatePickerProps): ReactNode {
  const [date, setDate] = useState(initialDate);
  if (getSwitch('datePicker') === 'crashes') throw new Error('The datePicker switch is set to "crashes"');
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type="date"
        aria-label="Day"
        max="9999-12-31"
        style={INPUT_STYLE}
        value={date}
        onChange={(event) => setDate(event.target.value)}
      />
      <Button label="Done" disabled={date === ''} onPress={() => onPick(date)} />
    </Sheet>
  );
}
