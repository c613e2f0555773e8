import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import styled from 'styled-components/native';
import { IconButton } from '../ui/IconButton';
import { Column, Fill, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { FieldError } from './Field';
import { NumberBox } from './TextBox';

interface StepperFieldProps {
  name: string;
  label: string;
  /** Completes the button labels "Add a …" and "Remove a …". */
  unitName: string;
  step: number;
  max: number;
  onCountChange?: (count: number, previousCount: number) => void;
}

/** A count that can be stepped or typed. */
export function StepperField({
  name,
  label,
  unitName,
  step,
  max,
  onCountChange,
}: StepperFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  const count = Number(value) || 0;

  function handleChange(text: string): void {
    onChange(text);
    onCountChange?.(Number(text), count);
  }

  function stepTo(stepCount: number): void {
    handleChange(String(Math.min(max, Math.max(0, stepCount * step))));
  }

  return (
    <Column>
      <Row>
        <Fill>
          <Text variant="strong" isCompact>
            {label}
          </Text>
        </Fill>
        <IconButton
          icon="remove"
          label={`Remove a ${unitName}`}
          isTinted
          disabled={count <= 0}
          onPress={() => stepTo(Math.ceil(count / step) - 1)}
        />
        <CountBox
          ref={ref}
          aria-label={label}
          inputMode="numeric"
          value={value}
          onChangeText={handleChange}
          onBlur={onBlur}
          $hasError={fieldState.invalid}
        />
        <IconButton
          icon="add"
          label={`Add a ${unitName}`}
          isTinted
          disabled={count >= max}
          onPress={() => stepTo(Math.floor(count / step) + 1)}
        />
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const CountBox = styled(NumberBox)`
  width: 68px;
`;
