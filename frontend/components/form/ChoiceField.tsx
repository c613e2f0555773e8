import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceGroup, type ChoiceGroupProps } from '../ui/ChoiceGroup';
import { Field } from './Field';

interface ChoiceFieldProps<Value> extends Omit<ChoiceGroupProps<Value>, 'value' | 'onChange'> {
  name: string;
  hint?: string;
  /** Shown as selected while the field is null. */
  fallbackValue?: Value | null;
  /** Lets a second tap clear the choice. */
  isOptional?: boolean;
  onChange?: (value: Value) => void;
}

export function ChoiceField<Value extends string | number>({
  name,
  hint,
  fallbackValue,
  isOptional,
  onChange,
  ...groupProps
}: ChoiceFieldProps<Value>): ReactNode {
  const { field, fieldState } = useController({ name });

  function handleChange(value: Value): void {
    field.onChange(isOptional && value === field.value ? null : value);
    onChange?.(value);
  }

  return (
    <Field label={groupProps.label} hint={hint} error={fieldState.error?.message}>
      <ChoiceGroup {...groupProps} value={field.value ?? fallbackValue} onChange={handleChange} />
    </Field>
  );
}
