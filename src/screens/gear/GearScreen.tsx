import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/button/Button';
import { ButtonRow } from '../../components/button-row/ButtonRow';
import { EmptyView } from '../../components/empty-view/EmptyView';
import { GearList } from '../../components/gear-list/GearList';
import { OptionGroup } from '../../components/option-group/OptionGroup';
import { TabScreen } from '../../components/screen/TabScreen';
import { SearchField } from '../../components/search-field/SearchField';
import type { GearItem } from '../../features/records/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGearSearch } from '../../hooks/useGearSearch';
import { useRecords } from '../../hooks/useRecords';
import { GearRow } from './GearRow';

type Filter = 'all' | 'flagged' | 'highValue';

const renderGear = (gear: GearItem) => <GearRow gear={gear} />;

const NoResults = ({ filter, query }: { filter: Filter; query: string }) => {
  if (query.trim())
    return (
      <EmptyView
        artwork={SearchX}
        title="No results"
        message="Try part of the name, the brand or the serial."
      />
    );
  if (filter === 'flagged')
    return (
      <EmptyView
        artwork={ShieldCheck}
        title="Nothing flagged"
        message="None of your gear is missing or damaged."
      />
    );
  return (
    <EmptyView
      artwork="camera"
      title="No high-value gear"
      message="Mark an item high-value to verify it by its serial when you pack."
    />
  );
};

export const GearScreen = () => {
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<Filter>('all');
  const { allGear, matches, query, searchFieldProps } = useGearSearch();
  const flags = useRecords((records) => records.list('flagEvent'));
  const gearByFilter = useMemo(() => {
    const flaggedGearIds = new Set(flags.filter((flag) => !flag.cleared).map((flag) => flag.gearId));
    return {
      all: matches,
      flagged: matches.filter((gear) => flaggedGearIds.has(gear.id)),
      highValue: matches.filter((gear) => gear.highValue),
    };
  }, [matches, flags]);
  const openEditor = () => navigation.navigate('GearEditor');
  const openDescribe = () => navigation.navigate('DescribeGear');

  return (
    <TabScreen
      title="Gear"
      emptyView={
        allGear.length === 0 && (
          <EmptyView
            artwork="camera"
            title="No gear yet"
            message="Say what you shoot with, and Kitcall makes the list."
          >
            <Button label="Describe your gear" variant="primary" onPress={openDescribe} />
            <Button label="Add gear" icon={Plus} onPress={openEditor} />
            <Button
              label="Import a CSV file"
              variant="link"
              onPress={() => navigation.navigate('GearImport')}
            />
          </EmptyView>
        )
      }
      actions={
        <ButtonRow>
          <Button label="Describe gear" onPress={openDescribe} />
          <Button label="Add gear" icon={Plus} variant="primary" onPress={openEditor} />
        </ButtonRow>
      }
    >
      <View className="gap-2 px-4">
        <SearchField {...searchFieldProps} />
        <OptionGroup
          label="Filter"
          value={filter}
          options={[
            { value: 'all', label: `All ${gearByFilter.all.length}` },
            { value: 'flagged', label: `Flagged ${gearByFilter.flagged.length}` },
            { value: 'highValue', label: `High-value ${gearByFilter.highValue.length}` },
          ]}
          onChange={setFilter}
        />
      </View>
      {gearByFilter[filter].length > 0 ? (
        <GearList gearItems={gearByFilter[filter]} renderGear={renderGear} />
      ) : (
        <NoResults filter={filter} query={query} />
      )}
    </TabScreen>
  );
};
