import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { GUTTER } from '../theme/tokens';
import { Divider } from './Divider';

const CONTENT_STYLE = { paddingHorizontal: GUTTER, paddingBottom: GUTTER };

/** Scroll anchoring would hide a row that is inserted at index 0. */
const SCROLL_ANCHORING = { disabled: true };

/** A list of any length, with the gutter and row dividers. It replaces `ScreenBody`. */
export function VirtualList<Item>(listProps: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      contentContainerStyle={CONTENT_STYLE}
      ItemSeparatorComponent={Divider}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...listProps}
    />
  );
}
