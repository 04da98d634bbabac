import type { TFunction } from 'i18next';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentChoice } from '@/application/export/content-choice';
import { listPrivateTexts, type PrivateText } from '@/domain/report/content-selection';
import type { ReportContent } from '@/domain/report/report';
import { joinParts } from '@/domain/report/table';
import { getParcelTitle } from '@/domain/shape/shape';
import { SelectionRow } from './selection-row';

interface NoteSelectorProps {
  /** Holds every text that can be selected. */
  content: ReportContent;
  selectedTexts: ContentChoice['texts'];
  onChange: (selectedTexts: ContentChoice['texts']) => void;
}

function getItemName(
  { parcels, drawings }: ReportContent,
  itemId: string | undefined,
): string | undefined {
  const parcel = parcels.find(({ id }) => id === itemId);
  return parcel
    ? joinParts([parcel.name, getParcelTitle(parcel.snapshot)])
    : drawings.find(({ id }) => id === itemId)?.name;
}

function describeOrigin({ id, kind }: PrivateText, content: ReportContent, t: TFunction): string {
  switch (kind) {
    case 'note':
      return content.title;
    case 'point':
      return joinParts([t('shape.drawingKinds.point'), getItemName(content, id)]);
    case 'caption':
      return t('export.photoCaption');
    case 'corner': {
      const record = content.cornerRecords.find((candidate) => candidate.id === id);
      return joinParts([
        getItemName(content, record?.itemId),
        t('common.cornerNumber', { number: record?.cornerNumber }),
      ]);
    }
  }
}

/** Lists the full text of project notes, corner and point notes, and photo captions. */
export function NoteSelector({
  content,
  selectedTexts,
  onChange,
}: NoteSelectorProps): ReactElement {
  const { t } = useTranslation();
  const texts = listPrivateTexts(content);
  return (
    <SelectionRow
      glyph={StickyNote}
      title={t('common.notes')}
      options={texts.map((text) => ({
        value: text.id,
        label: text.text.trim(),
        description: describeOrigin(text, content, t),
      }))}
      excludedValues={texts
        .filter(({ id, text }) => selectedTexts[id] !== text)
        .map(({ id }) => id)}
      onChange={(excludedIds) =>
        onChange(
          Object.fromEntries(
            texts.filter(({ id }) => !excludedIds.includes(id)).map(({ id, text }) => [id, text]),
          ),
        )
      }
    />
  );
}
