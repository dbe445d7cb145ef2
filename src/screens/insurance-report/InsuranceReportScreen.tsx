import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/button/Button';
import { EmptyView } from '../../components/empty-view/EmptyView';
import { LinkRow } from '../../components/link-row/LinkRow';
import { ProgressMeter } from '../../components/progress-meter/ProgressMeter';
import { RecordList } from '../../components/screen/RecordList';
import { Screen } from '../../components/screen/Screen';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import { sortGearForDisplay } from '../../features/gear/categories';
import { listMissingDetails } from '../../features/insurance-report/inventorySummary';
import { findLatestPhotos } from '../../features/insurance-report/latestPhotos';
import { joinDetails } from '../../features/text/text';
import { useAccount } from '../../hooks/useAccount';
import { useRecords } from '../../hooks/useRecords';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/routes';
import { ReportSummary } from './ReportSummary';
import { useShareReport } from './useShareReport';

export const InsuranceReportScreen = ({ navigation }: ScreenProps<'InsuranceReport'>) => {
  const { records } = useAccount().store;
  const gearItems = useRecords((currentRecords) => currentRecords.list('gearItem'));
  const incompleteGear = useMemo(
    () => sortGearForDisplay(gearItems.filter((gear) => listMissingDetails(gear).length > 0)),
    [gearItems],
  );
  const photoSearch = useTask(useCallback(() => findLatestPhotos(records, gearItems), [records, gearItems]));
  const { step, shareReport } = useShareReport();

  if (gearItems.length === 0) {
    return (
      <Screen title="Insurance">
        <EmptyView
          artwork={FileText}
          title="No gear yet"
          message="Add your gear with its serials and values, and get a PDF for your insurer."
        >
          <Button
            label="Add gear"
            icon={Plus}
            variant="primary"
            onPress={() => navigation.navigate('GearEditor')}
          />
        </EmptyView>
      </Screen>
    );
  }

  function renderAction() {
    if (step) return <ProgressMeter label={step.label} progress={step.progress} />;
    const { result: photos, isRunning, progress } = photoSearch;
    if (isRunning || !photos) return <ProgressMeter label="Checking shoots" progress={progress} />;
    return <Button label="Share PDF" icon={Share} variant="primary" onPress={() => shareReport(photos)} />;
  }

  return (
    <Screen title="Insurance" actions={renderAction()}>
      <RecordList
        data={incompleteGear}
        keyExtractor={(gear) => gear.id}
        renderItem={({ item: gear }) => (
          <LinkRow
            title={gear.name}
            detail={joinDetails(...listMissingDetails(gear))}
            onPress={() => navigation.navigate('GearEditor', { gearId: gear.id })}
          />
        )}
        ListHeaderComponent={
          <View className="gap-2">
            <ReportSummary gearItems={gearItems} photoCount={photoSearch.result?.length} />
            {incompleteGear.length > 0 && (
              <SectionTitle title="Worth filling in" count={incompleteGear.length} />
            )}
          </View>
        }
      />
    </Screen>
  );
};
