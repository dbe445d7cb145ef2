import Svg, { Path } from 'react-native-svg';
import type { GearCategory } from '../../features/records/types';
import { type Tone, useTheme } from '../../theme/theme';

/** Outlines on a 48 by 48 grid. */
const PATHS: Record<GearCategory, string> = {
  camera:
    'M4 15h10l4-6h12l4 6h10v24H4zM15 26a9 9 0 1 0 18 0a9 9 0 1 0-18 0zM20 26a4 4 0 1 0 8 0a4 4 0 1 0-8 0zM7 11h4M38 20h2',
  lens: 'M11 5h26v7l-3 3v21H14V15l-3-3zM17 36v7h14v-7M14 19h20M14 30h20M11 12h26M19 23v3M24 23v3M29 23v3',
  audio:
    'M18 10a6 6 0 0 1 12 0v12a6 6 0 0 1-12 0zM12 21v1a12 12 0 0 0 24 0v-1M24 34v9M16 43h16M18 13h4M18 19h4',
  lighting: 'M8 11h10l14-7v26l-14-7H8zM18 11v12M13 23v13M13 36l-7 8M13 36l7 8M38 9l5-2M38 17h6M38 25l5 2',
  drone:
    'M17 19h14l2 8H15zM17 21H9v-7M31 21h8v-7M2 13h14M32 13h14M15 27l-4 11M33 27l4 11M20.5 33a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0z',
  power: 'M13 9h22v35H13zM20 9V4h8v5M26 17l-6 10h8l-6 10',
  media: 'M11 4h20l7 7v33H11zM16 9v5M21 9v5M26 9v5M16 26h17v13H16z',
  support: 'M16 4h16v6H16zM32 7l10 5M24 10v6M19 16h10v5H19zM20 21L9 44M28 21l11 23M24 21v21M15 33l9-3 9 3',
  other: 'M4 15h40v26H4zM17 15V8h14v7M4 25h40M13 22v7M35 22v7',
};

type Props = { category: GearCategory; size?: number; tone?: Tone };

export const CategoryIcon = ({ category, size = 36, tone = 'foreground' }: Props) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
    <Path
      d={PATHS[category]}
      fill="none"
      stroke={useTheme().colors[tone]}
      strokeWidth={2}
      strokeLinecap="square"
    />
  </Svg>
);
