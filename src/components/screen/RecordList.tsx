import { FlashList, type FlashListProps } from '@shopify/flash-list';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 16 };
// FlashList would otherwise hold the scroll position when a row is added at the top, and hide that row.
const NO_ANCHORING = { disabled: true };

/** The virtualized, padded list of a screen. */
export const RecordList = <Item,>(props: FlashListProps<Item>) => (
  <FlashList
    contentContainerStyle={CONTENT_STYLE}
    maintainVisibleContentPosition={NO_ANCHORING}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="on-drag"
    {...props}
  />
);
