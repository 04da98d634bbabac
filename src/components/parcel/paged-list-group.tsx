import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '@/ui/button';
import { ListGroup } from '@/ui/list-group';

/** A railway or an estate road can have hundreds of neighbours. */
const PAGE_SIZE = 30;

interface PagedListGroupProps<Item> {
  title?: string;
  items: readonly Item[];
  firstPageSize?: number;
  /** Must give the row a key. */
  renderRow: (item: Item, index: number) => ReactElement;
}

/** Empty without items. */
export function PagedListGroup<Item>({
  title,
  items,
  firstPageSize = PAGE_SIZE,
  renderRow,
}: PagedListGroupProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(firstPageSize);
  if (items.length === 0) {
    return null;
  }
  return (
    <ListGroup title={title}>
      {items.slice(0, rowCount).map(renderRow)}
      {items.length > rowCount && (
        <LinkButton
          label={t('parcelPanel.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
