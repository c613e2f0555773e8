import truncate from 'lodash/truncate';
import { useMemo, useState, type ReactNode } from 'react';
import type { CsvTable } from '../../domain/csv/readImportFile';
import {
  IMPORT_FIELD_NAMES,
  IMPORT_FIELDS,
  type ColumnMatches,
  type ImportField,
} from '../../domain/csv/spreadsheet/columns';
import { ActionRow } from '../ui/ActionRow';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { Column } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { TitledCard } from '../ui/TitledCard';

const LEFT_OUT = 'Left out';

type MatchOption = ImportField | typeof LEFT_OUT;

interface ColumnPreview {
  index: number;
  heading: string;
  example: string;
}

interface ColumnsCardProps {
  table: CsvTable;
  columns: ColumnMatches;
  onChange: (columns: ColumnMatches) => void;
}

/** How each column was matched. Tapping one changes its match. */
export function ColumnsCard({ table, columns, onChange }: ColumnsCardProps): ReactNode {
  const previews = useMemo(() => listFilledColumns(table), [table]);
  const [editedColumn, setEditedColumn] = useState<ColumnPreview | null>(null);

  function matchColumn(columnIndex: number, option: MatchOption): void {
    // Only notes can come from several columns, so any other field is released from its old one.
    const matches = columns.map((field) => (field === option && field !== 'notes' ? null : field));
    matches[columnIndex] = option === LEFT_OUT ? null : option;
    onChange(matches);
    setEditedColumn(null);
  }

  return (
    <TitledCard title="Columns" footnote="Tap a column to change what it is read as.">
      <Column>
        {previews.map((column) => (
          <ActionRow
            key={column.index}
            icon={columns[column.index] ? 'checkmark-circle' : 'remove-circle-outline'}
            title={`${column.heading}: ${column.example}`}
            detail={
              columns[column.index]
                ? `Read as ${getOptionLabel(columns[column.index] ?? LEFT_OUT)}`
                : LEFT_OUT
            }
            onPress={() => setEditedColumn(column)}
          />
        ))}
      </Column>
      {editedColumn && (
        <Sheet title={`Read “${editedColumn.heading}” as`} onClose={() => setEditedColumn(null)}>
          <ChoiceGroup<MatchOption>
            label="Field"
            layout="tiles"
            options={[LEFT_OUT, ...IMPORT_FIELD_NAMES]}
            getLabel={getOptionLabel}
            value={columns[editedColumn.index] ?? LEFT_OUT}
            onChange={(option) => matchColumn(editedColumn.index, option)}
          />
        </Sheet>
      )}
    </TitledCard>
  );
}

function getOptionLabel(option: MatchOption): string {
  return option === LEFT_OUT ? LEFT_OUT : IMPORT_FIELDS[option].label;
}

/** Spreadsheets often save trailing columns that have neither a heading nor a value. */
function listFilledColumns({ header, rows }: CsvTable): ColumnPreview[] {
  return header.flatMap((heading, index) => {
    const example = rows.find((row) => row.cells[index]?.trim())?.cells[index];
    if (!example && !heading.trim()) return [];
    return {
      index,
      heading: truncate(heading.trim()) || `Column ${index + 1}`,
      example: truncate(example ?? 'empty'),
    };
  });
}
