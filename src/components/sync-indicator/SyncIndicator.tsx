import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { type SyncCondition, useSyncSummary } from '../../hooks/useSyncSummary';
import type { Tone } from '../../theme/theme';
import type { IconSource } from '../icon/Icon';
import { IconButton } from '../icon-button/IconButton';

export const SYNC_APPEARANCES: Record<SyncCondition, { icon: IconSource; tone: Tone }> = {
  synced: { icon: CloudCheck, tone: 'muted' },
  waiting: { icon: CloudUpload, tone: 'muted' },
  offline: { icon: CloudOff, tone: 'warning' },
  failing: { icon: CloudAlert, tone: 'warning' },
  signedOut: { icon: CloudOff, tone: 'warning' },
  rejected: { icon: CloudAlert, tone: 'danger' },
};

export const SyncIndicator = () => {
  const navigation = useAppNavigation();
  const { condition, label } = useSyncSummary();
  return (
    <IconButton
      {...SYNC_APPEARANCES[condition]}
      label={`Sync status: ${label}`}
      onPress={() => navigation.navigate('SyncDetails')}
    />
  );
};
