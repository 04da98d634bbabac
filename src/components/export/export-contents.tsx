import Crosshair from 'lucide-react-native/icons/crosshair';
import Hash from 'lucide-react-native/icons/hash';
import Images from 'lucide-react-native/icons/images';
import LandPlot from 'lucide-react-native/icons/land-plot';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import type { ExportOptions } from '@/application/export/export-options';
import type { ExportSubject } from '@/application/export/export-subject';
import { EXPORT_FORMATS } from '@/domain/export/export-format';
import { getParcelTitle } from '@/domain/shape/shape';
import { getParcelKey } from '@/domain/parcel/parcel';
import { listNoteTexts } from '@/domain/report/report-notes';
import { ListGroup } from '@/ui/list-group';
import { ListRow, SwitchRow } from '@/ui/list-row';
import { SelectRow } from '@/ui/select-row';
import { SelectionRow } from './selection-row';

interface OptionsProps {
  options: ExportOptions;
  onChange: (changes: Partial<ExportOptions>) => void;
}

function CoordinateSystemRow({ options, onChange }: OptionsProps): ReactElement {
  const { t } = useTranslation();
  const { coordinates } = EXPORT_FORMATS[options.format];
  const title = t('common.coordinateSystem');
  if (coordinates === 'national' || coordinates === 'wgs84') {
    return (
      <ListRow
        glyph={Crosshair}
        title={title}
        description={t(`export.fixedCoordinates.${coordinates}`)}
      />
    );
  }
  return (
    <SelectRow
      glyph={Crosshair}
      title={title}
      options={[
        { value: 'national', label: t('common.nationalGrid') },
        { value: 'wgs84', label: t('common.wgs84') },
      ]}
      value={options.coordinateSystem}
      onChange={(coordinateSystem) => onChange({ coordinateSystem })}
    />
  );
}

/** The options that apply to the selected format. */
export function ExportContents({
  subject,
  options,
  onChange,
}: OptionsProps & { subject: ExportSubject }): ReactElement | null {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const { projectId, parcels, drawings, photos, missingPhotoCount } = subject;
  const isProject = projectId !== null;
  const isReport = options.format === 'pdf';
  const hasCoordinates = EXPORT_FORMATS[options.format].coordinates !== 'none';
  const noteCount = listNoteTexts(subject).length;
  if (!isProject && !hasCoordinates) {
    return null;
  }

  return (
    <ListGroup
      title={t('export.contents')}
      footnote={
        isReport && missingPhotoCount > 0
          ? t('export.missingPhotos', { count: missingPhotoCount })
          : undefined
      }
    >
      {isProject && parcels.length > 0 && (
        <SelectionRow
          glyph={LandPlot}
          title={t('common.parcels')}
          options={parcels.map(({ snapshot }) => ({
            value: getParcelKey(snapshot),
            label: getParcelTitle(snapshot),
            description: formatArea(snapshot.areaM2),
          }))}
          excludedValues={options.excludedParcelKeys}
          onChange={(excludedParcelKeys) => onChange({ excludedParcelKeys })}
        />
      )}
      {isProject && drawings.length > 0 && (
        <SelectionRow
          glyph={PencilRuler}
          title={t('common.drawings')}
          options={drawings.map(({ id, name, points }) => ({
            value: id,
            label: name || t('shape.untitledDrawing'),
            description: t('common.pointCount', { count: points.length }),
          }))}
          excludedValues={options.excludedDrawingIds}
          onChange={(excludedDrawingIds) => onChange({ excludedDrawingIds })}
        />
      )}
      {hasCoordinates && <CoordinateSystemRow options={options} onChange={onChange} />}
      {options.format === 'csv' && (
        <SwitchRow
          glyph={Hash}
          title={t('export.decimalComma')}
          description={t('export.decimalCommaHint')}
          isChecked={options.hasDecimalComma}
          onChange={(hasDecimalComma) => onChange({ hasDecimalComma })}
        />
      )}
      {isReport && noteCount > 0 && (
        <SwitchRow
          glyph={StickyNote}
          title={t('export.includeNotes')}
          description={t('export.noteCount', { count: noteCount })}
          isChecked={options.includesNotes}
          onChange={(includesNotes) => onChange({ includesNotes })}
        />
      )}
      {isReport && photos.length > 0 && (
        <SwitchRow
          glyph={Images}
          title={t('export.includePhotos')}
          description={t('export.photoCount', { count: photos.length })}
          isChecked={options.includesPhotos}
          onChange={(includesPhotos) => onChange({ includesPhotos })}
        />
      )}
    </ListGroup>
  );
}
