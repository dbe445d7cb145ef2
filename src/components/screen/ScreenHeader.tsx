import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../app-text/AppText';
import { IconButton } from '../icon-button/IconButton';

export type HeaderProps = {
  title: ReactNode;
  /** Tab screens have `none`. */
  backButton?: 'back' | 'close' | 'none';
  headerAction?: ReactNode;
};

export const ScreenHeader = ({ title, backButton = 'back', headerAction }: HeaderProps) => {
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center px-1">
      <View className="w-12">
        {backButton === 'back' && <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />}
        {backButton === 'close' && <IconButton icon={X} label="Close" onPress={navigation.goBack} />}
      </View>
      <View className="flex-1 items-center">
        {typeof title === 'string' ? (
          <AppText role="heading" variant="header" numberOfLines={2} className="text-center">
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      <View className="w-12">{headerAction}</View>
    </View>
  );
};
