import { AppText } from '../app-text/AppText';

type Props = { value: number; total: number };

export const Fraction = ({ value, total }: Props) => (
  <AppText variant="figure">
    {value}
    <AppText variant="figure" tone="muted">
      /{total}
    </AppText>
  </AppText>
);
