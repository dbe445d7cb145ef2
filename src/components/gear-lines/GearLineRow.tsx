import X from 'lucide-react-native/icons/x';
import type { GearLine } from '../../features/gear/gearLines';
import type { GearCategory } from '../../features/records/types';
import { appendQuantity, joinDetails } from '../../features/text/text';
import { useGearFlag } from '../../hooks/useGearFlag';
import { CategoryIcon } from '../category-icon/CategoryIcon';
import { FLAG_TONES, FlagBadge } from '../flag-badge/FlagBadge';
import { IconButton } from '../icon-button/IconButton';
import { ListRow } from '../list-row/ListRow';

export type DescribedLine = GearLine & {
  name: string;
  category: GearCategory;
  serialText?: string;
  isPacked: boolean;
};

type Props = { line: DescribedLine; onPress(): void; onRemove(): void };

export const GearLineRow = ({ line, onPress, onRemove }: Props) => {
  const { flag, flagText } = useGearFlag(line.gearId);
  return (
    <ListRow
      title={appendQuantity(line.name, line.quantity)}
      detail={joinDetails(
        line.required ? 'Required' : 'Optional',
        line.isPacked && 'Packed',
        line.serialText,
        flagText,
      )}
      detailTone={flag ? FLAG_TONES[flag.kind] : 'muted'}
      leading={<CategoryIcon category={line.category} />}
      trailing={flag && <FlagBadge flag={flag} />}
      action={
        <IconButton
          icon={X}
          label={`Remove ${line.name}`}
          tone="muted"
          className="-mr-3"
          onPress={onRemove}
        />
      }
      onPress={onPress}
    />
  );
};
