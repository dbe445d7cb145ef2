import { View } from 'react-native';
import { AppText } from '../../components/app-text/AppText';
import type { Shoot, ShootState } from '../../features/records/types';
import { hasReachedState, SHOOT_STATE_LABELS } from '../../features/shoots/shootState';

const STAGES: { state: ShootState; label: string }[] = [
  { state: 'planned', label: 'Plan' },
  { state: 'packing', label: 'Pack' },
  { state: 'on_site', label: 'On site' },
  { state: 'wrapping', label: 'Wrap' },
];

export const StageBar = ({ shoot }: { shoot: Shoot }) => (
  <View
    accessible
    role="img"
    aria-label={`Stage: ${SHOOT_STATE_LABELS[shoot.state]}`}
    className="flex-row gap-[3px]"
  >
    {STAGES.map(({ state, label }) => (
      <View key={state} className="flex-1 gap-1">
        <View className={`h-1.5 ${hasReachedState(shoot, state) ? 'bg-foreground' : 'bg-divider'}`} />
        <AppText
          variant="caption"
          tone={shoot.state === state ? 'foreground' : 'muted'}
          maxFontSizeMultiplier={1.2}
          className="text-center uppercase"
        >
          {label}
        </AppText>
      </View>
    ))}
  </View>
);
