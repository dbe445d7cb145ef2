import Lock from 'lucide-react-native/icons/lock';
import { Pressable, View } from 'react-native';
import { AppText } from '../app-text/AppText';
import { FactRow } from '../fact-row/FactRow';
import { Icon } from '../icon/Icon';
import { MaskedCode } from '../masked-code/MaskedCode';

type Props = { code: string; isRevealed: boolean; onPress(): void };

export const getLockboxLabel = (code: string, isRevealed: boolean) =>
  isRevealed ? `Lockbox code ${code}. Hide` : 'Reveal lockbox code';

export const LockboxRow = ({ code, isRevealed, onPress }: Props) => (
  <Pressable
    role="button"
    aria-label={getLockboxLabel(code, isRevealed)}
    className="active:opacity-50"
    onPress={onPress}
  >
    <FactRow label="Lockbox">
      {isRevealed ? (
        <AppText variant="code" className="max-w-full">
          {code}
        </AppText>
      ) : (
        <View className="flex-row items-center gap-3">
          <MaskedCode />
          <Icon source={Lock} tone="muted" size={18} />
        </View>
      )}
    </FactRow>
  </Pressable>
);
