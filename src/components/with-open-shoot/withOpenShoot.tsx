import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentType } from 'react';
import { EmptyView } from '../empty-view/EmptyView';
import { Screen } from '../screen/Screen';
import { type ShootScreenProps, withShoot } from '../screen/withShoot';
import { WrapResultButton } from './WrapResultButton';

const FinishedScreen = ({ shoot }: ShootScreenProps) => (
  <Screen title="Shoot" actions={<WrapResultButton shootId={shoot.id} />}>
    <EmptyView
      artwork={CircleCheck}
      title="Already wrapped"
      message="This shoot was finished, here or on another device. Its list can no longer change."
    />
  </Screen>
);

/** `withShoot` for a view that changes the shoot's items. It is replaced once the shoot is done. */
export const withOpenShoot = (View: ComponentType<ShootScreenProps>) =>
  withShoot(({ shoot }) =>
    shoot.state === 'done' ? <FinishedScreen shoot={shoot} /> : <View shoot={shoot} />,
  );
