import FileText from 'lucide-react-native/icons/file-text';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createDefaultChoices,
  type ImportChoices,
  type ImportPreview,
} from '@/application/import/use-import-preview';
import { hasErrorCode } from '@/domain/errors/app-error';
import { getGrid } from '@/domain/geodesy/grids';
import { listSelectableGrids } from '@/domain/import/create-import-drafts';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { SelectRow } from '@/ui/select-row';
import { CountryRow } from '../search/country-row';

interface ImportOptionsProps {
  fileName: string;
  /** Undefined when the file was refused with `error`. */
  preview: ImportPreview | undefined;
  error: unknown;
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
  onPickFile: () => void;
}

const POINT_LIST_TYPES = ['points', 'line', 'polygon'] as const;

/** Shows only the options that can change how the file is read. */
export function ImportOptions({
  fileName,
  preview,
  error,
  choices,
  onChange,
  onPickFile,
}: ImportOptionsProps): ReactElement {
  const { t } = useTranslation();
  const grid = preview?.grid;
  const shapes = preview?.reading?.shapes ?? [];
  const zones = listSelectableGrids(shapes).map(({ epsgCode, name }) => ({
    value: epsgCode,
    label: name,
    description: `EPSG:${epsgCode}`,
  }));
  const dependsOnCountry =
    grid?.countryCode === choices.countryCode || hasErrorCode(error, 'import-row-outside-grid');
  const canJoinPoints = shapes.some(
    ({ geometryType, points }) => geometryType === 'points' && points.length > 1,
  );

  return (
    <ListGroup>
      <ListRow
        glyph={FileText}
        title={t('import.file')}
        description={fileName}
        onPress={onPickFile}
      />
      {dependsOnCountry && (
        <CountryRow
          value={choices.countryCode}
          onChange={(countryCode) => onChange(createDefaultChoices(countryCode))}
        />
      )}
      {grid && zones.length > 0 && (
        <SelectRow
          glyph={Grid3x3}
          title={t('coordinateJump.zone')}
          options={zones}
          value={grid.epsgCode}
          onChange={(epsgCode) =>
            onChange({ ...choices, grid: getGrid(grid.countryCode, epsgCode) })
          }
        />
      )}
      {canJoinPoints && (
        <SelectRow
          glyph={Waypoints}
          title={t('import.pointListType')}
          options={POINT_LIST_TYPES.map((value) => ({
            value,
            label: t(`import.pointListTypes.${value}`),
          }))}
          value={choices.pointListType}
          onChange={(pointListType) => onChange({ ...choices, pointListType })}
        />
      )}
    </ListGroup>
  );
}
