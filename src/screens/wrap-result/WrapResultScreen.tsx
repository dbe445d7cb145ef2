import { Button } from '../../components/button/Button';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { type ShootScreenProps, withShoot } from '../../components/screen/withShoot';
import { listShootItems } from '../../features/shoots/shootState';
import { listWrappedItems } from '../../features/wrap/wrapProgress';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecords } from '../../hooks/useRecords';
import { isTextLarge } from '../../theme/textScale';
import { CarryOverOffers } from './CarryOverOffers';
import { Celebration } from './Celebration';
import { FlagSummary } from './FlagSummary';

const WrapResult = ({ shoot }: ShootScreenProps) => {
  const navigation = useAppNavigation();
  const items = useRecords((records) => listShootItems(records, shoot.id));
  // With large text the offers would fill the action bar, which cannot scroll.
  const areOffersInContent = isTextLarge();
  return (
    <Screen
      actions={
        <>
          {!areOffersInContent && <CarryOverOffers shoot={shoot} className="-mt-3 mb-1" />}
          <Button label="Done" variant="primary" onPress={navigation.popToTop} />
        </>
      }
    >
      <ScrollContent>
        {shoot.isCleanRun ? (
          <Celebration itemCount={listWrappedItems(items).length} />
        ) : (
          <FlagSummary shoot={shoot} items={items} />
        )}
        {areOffersInContent && <CarryOverOffers shoot={shoot} className="mt-4" />}
      </ScrollContent>
    </Screen>
  );
};

export const WrapResultScreen = withShoot(WrapResult);
