import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import { AppText } from '../app-text/AppText';
import { Icon } from '../icon/Icon';

type Props = { candidates: string[]; onChoose(serial: string): void };

export const SerialChoices = ({ candidates, onChoose }: Props) => (
  <View className="gap-2">
    {candidates.map((serial) => (
      <Pressable
        key={serial}
        role="button"
        aria-label={`Use serial ${serial}`}
        className="min-h-[52px] flex-row items-center gap-3 border-2 border-outline bg-surface py-2 pl-4 pr-2 active:opacity-50"
        onPress={() => onChoose(serial)}
      >
        <AppText variant="code" className="flex-1">
          {serial}
        </AppText>
        <Icon source={ChevronRight} tone="muted" />
      </Pressable>
    ))}
  </View>
);
