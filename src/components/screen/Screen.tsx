import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type HeaderProps, ScreenHeader } from './ScreenHeader';

type Props = Partial<HeaderProps> & {
  /** The buttons of the sticky bar, which stays above the home bar and the keyboard. */
  actions?: ReactNode;
  children: ReactNode;
};

/** The frame of every screen: safe areas, header, content and action bar. */
export const Screen = ({ title, backButton, headerAction, actions, children }: Props) => {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top, paddingBottom: bottomInset }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {title !== undefined && (
          <ScreenHeader title={title} backButton={backButton} headerAction={headerAction} />
        )}
        <View className="flex-1">{children}</View>
        {actions ? (
          <View className={`gap-2 px-4 py-3 ${isAboveTabBar ? '' : 'border-t-2 border-divider'}`}>
            {actions}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
};
