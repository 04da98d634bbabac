import Images from 'lucide-react-native/icons/images';
import LandPlot from 'lucide-react-native/icons/land-plot';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import {
  applyChoice,
  chooseEverything,
  type ContentChoice,
} from '@/application/export/content-choice';
import type { ExportSubject } from '@/application/export/export-subject';
import { listPrivateTexts } from '@/domain/report/content-selection';
import { joinParts } from '@/domain/report/table';
import { getParcelTitle } from '@/domain/shape/shape';
import type { Glyph } from '@/ui/icon';
import { ListGroup } from '@/ui/list-group';
import { SwitchRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import type { Option } from '@/ui/option';
import { NoteSelector } from './note-selector';
import { PhotoSelector } from './photo-selector';
import { SelectionRow } from './selection-row';

interface ContentSelectorProps {
  title: string;
  footnote?: string;
  subject: ExportSubject;
  choice: ContentChoice;
  onChange: (choice: ContentChoice) => void;
  offersNotes?: boolean;
  /** 0 where the document has no photos. */
  maxPhotoCount: number;
  /** The first row. */
  preview?: ReactNode;
}

/** Selects the records of an export, a link or an email. */
export function ContentSelector({
  title,
  footnote,
  subject,
  choice,
  onChange,
  offersNotes = true,
  maxPhotoCount,
  preview,
}: ContentSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const { projectId, parcels, drawings, missingPhotoCount } = subject;
  const everything = chooseEverything(subject);
  const offeredPhotos =
    maxPhotoCount > 0
      ? applyChoice(subject, { ...choice, photoIds: everything.photoIds }).photos
      : [];
  const offeredContent = applyChoice(subject, { ...choice, texts: everything.texts });
  const selectedPhotoIds = offeredContent.photos.map(({ id }) => id);
  const hasNoteRow = offersNotes && listPrivateTexts(offeredContent).length > 0;

  function renderItemRow(rowTitle: string, glyph: Glyph, options: Option<string>[]): ReactNode {
    const rowIds = new Set(options.map(({ value }) => value));
    const otherIds = choice.excludedItemIds.filter((id) => !rowIds.has(id));
    return (
      projectId !== null &&
      options.length > 0 && (
        <SelectionRow
          glyph={glyph}
          title={rowTitle}
          options={options}
          excludedValues={choice.excludedItemIds.filter((id) => rowIds.has(id))}
          onChange={(excludedIds) =>
            onChange({ ...choice, excludedItemIds: [...otherIds, ...excludedIds] })
          }
        />
      )
    );
  }

  function includePhotos(isIncluded: boolean): void {
    onChange({
      ...choice,
      photoIds: offeredPhotos.slice(0, isIncluded ? maxPhotoCount : 0).map(({ id }) => id),
    });
  }

  const parcelOptions = parcels.map(({ id = '', name, lot, snapshot }) => ({
    value: id,
    label: joinParts([name, getParcelTitle(snapshot)]),
    description: joinParts([lot?.name, formatArea(snapshot.areaM2)]),
  }));
  const drawingOptions = drawings.map(({ id, name, lot, points }) => ({
    value: id,
    label: name === '' ? t('shape.untitledDrawing') : name,
    description: joinParts([lot?.name, t('common.pointCount', { count: points.length })]),
  }));

  return (
    <>
      {(projectId !== null || hasNoteRow || offeredPhotos.length > 0) && (
        <ListGroup title={title} footnote={footnote}>
          {preview}
          {renderItemRow(t('common.parcels'), LandPlot, parcelOptions)}
          {renderItemRow(t('common.drawings'), PencilRuler, drawingOptions)}
          {offeredPhotos.length > 0 && (
            <SwitchRow
              glyph={Images}
              title={t('export.includePhotos')}
              description={t('export.selectedCount', {
                selected: selectedPhotoIds.length,
                total: offeredPhotos.length,
              })}
              isChecked={selectedPhotoIds.length > 0}
              onChange={includePhotos}
            />
          )}
          {offeredPhotos.length > 0 && selectedPhotoIds.length > 0 && (
            <PhotoSelector
              photos={offeredPhotos}
              selectedIds={selectedPhotoIds}
              maxCount={maxPhotoCount}
              onChange={(photoIds) => onChange({ ...choice, photoIds })}
            />
          )}
          {hasNoteRow && (
            <NoteSelector
              content={offeredContent}
              selectedTexts={choice.texts}
              onChange={(texts) => onChange({ ...choice, texts })}
            />
          )}
        </ListGroup>
      )}
      {maxPhotoCount > 0 && missingPhotoCount > 0 && (
        <Notice tone="neutral" message={t('export.missingPhotos', { count: missingPhotoCount })} />
      )}
    </>
  );
}
