import Lightbulb from 'lucide-react-native/icons/lightbulb';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '../../components/icon-button/IconButton';
import { Notice } from '../../components/notice/Notice';
import type { GearLine } from '../../features/gear/gearLines';
import { type EssentialCategory, listMissingEssentials } from '../../features/kits/essentials';
import { useRecords } from '../../hooks/useRecords';

const ESSENTIAL_NAMES: Record<EssentialCategory, string> = { media: 'cards', power: 'batteries' };

export const EssentialsHint = ({ lines, onDismiss }: { lines: GearLine[]; onDismiss(): void }) => {
  const missingCategories = useRecords((records) => listMissingEssentials(records, lines));
  if (missingCategories.length === 0) return null;
  const names = missingCategories.map((category) => ESSENTIAL_NAMES[category]).join(' or ');
  return (
    <Notice
      icon={Lightbulb}
      message={`No ${names} in this kit. They are what gets left behind most.`}
      trailing={<IconButton icon={X} label="Dismiss hint" tone="warning" onPress={onDismiss} />}
    />
  );
};
