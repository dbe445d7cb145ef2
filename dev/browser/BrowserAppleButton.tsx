import { Pressable, Text } from 'react-native';
import type { AppleButtonProps } from '../../src/services/apple/appleServices';

export const BrowserAppleButton = ({ color, height, onPress }: AppleButtonProps) => (
  <Pressable
    role="button"
    style={{ height, alignItems: 'center', justifyContent: 'center', backgroundColor: color }}
    onPress={onPress}
  >
    <Text style={{ fontSize: 19, fontWeight: '600', color: color === 'black' ? 'white' : 'black' }}>
      Sign in with Apple
    </Text>
  </Pressable>
);
