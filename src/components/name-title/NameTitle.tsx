import { AppText } from '../app-text/AppText';

const MAX_LARGE_LENGTH = 36;

type Props = { name: string; numberOfLines?: number };

/** The name that a screen is about. A long one is set smaller, so that it does not push the rest away. */
export const NameTitle = ({ name, numberOfLines }: Props) => (
  <AppText variant={name.length > MAX_LARGE_LENGTH ? 'heading' : 'title'} numberOfLines={numberOfLines}>
    {name}
  </AppText>
);
