import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { colors, radii } from '../../theme/tokens';
import { Choice, type ChoiceShape } from './Choice';
import { Column, Fill, Row, ScrollRow, WrappingRow } from './Layout';

const SHAPES = { segments: 'segment', tiles: 'tile', chips: 'chip', scrollingChips: 'chip' } satisfies Record<
  string,
  ChoiceShape
>;

export interface ChoiceGroupProps<Value> {
  label: string;
  layout: keyof typeof SHAPES;
  options: readonly Value[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  getLabel?: (value: Value) => string;
  /** Tiles per row. */
  columnCount?: number;
}

/** A set of options of which one can be selected. */
export function ChoiceGroup<Value extends string | number>({
  label,
  layout,
  options,
  value,
  onChange,
  getLabel = String,
  columnCount = 2,
}: ChoiceGroupProps<Value>): ReactNode {
  const groupProps = { role: 'radiogroup', 'aria-label': label } as const;
  const choices = options.map((option) => (
    <Choice
      key={option}
      label={getLabel(option)}
      shape={SHAPES[layout]}
      role="radio"
      isSelected={option === value}
      onPress={() => onChange(option)}
    />
  ));

  switch (layout) {
    case 'segments':
      return <SegmentTrack {...groupProps}>{choices}</SegmentTrack>;
    case 'chips':
      return <WrappingRow {...groupProps}>{choices}</WrappingRow>;
    case 'scrollingChips':
      return <ScrollRow {...groupProps}>{choices}</ScrollRow>;
    case 'tiles':
      return (
        <Column {...groupProps}>
          {chunk(choices, columnCount).map((rowChoices, rowIndex) => (
            <Row key={rowIndex} $align="stretch">
              {Array.from({ length: columnCount }, (_, columnIndex) => (
                <Fill key={columnIndex}>{rowChoices[columnIndex]}</Fill>
              ))}
            </Row>
          ))}
        </Column>
      );
  }
}

const SegmentTrack = styled.View`
  flex-direction: row;
  padding: 2px;
  border: 1px solid ${colors.outline};
  border-radius: ${radii.control}px;
  background-color: ${colors.card};
`;
