import { View } from 'react-native';

const MAX_SEGMENT_COUNT = 24;

/** Rounds down, so that the meter is full only when every item is, but shows any progress. */
export function getSegments(value: number, total: number): boolean[] {
  const segmentCount = Math.max(Math.min(total, MAX_SEGMENT_COUNT), 1);
  const filledCount = value === 0 ? 0 : Math.max(Math.floor((value * segmentCount) / total), 1);
  return Array.from({ length: segmentCount }, (_, index) => index < filledCount);
}

type Props = { value: number; total: number; label: string };

export const Meter = ({ value, total, label }: Props) => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={total}
    aria-valuenow={value}
    className="h-3.5 flex-row gap-[3px]"
  >
    {getSegments(value, total).map((isFilled, index) => (
      <View key={index} className={`flex-1 ${isFilled ? 'bg-foreground' : 'bg-divider'}`} />
    ))}
  </View>
);
