import { ActivityIndicator, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme/theme';
import { AppText } from '../app-text/AppText';

export const LoadingView = ({ message }: { message: string }) => {
  useAnnouncement(message);
  return (
    <View className="flex-1 items-center justify-center gap-4 p-4">
      <ActivityIndicator aria-label={message} size="large" color={useTheme().colors.foreground} />
      <AppText tone="muted" className="text-center">
        {message}
      </AppText>
    </View>
  );
};
