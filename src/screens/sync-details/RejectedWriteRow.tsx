import X from 'lucide-react-native/icons/x';
import { IconButton } from '../../components/icon-button/IconButton';
import { ListRow } from '../../components/list-row/ListRow';
import { showErrorToast } from '../../components/toast/toast';
import type { SyncWrite } from '../../features/records/types';
import { useAccount } from '../../hooks/useAccount';
import { describeWrite } from './describeWrite';

type Props = { write: SyncWrite; timeLabel: string };

export const RejectedWriteRow = ({ write, timeLabel }: Props) => {
  const { store } = useAccount();
  const title = describeWrite(store.records, write);

  function dismissWrite() {
    try {
      store.dismissRejectedWrite(write.id);
    } catch {
      showErrorToast("Couldn't dismiss this. Your phone may be out of space.");
    }
  }

  return (
    <ListRow
      title={title}
      detail={timeLabel}
      action={
        <IconButton
          icon={X}
          label={`Dismiss: ${title}`}
          tone="muted"
          className="-mr-3"
          onPress={dismissWrite}
        />
      }
    />
  );
};
