import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getGrid, type Grid } from '@/domain/geodesy/grids';
import type { ImportedShape } from '@/domain/import/imported-shape';
import { SelectRow } from '@/ui/select-row';

interface OptionRowProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

const POINT_LIST_TYPES = ['points', 'line', 'polygon'] as const;

export function ZoneRow({
  grids,
  value,
  onChange,
}: OptionRowProps<Grid> & { grids: readonly Grid[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectRow
      glyph={Grid3x3}
      title={t('coordinateJump.zone')}
      options={grids.map(({ name, epsgCode }) => ({
        value: epsgCode,
        label: name,
        description: `EPSG:${epsgCode}`,
      }))}
      value={value.epsgCode}
      onChange={(epsgCode) => onChange(getGrid(value.countryCode, epsgCode))}
    />
  );
}

export function PointListTypeRow(
  props: OptionRowProps<ImportedShape['geometryType']>,
): ReactElement {
  const { t } = useTranslation();
  const options = POINT_LIST_TYPES.map((value) => ({
    value,
    label: t(`import.pointListTypes.${value}`),
  }));
  return (
    <SelectRow glyph={Waypoints} title={t('import.pointListType')} options={options} {...props} />
  );
}
