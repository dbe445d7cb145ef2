import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Camera from 'lucide-react-native/icons/camera';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { Platform, Pressable, View } from 'react-native';
import type { TabParams } from '../../navigation/routes';
import { AppText } from '../app-text/AppText';
import { Icon, type IconSource } from '../icon/Icon';

const TAB_ICONS: Record<keyof TabParams, IconSource> = {
  Shoots: Clapperboard,
  Kits: Briefcase,
  Gear: Camera,
  Settings: SlidersHorizontal,
};

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => (
  <View
    role="tablist"
    className="flex-row border-t-2 border-foreground bg-background"
    style={{ paddingBottom: insets.bottom }}
  >
    {state.routes.map(({ key, name }, index) => {
      const isSelected = index === state.index;
      return (
        <Pressable
          key={key}
          role="tab"
          aria-label={name}
          aria-selected={isSelected}
          // iOS has no trait for the tab role.
          accessibilityHint={Platform.OS === 'ios' ? `Tab ${index + 1} of ${state.routes.length}` : undefined}
          className="flex-1 items-center gap-0.5 py-2 active:opacity-50"
          onPress={() => navigation.navigate(name)}
        >
          <Icon
            source={TAB_ICONS[name as keyof TabParams]}
            tone={isSelected ? 'foreground' : 'muted'}
            size={24}
          />
          <View className={`px-1.5 ${isSelected ? 'bg-foreground' : ''}`}>
            <AppText
              variant="caption"
              tone={isSelected ? 'background' : 'muted'}
              maxFontSizeMultiplier={1.15}
              className="uppercase"
            >
              {name}
            </AppText>
          </View>
        </Pressable>
      );
    })}
  </View>
);
