import { formatISO } from 'date-fns/formatISO';
import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import { useRef } from 'react';
import { View } from 'react-native';
import { CurrencyRow } from '../../components/currency-row/CurrencyRow';
import { LinkRow } from '../../components/link-row/LinkRow';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import { showErrorToast } from '../../components/toast/toast';
import { exportGearCsv } from '../../features/gear-csv/exportGearCsv';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { useServices } from '../../hooks/useServices';

export const InventorySection = () => {
  const navigation = useAppNavigation();
  const { files, getTime } = useServices();
  const { records } = useAccount().store;
  const { currency } = useMoneyFormatter();
  const isSharing = useRef(false);

  async function exportGear() {
    if (isSharing.current) return;
    isSharing.current = true;
    try {
      await files.shareText({
        fileName: `kitcall-gear-${formatISO(getTime(), { representation: 'date' })}.csv`,
        mimeType: 'text/csv',
        text: exportGearCsv(records, currency),
      });
    } catch {
      showErrorToast("Couldn't export. Your phone may be out of space.");
    }
    isSharing.current = false;
  }

  return (
    <View>
      <SectionTitle title="Inventory" />
      <LinkRow
        icon={FileDown}
        title="Import gear"
        detail="From a CSV file"
        onPress={() => navigation.navigate('GearImport')}
      />
      <LinkRow icon={FileUp} title="Export gear" detail="As a CSV file" onPress={exportGear} />
      <LinkRow
        icon={FileText}
        title="Insurance report"
        detail="A PDF with serials, values and photos"
        onPress={() => navigation.navigate('InsuranceReport')}
      />
      <CurrencyRow />
    </View>
  );
};
