import type { LucideIcon } from 'lucide-react-native';
import { type Tone, useTheme } from '../../theme/theme';

/** Import each icon from `lucide-react-native/icons/<name>`, because Metro would bundle all of the index. */
export type IconSource = LucideIcon;

const GRID_SIZE = 24;
const GRID_STROKE_WIDTH = 2;
/** In points. A large icon then has the same line as the category artwork. */
const MAX_STROKE_WIDTH = 4;

type Props = { source: IconSource; tone?: Tone; size?: number };

export const Icon = ({ source: Source, tone = 'foreground', size = 22 }: Props) => (
  <Source
    aria-hidden
    color={useTheme().colors[tone]}
    size={size}
    strokeWidth={Math.min(GRID_STROKE_WIDTH, (MAX_STROKE_WIDTH * GRID_SIZE) / size)}
    strokeLinecap="square"
    strokeLinejoin="miter"
  />
);
