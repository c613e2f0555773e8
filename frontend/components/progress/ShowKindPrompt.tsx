import { useState, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { SHOW_KIND_LABELS } from '../../constants/labels';
import { GRADES } from '../../domain/dog';
import { SHOW_KINDS, type Run } from '../../domain/run';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { classifyShow } from '../../store/saveThunks';
import { selectEstimatedGrade } from '../../store/showSelectors';
import { colors, radii } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

/** Sets the kind of `run`'s whole show in one tap. Runs with no grade take the one that is displayed. */
export function ShowKindPrompt({ run }: { run: Run }): ReactNode {
  const dispatch = useAppDispatch();
  const defaultGrade = useAppSelector((state) => run.grade ?? selectEstimatedGrade(state, run));
  const [chosenGrade, setChosenGrade] = useState<number | null>(null);
  return (
    <Panel>
      <Text variant="control" color="faulted">
        What kind of show was this?
      </Text>
      {chosenGrade !== null && (
        <ChoiceGroup
          label="Grade on the day"
          layout="tiles"
          columnCount={4}
          options={GRADES}
          getLabel={(grade) => `G${grade}`}
          value={chosenGrade}
          onChange={setChosenGrade}
        />
      )}
      <ChoiceGroup
        label="Kind of show"
        layout="chips"
        options={SHOW_KINDS}
        getLabel={(showKind) => SHOW_KIND_LABELS[showKind]}
        value={null}
        onChange={(showKind) => dispatch(classifyShow(run, showKind, chosenGrade ?? defaultGrade))}
      />
      {run.grade === null && chosenGrade === null && (
        <Button
          label={`Ran at Grade ${defaultGrade}. Change`}
          variant="quiet"
          onPress={() => setChosenGrade(defaultGrade)}
        />
      )}
    </Panel>
  );
}

const Panel = styled(Column)`
  padding: 12px;
  border-radius: ${radii.card}px;
  background-color: ${colors.faultedTint};
`;
