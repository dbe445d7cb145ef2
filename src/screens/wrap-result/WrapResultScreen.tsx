import { Button } from '../../components/button/Button';
import { Screen } from '../../components/screen/Screen';
import { type ShootScreenProps, withShoot } from '../../components/screen/withShoot';
import { listShootItems } from '../../features/shoots/shootState';
import { listWrappedItems } from '../../features/wrap/wrapProgress';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecords } from '../../hooks/useRecords';
import { CarryOverOffers } from './CarryOverOffers';
import { Celebration } from './Celebration';
import { FlagSummary } from './FlagSummary';

const WrapResult = ({ shoot }: ShootScreenProps) => {
  const navigation = useAppNavigation();
  const items = useRecords((records) => listShootItems(records, shoot.id));
  return (
    <Screen
      actions={
        <>
          <CarryOverOffers shoot={shoot} />
          <Button label="Done" variant="primary" onPress={navigation.popToTop} />
        </>
      }
    >
      {shoot.isCleanRun ? (
        <Celebration itemCount={listWrappedItems(items).length} />
      ) : (
        <FlagSummary shoot={shoot} items={items} />
      )}
    </Screen>
  );
};

export const WrapResultScreen = withShoot(WrapResult);
