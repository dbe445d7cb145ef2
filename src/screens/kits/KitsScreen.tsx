import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { Button } from '../../components/button/Button';
import { EmptyView } from '../../components/empty-view/EmptyView';
import { Notice } from '../../components/notice/Notice';
import { RecordList } from '../../components/screen/RecordList';
import { TabScreen } from '../../components/screen/TabScreen';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import { sortKits } from '../../features/kits/kitSummary';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRecords } from '../../hooks/useRecords';
import { KitCard } from './KitCard';

export const KitsScreen = () => {
  const navigation = useAppNavigation();
  const refreshProps = usePullToRefresh();
  const kits = useRecords((records) => records.list('kit'));
  const hasShoots = useRecords((records) => records.list('shoot').length > 0);
  const sortedKits = useMemo(() => sortKits(kits), [kits]);
  const openEditor = () => navigation.navigate('KitEditor');

  function planFirstShoot() {
    // Back from the new shoot, and Done after its wrap, then lead to the list that holds it.
    navigation.navigate('Tabs', { screen: 'Shoots' });
    navigation.navigate('ShootEditor', { kitId: sortedKits[0]?.id });
  }

  return (
    <TabScreen
      title="Kits"
      emptyView={
        kits.length === 0 && (
          <EmptyView
            artwork="other"
            title="No kits yet"
            message="A kit is the gear for one kind of shoot. Build it once and reuse it."
          >
            <Button
              label="Describe your gear"
              variant="primary"
              onPress={() => navigation.navigate('DescribeGear', { startsNewKit: true })}
            />
            <Button label="New kit" icon={Plus} onPress={openEditor} />
          </EmptyView>
        )
      }
      actions={<Button label="New kit" icon={Plus} variant="primary" onPress={openEditor} />}
    >
      <RecordList
        {...refreshProps}
        data={sortedKits}
        keyExtractor={(kit) => kit.id}
        ListHeaderComponent={
          <>
            {!hasShoots && (
              <Notice
                icon={Clapperboard}
                tone="foreground"
                message="Your kit is ready for its first shoot."
                action={{
                  label: 'Plan it',
                  accessibilityLabel: 'Plan your first shoot',
                  onPress: planFirstShoot,
                }}
              />
            )}
            <SectionTitle title="Your kits" count={kits.length} />
          </>
        }
        renderItem={({ item }) => <KitCard kit={item} />}
      />
    </TabScreen>
  );
};
