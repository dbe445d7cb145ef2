import { View } from 'react-native';
import type { Progress } from '../../features/tasks/Task';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../app-text/AppText';
import { Meter } from '../meter/Meter';

type Props = { label: string; progress: Progress | undefined };

/** Takes the position of a screen's main button while long work runs. */
export const ProgressMeter = ({ label, progress }: Props) => {
  useAnnouncement(label);
  return (
    <View className="min-h-[52px] justify-center gap-1.5">
      <AppText tone="muted">
        {progress ? `${label}: ${progress.doneCount} of ${progress.totalCount}` : label}
      </AppText>
      <Meter label={label} value={progress?.doneCount ?? 0} total={progress?.totalCount ?? 1} />
    </View>
  );
};
