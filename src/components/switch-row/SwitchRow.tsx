import { View } from 'react-native';
import { ListRow } from '../list-row/ListRow';

type Props = { title: string; detail?: string; value: boolean; onChange(value: boolean): void };

export const SwitchRow = ({ title, detail, value, onChange }: Props) => (
  <ListRow
    role="switch"
    title={title}
    detail={detail}
    isChecked={value}
    trailing={
      <View
        className={`h-7 w-12 justify-center border-2 px-0.5 ${value ? 'items-end border-foreground bg-foreground' : 'items-start border-outline'}`}
      >
        <View className={`h-5 w-5 ${value ? 'bg-background' : 'bg-outline'}`} />
      </View>
    }
    onPress={() => onChange(!value)}
  />
);
