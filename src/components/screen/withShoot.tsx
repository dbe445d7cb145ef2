import type { ComponentType } from 'react';
import type { Shoot } from '../../features/records/types';
import { useRecords } from '../../hooks/useRecords';
import { DeletedScreen } from './DeletedScreen';

export type ShootScreenProps = { shoot: Shoot };

/** Turns a view of one shoot into a screen that takes `shootId` and handles the shoot's deletion. */
export function withShoot(View: ComponentType<ShootScreenProps>) {
  return function ShootScreen({ route }: { route: { params: { shootId: string } } }) {
    const shoot = useRecords((records) => records.get('shoot', route.params.shootId));
    return shoot ? <View key={shoot.id} shoot={shoot} /> : <DeletedScreen noun="shoot" />;
  };
}
