import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import { findLot, type Lot } from '@/domain/project/lots';
import { getItemAreaM2 } from '@/domain/records/area-items';
import type { GeometryRecord } from '@/domain/records/records';
import { ListGroup } from '@/ui/list-group';
import { ChoiceRow } from '@/ui/list-row';
import { LotBadge } from '@/ui/lot-badge';
import { Notice } from '@/ui/notice';
import { getRecordGlyph, getRecordTitle } from './record-titles';

interface LotItemPickerProps {
  items: GeometryRecord[];
  /** An item in one of these lots shows it, because selecting the item takes it out. */
  otherLots: Lot[];
  value: string[];
  isInvalid: boolean;
  onChange: (itemIds: string[]) => void;
}

export function LotItemPicker({
  items,
  otherLots,
  value,
  isInvalid,
  onChange,
}: LotItemPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();

  function renderItem(item: GeometryRecord): ReactElement {
    const areaM2 = getItemAreaM2(item);
    const isChecked = value.includes(item.id);
    const otherLot = item.lot && findLot(otherLots, item.lot.name);
    return (
      <ChoiceRow
        key={item.id}
        role="checkbox"
        glyph={getRecordGlyph(item)}
        title={getRecordTitle(t, item)}
        description={areaM2 === null ? undefined : formatArea(areaM2)}
        isChecked={isChecked}
        onPress={() =>
          onChange(isChecked ? value.filter((id) => id !== item.id) : [...value, item.id])
        }
      >
        {otherLot && <LotBadge lot={otherLot} />}
      </ChoiceRow>
    );
  }

  return (
    <>
      {isInvalid && <Notice tone="danger" message={t('lot.selectItems')} />}
      <ListGroup title={t('lot.items')} footnote={t('lot.removalHint')}>
        {items.map(renderItem)}
      </ListGroup>
    </>
  );
}
