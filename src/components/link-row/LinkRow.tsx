import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Icon, type IconSource } from '../icon/Icon';
import { ListRow } from '../list-row/ListRow';

type Props = { title: string; detail?: string; icon?: IconSource; onPress(): void };

/** A row that opens another screen or starts an action. */
export const LinkRow = ({ title, detail, icon, onPress }: Props) => (
  <ListRow
    title={title}
    detail={detail}
    leading={icon && <Icon source={icon} />}
    trailing={<Icon source={ChevronRight} tone="muted" />}
    onPress={onPress}
  />
);
