import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/ui/layout';
import { SPACING } from '@/ui/tokens';
import { VirtualList } from '@/ui/virtual-list';

interface CardListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
}

export function CardList<Item>({
  items,
  getKey,
  renderCard,
  header,
  footer,
}: CardListProps<Item>): ReactElement {
  return (
    <VirtualList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.card}>{renderCard(item)}</View>}
      // A card that is added at the top must not be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<Column>{header}</Column>}
      ListFooterComponent={<Column style={styles.footer}>{footer}</Column>}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  card: { paddingTop: SPACING.md },
  footer: { paddingVertical: SPACING.lg },
});
