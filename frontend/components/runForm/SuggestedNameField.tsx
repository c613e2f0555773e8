import { useMemo, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { RunFormValues } from '../../domain/forms/runForm';
import { listRecentNames, suggestNames } from '../../domain/runSearch';
import { useAppSelector } from '../../hooks/useStore';
import { selectLogbook } from '../../store/selectors';
import { TextField } from '../form/TextField';
import { Choice } from '../ui/Choice';
import { ScrollRow } from '../ui/Layout';

interface SuggestedNameFieldProps {
  name: 'showName' | 'className';
  label: string;
  onChangeText?: (text: string) => void;
}

/** A text field with the names from earlier runs under it. */
export function SuggestedNameField({ name, label, onChangeText }: SuggestedNameFieldProps): ReactNode {
  const { control, setValue } = useFormContext<RunFormValues>();
  const { runs } = useAppSelector(selectLogbook);
  const recentNames = useMemo(() => listRecentNames(runs, name), [runs, name]);
  const suggestions = suggestNames(recentNames, useWatch({ control, name }));

  function acceptSuggestion(suggestion: string): void {
    setValue(name, suggestion, { shouldDirty: true, shouldValidate: true });
    onChangeText?.(suggestion);
  }

  return (
    <TextField name={name} label={label} onChangeText={onChangeText}>
      {suggestions.length > 0 && (
        <ScrollRow>
          {suggestions.map((suggestion) => (
            <Choice key={suggestion} label={suggestion} onPress={() => acceptSuggestion(suggestion)} />
          ))}
        </ScrollRow>
      )}
    </TextField>
  );
}
