import Crosshair from 'lucide-react-native/icons/crosshair';
import Hash from 'lucide-react-native/icons/hash';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Ruler from 'lucide-react-native/icons/ruler';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportOptions } from '@/application/export/export-options';
import type { ExportSubject } from '@/application/export/export-subject';
import { useReportQuery } from '@/application/export/use-report-query';
import { EXPORT_FORMATS } from '@/domain/export/export-format';
import { countVertices } from '@/domain/geometry/positions';
import { MAX_LISTED_CORNER_COUNT } from '@/domain/report/describe-corners';
import { listSheetScales } from '@/domain/report/plan-sheet-layout';
import { MAX_SHEET_FIELD_LENGTH } from '@/domain/report/render-plan-sheets';
import { hasShapes } from '@/domain/shape/load-shapes';
import { ListGroup } from '@/ui/list-group';
import { ListRow, SwitchRow } from '@/ui/list-row';
import { SelectRow } from '@/ui/select-row';
import { TextField } from '@/ui/text-field';

interface OptionsProps {
  /** Holds only the selected items. */
  selection: ExportSubject;
  options: ExportOptions;
  onChange: (changes: Partial<ExportOptions>) => void;
}

const AUTOMATIC_SCALE = 'automatic';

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

function ScaleRow({ selection, options, onChange }: OptionsProps): ReactElement {
  const { t } = useTranslation();
  const { data } = useReportQuery(
    ['sheet-scales'],
    selection,
    listSheetScales,
    hasShapes(selection),
  );
  const { automatic = [], selectable = [] } = data ?? {};
  return (
    <SelectRow<number | typeof AUTOMATIC_SCALE>
      glyph={Ruler}
      title={t('planSheet.scale')}
      options={[
        {
          value: AUTOMATIC_SCALE,
          label: [
            t('planSheet.automaticScale'),
            ...automatic.map((denominator) => `1:${denominator}`),
          ].join(' · '),
        },
        ...selectable.map((denominator) => ({ value: denominator, label: `1:${denominator}` })),
      ]}
      value={options.scaleDenominator ?? AUTOMATIC_SCALE}
      onChange={(value) =>
        onChange({ scaleDenominator: value === AUTOMATIC_SCALE ? undefined : value })
      }
    />
  );
}

function hasLongTable({ parcels, drawings }: ExportSubject): boolean {
  return [
    ...parcels.map(({ snapshot }) => countVertices(snapshot.geometry)),
    ...drawings.map(({ points, holes }) => points.length + holes.flat().length),
  ].some((cornerCount) => cornerCount > MAX_LISTED_CORNER_COUNT);
}

/** The options that apply to the selected format. */
export function FormatOptions(props: OptionsProps): ReactElement {
  const { t } = useTranslation();
  const { selection, options, onChange } = props;
  const { format } = options;
  return (
    <>
      <ListGroup>
        {format === 'plan' && <ScaleRow {...props} />}
        {EXPORT_FORMATS[format].coordinates !== 'none' && <CoordinateSystemRow {...props} />}
        {format === 'pdf' && hasLongTable(selection) && (
          <SwitchRow
            glyph={ListOrdered}
            title={t('export.allCorners')}
            description={t('export.allCornersHint')}
            isChecked={options.listsAllCorners}
            onChange={(listsAllCorners) => onChange({ listsAllCorners })}
          />
        )}
        {format === 'png' && (
          <SwitchRow
            glyph={Satellite}
            title={t('export.imagery')}
            isChecked={options.hasImagery}
            onChange={(hasImagery) => onChange({ hasImagery })}
          />
        )}
        {(format === 'csv' || format === 'schedule') && (
          <SwitchRow
            glyph={Hash}
            title={t('export.decimalComma')}
            description={t('export.decimalCommaHint')}
            isChecked={options.hasDecimalComma}
            onChange={(hasDecimalComma) => onChange({ hasDecimalComma })}
          />
        )}
      </ListGroup>
      {format === 'plan' &&
        (['preparedBy', 'reference'] as const).map((field) => (
          <TextField
            key={field}
            label={t(`planSheet.${field}`)}
            value={options[field] ?? ''}
            maxLength={MAX_SHEET_FIELD_LENGTH}
            autoCorrect={false}
            onChangeText={(text) => onChange({ [field]: text })}
          />
        ))}
    </>
  );
}
