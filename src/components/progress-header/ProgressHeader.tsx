import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Tone } from '../../theme/theme';
import { AppText } from '../app-text/AppText';
import { Fraction } from '../fraction/Fraction';
import { Meter } from '../meter/Meter';

type Props = {
  value: number;
  total: number;
  /** What `value` counts, such as "packed". */
  unitLabel: string;
  caption: string;
  status?: string;
  statusTone?: Tone;
};

export const ProgressHeader = ({
  value,
  total,
  unitLabel,
  caption,
  status,
  statusTone = 'warning',
}: Props) => {
  const progressLabel = `${value} of ${total} ${unitLabel}`;
  useAnnouncement(progressLabel);
  return (
    <View className="gap-1 px-4 pb-1">
      <View className="flex-row items-end gap-4">
        <Fraction value={value} total={total} />
        <View className="flex-1 pb-2">
          <AppText
            variant="caption"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="text-right"
          >
            {caption}
          </AppText>
          {status ? (
            <AppText variant="caption" tone={statusTone} maxFontSizeMultiplier={1.4} className="text-right">
              {status}
            </AppText>
          ) : null}
        </View>
      </View>
      <Meter value={value} total={total} label={progressLabel} />
    </View>
  );
};
