import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../../components/app-text/AppText';
import { Button } from '../../components/button/Button';
import { Icon } from '../../components/icon/Icon';
import { getLockboxLabel } from '../../components/lockbox-row/LockboxRow';
import { MaskedCode } from '../../components/masked-code/MaskedCode';
import { TextSheet } from '../../components/text-sheet/TextSheet';
import { Viewfinder } from '../../components/viewfinder/Viewfinder';
import type { Shoot } from '../../features/records/types';
import { setLockboxCode } from '../../features/shoots/shootChanges';
import { useCommit } from '../../hooks/useCommit';
import { useLockboxGuard } from '../../hooks/useLockboxGuard';
import { lockboxCodeSchema } from '../../validation/shootSchema';

/** The longest code that fits one line of the large type on a 320 pt screen. */
const MAX_LARGE_CODE_LENGTH = 8;

const GuardedCode = ({ code }: { code: string }) => {
  const { isRevealed, secondsLeft, toggle } = useLockboxGuard();
  const isShort = code.length <= MAX_LARGE_CODE_LENGTH;
  return (
    <Pressable
      role="button"
      aria-label={getLockboxLabel(code, isRevealed)}
      className="active:opacity-60"
      onPress={toggle}
    >
      <Viewfinder className="items-center gap-1 p-5">
        <AppText variant="caption" tone="muted" className="uppercase">
          Lockbox code
        </AppText>
        {isRevealed ? (
          <View className="min-h-[52px] max-w-full justify-center">
            <AppText
              variant={isShort ? 'codeLarge' : 'code'}
              className={`text-center ${isShort ? 'tracking-[6px]' : ''}`}
            >
              {code}
            </AppText>
          </View>
        ) : (
          <MaskedCode isLarge />
        )}
        <View className="flex-row items-center gap-1.5">
          <Icon source={isRevealed ? LockOpen : Lock} size={16} />
          <AppText variant="caption">{isRevealed ? `Hides in ${secondsLeft} s` : 'Tap to reveal'}</AppText>
        </View>
      </Viewfinder>
    </Pressable>
  );
};

export const LockboxPanel = ({ shoot }: { shoot: Shoot }) => {
  const commit = useCommit();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      {shoot.lockboxCode ? (
        <GuardedCode code={shoot.lockboxCode} />
      ) : (
        shoot.state !== 'done' && (
          <Button label="Add lockbox code" icon={Plus} onPress={() => setIsAdding(true)} />
        )
      )}
      {isAdding && (
        <TextSheet
          title="Lockbox code"
          field={{
            label: 'Code',
            isCode: true,
            autoCapitalize: 'none',
            autoCorrect: false,
            autoComplete: 'off',
          }}
          initialText=""
          schema={lockboxCodeSchema}
          onSave={(code) => commit((records) => setLockboxCode(records, shoot.id, code))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
};
