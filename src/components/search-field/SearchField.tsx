import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '../icon-button/IconButton';
import { TextField } from '../text-field/TextField';

type Props = { label: string; placeholder: string; value: string; onChange(value: string): void };

export const SearchField = ({ label, placeholder, value, onChange }: Props) => (
  <TextField
    isLabelHidden
    label={label}
    icon={Search}
    placeholder={placeholder}
    value={value}
    autoCapitalize="none"
    autoCorrect={false}
    returnKeyType="search"
    trailing={value !== '' && <IconButton icon={X} label="Clear search" onPress={() => onChange('')} />}
    onChangeText={onChange}
  />
);
