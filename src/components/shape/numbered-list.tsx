import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native-actions-sheet';
import { Divider } from '@/ui/list-group';

/** The mounted rows fill this many list heights. */
const WINDOW_SIZE = 7;

interface NumberedListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  header: ReactElement;
  /** A sheet's pan gesture cancels the scrolling of any list except the sheet's own `FlatList`. */
  isInSheet?: boolean;
}

/** A virtualised list of corners or sides. */
export function NumberedList<Item extends { number: number }>({
  items,
  renderRow,
  header,
  isInSheet,
}: NumberedListProps<Item>): ReactElement {
  const listProps = {
    data: items,
    keyExtractor: ({ number }: Item) => String(number),
    renderItem: ({ item }: { item: Item }) => renderRow(item),
    ListHeaderComponent: header,
    ItemSeparatorComponent: Divider,
  };
  return isInSheet ? (
    <FlatList {...listProps} windowSize={WINDOW_SIZE} />
  ) : (
    <FlashList {...listProps} />
  );
}
