import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { GUTTER } from '../theme/tokens';
import { Divider } from './Divider';

const CONTENT_STYLE = { paddingHorizontal: GUTTER, paddingBottom: GUTTER };

/** Position keeping is meant for chats; here it would hide a row that is added at the top. */
const POSITION_KEEPING = { disabled: true };

/** A list of any length, with the gutter and row dividers. It takes the place of `ScreenBody`. */
export function VirtualList<Item>(listProps: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      contentContainerStyle={CONTENT_STYLE}
      ItemSeparatorComponent={Divider}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={POSITION_KEEPING}
      {...listProps}
    />
  );
}
