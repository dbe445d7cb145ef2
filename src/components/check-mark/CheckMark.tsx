import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { BORDER_CLASSES, FILL_CLASSES, type Tone } from '../../theme/theme';
import { Icon, type IconSource } from '../icon/Icon';

type Props = { isChecked: boolean; icon?: IconSource; tone?: Tone };

/** The box of a checkable row. The row itself has the role and the state. */
export const CheckMark = ({ isChecked, icon = Check, tone = 'foreground' }: Props) => (
  <View
    className={`h-7 w-7 items-center justify-center border-2 ${BORDER_CLASSES[tone]} ${isChecked ? FILL_CLASSES[tone] : ''}`}
  >
    {isChecked && <Icon source={icon} tone="background" size={20} />}
  </View>
);
