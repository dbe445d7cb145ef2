import type { LucideIcon } from 'lucide-react-native';
import { type Tone, useTheme } from '../../theme/theme';

/** Import each icon from `lucide-react-native/icons/<name>`, because Metro would bundle all of the index. */
export type IconSource = LucideIcon;

type Props = { source: IconSource; tone?: Tone; size?: number };

export const Icon = ({ source: Source, tone = 'foreground', size = 22 }: Props) => (
  <Source
    aria-hidden
    color={useTheme().colors[tone]}
    size={size}
    strokeLinecap="square"
    strokeLinejoin="miter"
  />
);
