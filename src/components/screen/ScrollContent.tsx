import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ActionBarHeightContext } from './Screen';

// Room under the focused input for its error or hint.
const INPUT_MARGIN = 48;
const CONTENT_STYLE = { flexGrow: 1 };

type Props = { className?: string; children: ReactNode };

/** The scrolling, padded body of a screen. It keeps the focused input above the keyboard and the action bar. */
export const ScrollContent = ({ className = '', children }: Props) => (
  <KeyboardAwareScrollView
    bottomOffset={useContext(ActionBarHeightContext) + INPUT_MARGIN}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="interactive"
    contentContainerStyle={CONTENT_STYLE}
  >
    <View className={`grow px-4 pb-6 ${className}`}>{children}</View>
  </KeyboardAwareScrollView>
);
