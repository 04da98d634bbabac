import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import type { Boundary, BoundaryRing } from '@/domain/geometry/boundary';
import { listRingTitles } from '@/domain/shape/ring-titles';
import { Divider } from '@/ui/list-group';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { VirtualList } from '@/ui/virtual-list';

/** The mounted rows fill this many list heights. */
const WINDOW_SIZE = 7;

interface NumberedListProps<Item> {
  boundary: Boundary;
  listItems: (ring: BoundaryRing) => readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  /** A sheet's pan gesture cancels the scrolling of any list except the sheet's own `FlatList`. */
  isInSheet?: boolean;
}

interface ListEntry<Item> {
  item: Item;
  /** Set on the first item of a ring. */
  heading: string | null;
}

/** A virtualised list of corners or sides, with a heading for each hole and part. */
export function NumberedList<Item>({
  boundary,
  listItems,
  getKey,
  renderRow,
  header,
  footer,
  isInSheet,
}: NumberedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const ringTitles = listRingTitles(boundary, t);
  const entries = boundary.rings.flatMap((ring, ringIndex) =>
    listItems(ring).map((item, index) => ({
      item,
      heading: index === 0 ? ringTitles[ringIndex] : null,
    })),
  );
  const listProps = {
    data: entries,
    keyExtractor: ({ item }: ListEntry<Item>) => getKey(item),
    renderItem: ({ item: { item, heading } }: { item: ListEntry<Item> }) => (
      <>
        {heading !== null && (
          <Text
            role="heading"
            variant="label"
            style={[styles.heading, { backgroundColor: colors.surfaceSunken }]}
          >
            {heading}
          </Text>
        )}
        {renderRow(item)}
      </>
    ),
    ListHeaderComponent: header,
    ListFooterComponent: footer,
    ItemSeparatorComponent: Divider,
  };
  return isInSheet ? (
    <FlatList {...listProps} windowSize={WINDOW_SIZE} />
  ) : (
    <VirtualList {...listProps} />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
