import { useWindowDimensions } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Tone } from '../../theme/theme';
import { AppText } from '../app-text/AppText';
import { Icon, type IconSource } from '../icon/Icon';
import { Viewfinder } from '../viewfinder/Viewfinder';

const MAX_LARGE_TITLE_LENGTH = 9;
/** Below this window height the frame shrinks, so that the list under it stays in view. */
const COMPACT_WINDOW_HEIGHT = 700;

type Props = { icon: IconSource; title: string; message: string; tone: Tone };

/** The framed outcome of a check. */
export const Verdict = ({ icon, title, message, tone }: Props) => {
  useAnnouncement(`${title}. ${message}`);
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <Viewfinder tone={tone} className={`items-center gap-1 px-4 ${isCompact ? 'py-3' : 'py-7'}`}>
      <Icon source={icon} tone={tone} size={isCompact ? 28 : 52} />
      <AppText
        role="heading"
        variant={isCompact || title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'figure'}
        tone={tone}
        className="text-center uppercase"
      >
        {title}
      </AppText>
      <AppText tone={tone} className="text-center">
        {message}
      </AppText>
    </Viewfinder>
  );
};
