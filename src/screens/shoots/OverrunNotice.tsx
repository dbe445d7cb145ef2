import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { Notice } from '../../components/notice/Notice';
import type { Shoot } from '../../features/records/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Keeps a shoot that runs late at the top, because its row has moved below every upcoming shoot. */
export const OverrunNotice = ({ shoot }: { shoot: Shoot }) => {
  const navigation = useAppNavigation();
  const screenName = shoot.state === 'wrapping' ? 'Wrap' : 'OnSite';
  return (
    <View className="pb-3">
      <Notice
        icon={Clock}
        message={`${shoot.title} isn't wrapped yet.`}
        action={{ label: 'Resume', onPress: () => navigation.navigate(screenName, { shootId: shoot.id }) }}
      />
    </View>
  );
};
