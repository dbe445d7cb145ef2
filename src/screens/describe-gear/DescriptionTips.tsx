import Hash from 'lucide-react-native/icons/hash';
import List from 'lucide-react-native/icons/list';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';
import { Icon } from '../../components/icon/Icon';
import { ListRow } from '../../components/list-row/ListRow';
import { SectionTitle } from '../../components/section-title/SectionTitle';

const TIPS = [
  { icon: List, title: 'A sentence or a list', detail: 'Type, dictate or paste it' },
  { icon: Zap, title: 'Shorthand is fine', detail: '"a7iv, 24-70, nifty fifty"' },
  { icon: Hash, title: 'Say how many', detail: '"two flashes, batteries x4"' },
];

export const DescriptionTips = () => (
  <View>
    <SectionTitle title="Tips" />
    {TIPS.map(({ icon, title, detail }) => (
      <ListRow
        key={title}
        title={title}
        titleTone="muted"
        detail={detail}
        leading={<Icon source={icon} tone="muted" size={24} />}
      />
    ))}
  </View>
);
