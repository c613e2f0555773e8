import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { MARK_LABELS } from '../../constants/labels';
import { listEvents } from '../../domain/forms/runForm';
import type { Run } from '../../domain/run';
import { MARK_TYPES, type MarkType } from '../../domain/stopwatch';
import { colors, radii, type ColorName } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { Column, Fill, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const MARKER_SIZE = 26;
const MARKERS: Record<MarkType, { symbol: string; color: ColorName }> = {
  fault: { symbol: '5', color: 'faulted' },
  refusal: { symbol: 'R', color: 'accent' },
  elimination: { symbol: 'E', color: 'eliminated' },
};

interface MarkStripProps {
  run: Run;
  /** The form's current counts. Marks beyond them have been removed. */
  markCounts: Record<MarkType, number>;
}

/** Where along a timed run each mark was made. */
export function MarkStrip({ run, markCounts }: MarkStripProps): ReactNode {
  const { timeS } = run;
  const marks = MARK_TYPES.flatMap((type) => listEvents(run, type).slice(0, markCounts[type]))
    .flatMap(({ id, type, atS }) => (atS === null ? [] : { id, type, atS }))
    .sort((left, right) => left.atS - right.atS);
  if (!timeS || marks.length === 0) return null;

  const summary = marks
    .map(({ type, atS }) => `${MARK_LABELS[type]} at ${atS.toFixed(1)} seconds`)
    .join(', ');
  return (
    <Column $gap="xs" accessible role="img" aria-label={summary}>
      <Lane>
        <Track />
        {marks.map(({ id, type, atS }) => (
          <Marker
            key={id}
            $color={MARKERS[type].color}
            $size={MARKER_SIZE}
            $isRound
            style={{ left: `${Math.min(1, atS / timeS) * 100}%` }}
          >
            <Text variant="tag" color="onAccent" allowFontScaling={false}>
              {MARKERS[type].symbol}
            </Text>
          </Marker>
        ))}
      </Lane>
      <Row>
        <Fill>
          <Text variant="caption">Start</Text>
        </Fill>
        <Text variant="caption">Finish</Text>
      </Row>
    </Column>
  );
}

const Lane = styled.View`
  justify-content: center;
  height: ${MARKER_SIZE}px;
  margin: 0 ${MARKER_SIZE / 2}px;
`;

const Track = styled.View`
  height: 8px;
  margin: 0 -${MARKER_SIZE / 2}px;
  border-radius: ${radii.full}px;
  background-color: ${colors.hairline};
`;

const Marker = styled(Badge)`
  position: absolute;
  margin-left: -${MARKER_SIZE / 2}px;
`;
