import Briefcase from 'lucide-react-native/icons/briefcase';
import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/button/Button';
import { ButtonRow } from '../../components/button-row/ButtonRow';
import { EmptyView } from '../../components/empty-view/EmptyView';
import { RecordList } from '../../components/screen/RecordList';
import { TabScreen } from '../../components/screen/TabScreen';
import { SearchField } from '../../components/search-field/SearchField';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import type { Shoot } from '../../features/records/types';
import { listOverrunningShoots, partitionShoots } from '../../features/shoots/shootSchedule';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRecords } from '../../hooks/useRecords';
import { NextShootCard } from './NextShootCard';
import { OverrunNotice } from './OverrunNotice';
import { ShootRow } from './ShootRow';
import { useShootSearch } from './useShootSearch';

type Entry =
  | { type: 'title'; title: string; count: number }
  | { type: 'overrun' | 'next' | 'upcoming' | 'past'; shoot: Shoot };

function listEntries(shoots: readonly Shoot[], now: Date, isSearching: boolean): Entry[] {
  const { upcoming, past } = partitionShoots(shoots, now);
  const [next, ...later] = upcoming;
  const listSection = (title: string, type: 'upcoming' | 'past', section: Shoot[]): Entry[] =>
    section.length === 0
      ? []
      : [{ type: 'title', title, count: section.length }, ...section.map((shoot) => ({ type, shoot }))];
  if (isSearching)
    return [...listSection('Upcoming', 'upcoming', upcoming), ...listSection('Past', 'past', past)];
  return [
    ...listOverrunningShoots(past, now).map((shoot) => ({ type: 'overrun' as const, shoot })),
    ...(next ? [{ type: 'next' as const, shoot: next }] : []),
    ...listSection('Upcoming', 'upcoming', later),
    ...listSection('Past', 'past', past),
  ];
}

export const ShootsScreen = () => {
  const navigation = useAppNavigation();
  const now = useNow();
  const refreshProps = usePullToRefresh();
  const shoots = useRecords((records) => records.list('shoot'));
  const hasKits = useRecords((records) => records.list('kit').length > 0);
  const { matches, isSearching, hasSearchField, query, setQuery } = useShootSearch(shoots);
  const entries = useMemo(() => listEntries(matches, now, isSearching), [matches, now, isSearching]);
  const openImport = () => navigation.navigate('CalendarImport');
  const newShootButton = (
    <Button
      label="New shoot"
      icon={Plus}
      variant="primary"
      onPress={() => navigation.navigate('ShootEditor')}
    />
  );

  return (
    <TabScreen
      title="Shoots"
      emptyView={
        shoots.length === 0 && (
          <EmptyView
            artwork="support"
            title="No shoots yet"
            message="Plan a shoot and get its packing list from your kits."
          >
            {newShootButton}
            <Button label="Import from calendar" onPress={openImport} />
            {!hasKits && (
              <Button
                label="Build your first kit"
                variant="link"
                icon={Briefcase}
                onPress={() => navigation.navigate('Tabs', { screen: 'Kits' })}
              />
            )}
          </EmptyView>
        )
      }
      actions={
        <ButtonRow>
          <Button
            label="Import"
            accessibilityLabel="Import from calendar"
            icon={Calendar}
            onPress={openImport}
          />
          {newShootButton}
        </ButtonRow>
      }
    >
      {hasSearchField && (
        <View className="px-4 pb-3">
          <SearchField
            label="Search shoots"
            placeholder="Title, client or address"
            value={query}
            onChange={setQuery}
          />
        </View>
      )}
      {entries.length === 0 ? (
        <EmptyView
          artwork={SearchX}
          title="No results"
          message="Try part of a title, a client or an address."
        />
      ) : (
        <RecordList
          // A new list starts at the top, where the full list's scroll offset would hide results.
          key={String(isSearching)}
          {...refreshProps}
          data={entries}
          getItemType={(entry) => entry.type}
          keyExtractor={(entry) => (entry.type === 'title' ? entry.title : `${entry.type}:${entry.shoot.id}`)}
          renderItem={({ item: entry }) => {
            if (entry.type === 'title') return <SectionTitle title={entry.title} count={entry.count} />;
            if (entry.type === 'overrun') return <OverrunNotice shoot={entry.shoot} />;
            if (entry.type === 'next') return <NextShootCard shoot={entry.shoot} now={now} />;
            return (
              <ShootRow shoot={entry.shoot} isPast={entry.type === 'past'} currentYear={now.getFullYear()} />
            );
          }}
        />
      )}
    </TabScreen>
  );
};
