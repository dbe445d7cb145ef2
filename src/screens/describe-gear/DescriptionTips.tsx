import { View } from 'react-native';
import { AppText } from '../../components/app-text/AppText';
import { CategoryIcon } from '../../components/category-icon/CategoryIcon';
import { ListRow } from '../../components/list-row/ListRow';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import type { GearCategory } from '../../features/records/types';

const TIPS: { category: GearCategory; title: string; example: string }[] = [
  {
    category: 'camera',
    title: 'Write a sentence or paste a list',
    example: 'I shoot weddings with a Nikon Z8',
  },
  { category: 'lens', title: 'Shorthand is fine', example: 'a7iv, 24-70 2.8, nifty fifty' },
  { category: 'power', title: 'Say how many', example: 'two flashes, batteries x4' },
];

export const DescriptionTips = () => (
  <View>
    <SectionTitle title="Tips" />
    {TIPS.map(({ category, title, example }) => (
      <ListRow
        key={title}
        title={title}
        detail={`"${example}"`}
        leading={<CategoryIcon category={category} />}
      />
    ))}
    <AppText variant="caption" tone="muted" className="py-3">
      The list is made on your phone, so it works offline.
    </AppText>
  </View>
);
