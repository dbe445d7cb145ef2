import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Tone } from '../../theme/theme';
import { AppText } from '../app-text/AppText';
import { Icon, type IconSource } from '../icon/Icon';
import { Viewfinder } from '../viewfinder/Viewfinder';

const MAX_LARGE_TITLE_LENGTH = 9;

type Props = { icon: IconSource; title: string; message: string; tone: Tone };

/** The framed outcome of a check. */
export const Verdict = ({ icon, title, message, tone }: Props) => {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Viewfinder tone={tone} className="items-center gap-1 px-4 py-7">
      <Icon source={icon} tone={tone} size={52} />
      <AppText
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'figure'}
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
