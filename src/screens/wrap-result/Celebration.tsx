import { useEffect } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/app-text/AppText';
import { Confetti } from '../../components/confetti/Confetti';
import { Viewfinder } from '../../components/viewfinder/Viewfinder';
import { useAccountState } from '../../hooks/useAccount';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';

export const Celebration = ({ itemCount }: { itemCount: number }) => {
  const { haptics } = useServices();
  const cleanRunCount = useAccountState((state) => state.cleanRunCount);
  const message =
    itemCount === 1 ? 'Your item is back in the bag.' : `All ${itemCount} items are back in the bag.`;
  useAnnouncement(`Clean run. ${message}`);
  useEffect(() => haptics.play('success'), [haptics]);

  return (
    <>
      <Confetti />
      <View className="items-center gap-2">
        <AppText role="heading" variant="figure" className="uppercase">
          Clean run
        </AppText>
        <AppText tone="muted" className="text-center">
          {message}
        </AppText>
        <Viewfinder className="mt-2 min-w-[260px] items-center px-5 pb-4 pt-1">
          <AppText testID="clean-run-count" variant="hero">
            {cleanRunCount}
          </AppText>
          <AppText tone="muted">{cleanRunCount === 1 ? 'clean run' : 'clean runs'}</AppText>
        </Viewfinder>
      </View>
    </>
  );
};
