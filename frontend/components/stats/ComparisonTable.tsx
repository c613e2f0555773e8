import { memo, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { NO_FIGURE } from '../../domain/statistics/figureText';
import { markLeaders } from '../../domain/statistics/leaders';
import type { Summary } from '../../domain/statistics/summary';
import { colors, radii, spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { COMPARISON_ROWS, type ComparisonRow } from './comparisonRows';

export interface ComparisonColumn {
  name: string;
  summary: Summary;
}

export const ComparisonTable = memo(function ComparisonTable({
  columns,
}: {
  columns: ComparisonColumn[];
}): ReactNode {
  return (
    <TableCard>
      {COMPARISON_ROWS.map((row) => (
        <MetricRow key={row.label} row={row} columns={columns} />
      ))}
    </TableCard>
  );
});

/** The dogs' names, aligned with the table's columns. */
export function ComparisonHeader({ columns }: { columns: ComparisonColumn[] }): ReactNode {
  return (
    <HeaderRow $gap="xs" $align="stretch" aria-hidden>
      {columns.map(({ name }, index) => (
        <Cell key={index} $background={colors.accent}>
          <Text variant="control" color="onAccent" numberOfLines={1} isCompact>
            {name}
          </Text>
        </Cell>
      ))}
    </HeaderRow>
  );
}

/** The label has its own line, which leaves the full width for four columns. */
function MetricRow({ row, columns }: { row: ComparisonRow; columns: ComparisonColumn[] }): ReactNode {
  const cells = columns.map(({ name, summary }) => ({ name, ...row.getCell(summary) }));
  if (cells.every((cell) => cell.text === NO_FIGURE)) return null;
  const leaderFlags = markLeaders(
    cells.map((cell) => cell.value),
    row.best,
  );

  return (
    <Column $gap="xs" role="group" aria-label={row.label}>
      <RowLabel variant="control">{row.label}</RowLabel>
      <Row $gap="xs" $align="stretch">
        {cells.map(({ name, text, detail, value }, index) => {
          const isLeader = leaderFlags[index];
          return (
            <Cell
              key={index}
              accessible
              role="group"
              aria-label={[`${name}: ${text}`, detail, isLeader && 'leads'].filter(Boolean).join(', ')}
              $background={isLeader ? colors.clearTint : colors.page}
            >
              <Text
                variant={value === null ? 'tag' : 'strong'}
                color={isLeader ? 'clear' : 'text'}
                align="center"
                isCompact
              >
                {text}
              </Text>
              {detail !== undefined && (
                <Text variant="caption" align="center" isCompact>
                  {detail}
                </Text>
              )}
              {isLeader && (
                <LeaderMark>
                  <Icon name="star" color="clear" size={14} />
                </LeaderMark>
              )}
            </Cell>
          );
        })}
      </Row>
    </Column>
  );
}

const TableCard = styled(Card)`
  padding: ${spacing.md}px ${spacing.sm}px ${spacing.sm}px;
`;

const HeaderRow = styled(Row)`
  padding: ${spacing.xs}px ${spacing.sm}px;
  background-color: ${colors.page};
`;

const RowLabel = styled(Text)`
  padding: 0 ${spacing.xs}px;
`;

const Cell = styled.View<{ $background: string }>`
  flex: 1;
  align-items: center;
  justify-content: center;
  padding: ${spacing.sm}px 2px;
  border-radius: ${radii.small}px;
  background-color: ${({ $background }) => $background};
`;

const LeaderMark = styled.View`
  position: absolute;
  top: -4px;
  right: -2px;
`;
