import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/app-text/AppText';
import { Button } from '../../components/button/Button';
import { IconButton } from '../../components/icon-button/IconButton';
import { ProgressMeter } from '../../components/progress-meter/ProgressMeter';
import { Screen } from '../../components/screen/Screen';
import { canNameItems } from '../../features/gear-csv/columns';
import {
  detectImportOptions,
  type ImportOptions,
  type ImportPlan,
  needsFormatChoice,
  planGearImport,
} from '../../features/gear-csv/planGearImport';
import type { CsvTable } from '../../features/gear-csv/readCsvTable';
import { formatCount, joinDetails } from '../../features/text/text';
import { useAccount } from '../../hooks/useAccount';
import { useTask } from '../../hooks/useTask';
import { ColumnMappingFields } from './ColumnMappingFields';
import { ImportChoices } from './ImportChoices';
import { ImportRowList } from './ImportRowList';
import { useSaveImport } from './useSaveImport';

const summarizePlan = ({ readyRows, duplicateRows, problemRows }: ImportPlan) =>
  joinDetails(
    `${readyRows.length} new`,
    duplicateRows.length > 0 && formatCount(duplicateRows.length, 'duplicate'),
    problemRows.length > 0 && formatCount(problemRows.length, 'problem'),
  );

type Props = { fileName: string; table: CsvTable; onChooseFile(): void };

export const ImportPreview = ({ fileName, table, onChooseFile }: Props) => {
  const { records } = useAccount().store;
  const [options, setOptions] = useState(() => detectImportOptions(table));
  const planning = useTask(
    useCallback(() => planGearImport(table, options, records.list('gearItem')), [table, options, records]),
  );
  const changeOptions = (changes: Partial<ImportOptions>) =>
    setOptions((current) => ({ ...current, ...changes }));
  // Planning again turns the rows that were saved before the failure into duplicates.
  const saving = useSaveImport(() => changeOptions({}));
  const plan = canNameItems(options.mapping) ? planning.result : undefined;

  function renderAction() {
    if (saving.progress) return <ProgressMeter label="Importing" progress={saving.progress} />;
    if (planning.isRunning) return <ProgressMeter label="Checking rows" progress={planning.progress} />;
    if (!plan) return <Button disabled label="Choose the name column" onPress={() => undefined} />;
    const readyCount = plan.readyRows.length;
    let label = readyCount === 0 ? 'Nothing to import' : `Import ${formatCount(readyCount, 'item')}`;
    if (needsFormatChoice(plan)) label = 'Choose a format first';
    return (
      <Button
        label={label}
        variant="primary"
        disabled={readyCount === 0 || needsFormatChoice(plan)}
        onPress={() => saving.saveRows(plan.readyRows)}
      />
    );
  }

  return (
    <Screen
      title="Import gear"
      headerAction={
        <IconButton
          icon={FolderOpen}
          label="Choose another file"
          disabled={saving.progress !== undefined}
          onPress={onChooseFile}
        />
      }
      actions={renderAction()}
    >
      <ImportRowList plan={plan}>
        <View className="gap-3">
          <View>
            <AppText variant="heading" numberOfLines={2}>
              {fileName}
            </AppText>
            {plan && (
              <AppText variant="caption" tone={plan.problemRows.length > 0 ? 'warning' : 'muted'}>
                {summarizePlan(plan)}
              </AppText>
            )}
          </View>
          {plan && <ImportChoices plan={plan} options={options} onChange={changeOptions} />}
          <ColumnMappingFields table={table} options={options} onChange={changeOptions} />
        </View>
      </ImportRowList>
    </Screen>
  );
};
