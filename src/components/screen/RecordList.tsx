import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../theme/theme';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 16 };
// FlashList would otherwise hold the scroll position when a row is added at the top, and hide that row.
const NO_ANCHORING = { disabled: true };

/** The virtualized, padded list of a screen. */
export const RecordList = <Item,>(props: FlashListProps<Item>) => {
  const { colors } = useTheme();
  const { refreshing, onRefresh } = props;
  // The default spinner follows the phone's theme, which can differ from the app's.
  const refreshControl = onRefresh ? (
    <RefreshControl
      refreshing={refreshing ?? false}
      tintColor={colors.foreground}
      colors={[colors.foreground]}
      progressBackgroundColor={colors.surface}
      onRefresh={onRefresh}
    />
  ) : undefined;
  return (
    <FlashList
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      {...props}
    />
  );
};
