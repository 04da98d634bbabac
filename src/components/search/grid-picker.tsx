import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getGrid, listGrids, type Grid } from '@/domain/geodesy/grids';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { getPresetGrid } from '@/domain/search/find-coordinate-matches';
import { ListGroup } from '@/ui/list-group';
import { SelectRow } from '@/ui/select-row';
import { CountryRow } from './country-row';

interface GridPickerProps {
  grid: Grid;
  mapCenter: LatLon;
  onChange: (grid: Grid) => void;
}

export function GridPicker({ grid, mapCenter, onChange }: GridPickerProps): ReactElement {
  const { t } = useTranslation();
  const zones = listGrids(grid.countryCode).map(({ epsgCode, name }) => ({
    value: epsgCode,
    label: name,
    description: `EPSG:${epsgCode}`,
  }));
  return (
    <ListGroup footnote={zones.length > 1 ? undefined : grid.name}>
      <CountryRow
        value={grid.countryCode}
        onChange={(countryCode) => onChange(getPresetGrid(countryCode, mapCenter))}
      />
      {zones.length > 1 && (
        <SelectRow
          glyph={Grid3x3}
          title={t('coordinateJump.zone')}
          options={zones}
          value={grid.epsgCode}
          onChange={(epsgCode) => onChange(getGrid(grid.countryCode, epsgCode))}
        />
      )}
    </ListGroup>
  );
}
