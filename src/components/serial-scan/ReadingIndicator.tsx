import { ActivityIndicator, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme/theme';
import { AppText } from '../app-text/AppText';

const MESSAGE = 'Reading the label';

export const ReadingIndicator = () => {
  useAnnouncement(MESSAGE);
  return (
    <View className="min-h-[52px] flex-row items-center justify-center gap-3">
      <ActivityIndicator aria-hidden color={useTheme().colors.foreground} />
      <AppText>{MESSAGE}</AppText>
    </View>
  );
};
