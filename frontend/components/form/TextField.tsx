import type { PropsWithChildren, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Field, type FieldProps } from './Field';
import { NumberBox, TextBox } from './TextBox';

const INPUT_PROPS = {
  name: { autoCapitalize: 'words', autoCorrect: false, enterKeyHint: 'done' },
  notes: { multiline: true, textAlignVertical: 'top' },
  decimal: { inputMode: 'decimal' },
  integer: { inputMode: 'numeric' },
} as const;

interface TextFieldProps extends PropsWithChildren, Omit<FieldProps, 'error'> {
  /** The field's name in the enclosing form. */
  name: string;
  type?: keyof typeof INPUT_PROPS;
  placeholder?: string;
  onChangeText?: (text: string) => void;
}

export function TextField({
  name,
  label,
  hint,
  type = 'name',
  placeholder,
  onChangeText,
  children,
}: TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  const Input = type === 'decimal' || type === 'integer' ? NumberBox : TextBox;

  function handleChange(text: string): void {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        {...INPUT_PROPS[type]}
        ref={ref}
        aria-label={label}
        autoComplete="off"
        placeholder={placeholder}
        value={value}
        onChangeText={handleChange}
        onBlur={onBlur}
        $hasError={fieldState.invalid}
      />
      {children}
    </Field>
  );
}
