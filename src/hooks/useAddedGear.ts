import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { AddedGear, ScreenProps } from '../navigation/routes';

type Props = ScreenProps<'KitEditor' | 'ShootEditor' | 'GearPicker'>;

/** Calls `onAdd` once with the gear that another screen returned in the `addedGear` parameter. */
export function useAddedGear(onAdd: (addedGear: AddedGear[]) => void): void {
  const navigation = useNavigation<Props['navigation']>();
  const addedGear = useRoute<Props['route']>().params?.addedGear;
  const handleAddedGear = useEffectEvent(onAdd);
  useEffect(() => {
    if (!addedGear) return;
    handleAddedGear(addedGear);
    navigation.setParams({ addedGear: undefined });
  }, [addedGear, navigation]);
}
