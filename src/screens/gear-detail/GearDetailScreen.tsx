import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { AppText } from '../../components/app-text/AppText';
import { Button } from '../../components/button/Button';
import { CategoryIcon } from '../../components/category-icon/CategoryIcon';
import { FLAG_TONES } from '../../components/flag-badge/FlagBadge';
import { IconButton } from '../../components/icon-button/IconButton';
import { NameTitle } from '../../components/name-title/NameTitle';
import { DeletedScreen } from '../../components/screen/DeletedScreen';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { Viewfinder } from '../../components/viewfinder/Viewfinder';
import { deleteGear } from '../../features/gear/gearChanges';
import { formatFlagLabel } from '../../features/gear/gearStatus';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useGearFlag } from '../../hooks/useGearFlag';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { FlagHistory } from './FlagHistory';
import { GearFacts } from './GearFacts';
import { GearStatusActions } from './GearStatusActions';
import { LastPackedSection } from './LastPackedSection';

export const GearDetailScreen = ({ navigation, route }: ScreenProps<'GearDetail'>) => {
  const { gearId } = route.params;
  const confirmDelete = useConfirmedDelete();
  const gear = useRecords((records) => records.get('gearItem', gearId));
  const kitNames = useRecords((records) =>
    records.listBy('kitItem', 'gearId', gearId).flatMap((item) => records.get('kit', item.kitId)?.name ?? []),
  ).join(', ');
  const { flag, flagText } = useGearFlag(gearId);
  if (!gear) return <DeletedScreen noun="item" />;
  const tone = flag ? FLAG_TONES[flag.kind] : 'foreground';

  const handleDelete = async () => {
    const consequence = `${kitNames && `It is removed from ${kitNames}. `}Its flag history is deleted. Shoots that list it keep it.`;
    if (await confirmDelete(gear.name, consequence, deleteGear(gearId))) navigation.goBack();
  };

  return (
    <Screen
      title="Gear"
      headerAction={
        <IconButton
          icon={Pencil}
          label="Edit gear"
          onPress={() => navigation.navigate('GearEditor', { gearId })}
        />
      }
      actions={<GearStatusActions gear={gear} isFlagged={flag !== undefined} />}
    >
      <ScrollContent className="gap-3">
        <NameTitle name={gear.name} />
        <Viewfinder tone={tone} className="flex-row items-center gap-5 p-5">
          <CategoryIcon category={gear.category} size={72} tone={tone} />
          <View className="flex-1">
            <AppText variant="title" tone={tone} className="uppercase">
              {flag ? formatFlagLabel(flag) : 'OK'}
            </AppText>
            <AppText variant="caption" tone={flag ? tone : 'muted'}>
              {flagText ?? 'Ready to pack'}
            </AppText>
          </View>
        </Viewfinder>
        {flag?.kind === 'missing' && <LastPackedSection flag={flag} />}
        <GearFacts gear={gear} kitNames={kitNames} />
        <FlagHistory gearId={gearId} />
        <Button label="Delete gear" variant="destructive" className="mt-6" onPress={handleDelete} />
      </ScrollContent>
    </Screen>
  );
};
