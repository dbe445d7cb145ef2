import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../../components/app-text/AppText';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import { SwitchRow } from '../../components/switch-row/SwitchRow';
import { FIELD_LABELS, GEAR_FIELDS, type GearField } from '../../features/gear-csv/columns';
import { describeColumns } from '../../features/gear-csv/describeColumns';
import type { ImportOptions } from '../../features/gear-csv/planGearImport';
import type { CsvTable } from '../../features/gear-csv/readCsvTable';
import { isTextLarge } from '../../theme/textScale';
import { ColumnSheet } from './ColumnSheet';

type Props = { table: CsvTable; options: ImportOptions; onChange(changes: Partial<ImportOptions>): void };

export const ColumnMappingFields = ({ table, options: { mapping, hasHeader }, onChange }: Props) => {
  const [openField, setOpenField] = useState<GearField | null>(null);
  const columns = describeColumns(table, hasHeader);
  const mappedIndexes = Object.values(mapping);
  const unusedTitles = columns.filter((_, index) => !mappedIndexes.includes(index)).map(({ title }) => title);
  const firstRowNumber = table.rows[0]?.rowNumber ?? 1;

  function chooseColumn(field: GearField, columnIndex: number | undefined) {
    setOpenField(null);
    // A format that the user chose describes the column that was mapped then.
    onChange({
      mapping: { ...mapping, [field]: columnIndex },
      ...(field === 'value' && { decimalSeparator: undefined }),
      ...(field === 'purchaseDate' && { dateOrder: undefined }),
    });
  }

  return (
    <View className="gap-2">
      <SectionTitle title="Columns" />
      <AppText variant="caption" tone="muted">
        {table.isHeaderRecognized && firstRowNumber > 1 ? `Read from row ${firstRowNumber} down. ` : ''}
        Tap a field to change its column.
      </AppText>
      <View className="flex-row flex-wrap gap-1.5">
        {GEAR_FIELDS.map((field) => {
          const title = columns[mapping[field] ?? -1]?.title;
          return (
            <Pressable
              key={field}
              role="button"
              aria-label={`${FIELD_LABELS[field]} column: ${title ?? 'None'}`}
              className={`min-h-12 min-w-0 grow ${isTextLarge() ? 'w-full' : 'basis-[40%]'} justify-center border-2 border-outline px-2 py-0.5 active:opacity-60 ${title ? 'bg-surface' : ''}`}
              onPress={() => setOpenField(field)}
            >
              <AppText variant="caption" tone="muted">
                {FIELD_LABELS[field]}
              </AppText>
              <AppText numberOfLines={1} tone={title ? 'foreground' : 'muted'}>
                {title ?? 'None'}
              </AppText>
            </Pressable>
          );
        })}
      </View>
      {unusedTitles.length > 0 && (
        <AppText variant="caption" tone="muted" numberOfLines={2}>
          Not imported: {unusedTitles.join(', ')}
        </AppText>
      )}
      {!table.isHeaderRecognized && (
        <SwitchRow
          title="First row names the columns"
          value={hasHeader}
          onChange={(value) => onChange({ hasHeader: value })}
        />
      )}
      {openField && (
        <ColumnSheet
          title={`${FIELD_LABELS[openField]} column`}
          columns={columns}
          chosenIndex={mapping[openField]}
          onChoose={(columnIndex) => chooseColumn(openField, columnIndex)}
          onClose={() => setOpenField(null)}
        />
      )}
    </View>
  );
};
