import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, use, useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

const ItemCountContext = createContext({ current: 0 });

/** FlashList 2 throws when the layout event of a row arrives after the row has been removed. */
function Cell({ index, onLayout, ...viewProps }: ViewProps & { index: number }): ReactElement {
  const itemCountRef = use(ItemCountContext);
  function handleLayout(event: LayoutChangeEvent): void {
    if (index < itemCountRef.current) {
      onLayout?.(event);
    }
  }
  return <View {...viewProps} onLayout={handleLayout} />;
}

/** A FlashList whose data can safely shrink. */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const itemCount = props.data?.length ?? 0;
  const itemCountRef = useRef(itemCount);
  useLayoutEffect(() => {
    itemCountRef.current = itemCount;
  }, [itemCount]);
  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList CellRendererComponent={Cell} {...props} />
    </ItemCountContext>
  );
}
