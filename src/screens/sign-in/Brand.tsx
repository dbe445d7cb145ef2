import { View } from 'react-native';
import { AppText } from '../../components/app-text/AppText';
import { CategoryIcon } from '../../components/category-icon/CategoryIcon';
import { Viewfinder } from '../../components/viewfinder/Viewfinder';

/** `isCompact` leaves room for the form on a short screen. */
export const Brand = ({ isCompact }: { isCompact: boolean }) => (
  <Viewfinder className={`items-center px-4 ${isCompact ? 'mt-3 py-3' : 'mb-3 mt-8 py-8'}`}>
    <View className={`items-center ${isCompact ? 'flex-row gap-3' : ''}`}>
      <CategoryIcon category="camera" size={isCompact ? 40 : 72} />
      <AppText role="heading" variant={isCompact ? 'title' : 'figure'} className="uppercase">
        Kitcall
      </AppText>
    </View>
    <AppText variant={isCompact ? 'caption' : 'body'} tone="muted" className="text-center">
      Pack it all. Bring it all home.
    </AppText>
  </Viewfinder>
);
