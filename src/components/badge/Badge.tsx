import { View } from 'react-native';
import { BORDER_CLASSES, FILL_CLASSES, type Tone } from '../../theme/theme';
import { AppText } from '../app-text/AppText';

type Props = { label: string; tone?: Tone; isFilled?: boolean };

export const Badge = ({ label, tone = 'muted', isFilled = false }: Props) => (
  <View className={`border px-1.5 py-px ${BORDER_CLASSES[tone]} ${isFilled ? FILL_CLASSES[tone] : ''}`}>
    <AppText
      variant="caption"
      tone={isFilled ? 'background' : tone}
      className="uppercase"
      maxFontSizeMultiplier={1.3}
    >
      {label}
    </AppText>
  </View>
);
