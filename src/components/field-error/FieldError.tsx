import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../app-text/AppText';
import { Icon } from '../icon/Icon';

export const FieldError = ({ message }: { message: string | undefined }) => {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className="flex-row items-center gap-1.5">
      <Icon source={TriangleAlert} tone="danger" size={16} />
      <AppText variant="caption" tone="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  );
};
