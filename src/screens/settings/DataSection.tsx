import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { ExportDataRow } from '../../components/export-data-row/ExportDataRow';
import { LinkRow } from '../../components/link-row/LinkRow';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export const DataSection = () => {
  const navigation = useAppNavigation();
  return (
    <View>
      <SectionTitle title="Your data" />
      <ExportDataRow />
      <LinkRow
        icon={ShieldCheck}
        title="Privacy"
        detail="What Kitcall stores, and where"
        onPress={() => navigation.navigate('Privacy')}
      />
    </View>
  );
};
