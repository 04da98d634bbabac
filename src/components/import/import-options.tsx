import FileText from 'lucide-react-native/icons/file-text';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Tag from 'lucide-react-native/icons/tag';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportReviewState } from '@/application/import/use-import-preview';
import { hasErrorCode } from '@/domain/errors/app-error';
import { listSelectableGrids } from '@/domain/import/create-import-drafts';
import { abbreviateValue } from '@/domain/import/imported-shape';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { SelectRow } from '@/ui/select-row';
import { CountryRow } from '../search/country-row';
import { LayerRow } from './layer-row';

interface ImportOptionsProps {
  fileName: string;
  review: ImportReviewState;
  onPickFile: () => void;
}

const POINT_LIST_TYPES = ['points', 'line', 'polygon'] as const;
/** No attribute has an empty name. */
const AUTOMATIC_ATTRIBUTE = '';

/** Shows only the options that can change how the file is read. */
export function ImportOptions({ fileName, review, onPickFile }: ImportOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { choices, updateChoices, layers, attributes, preview, error } = review;
  const grid = preview?.grid;
  const shapes = preview?.result ? preview.readings[preview.result.readingIndex].shapes : [];
  const zones = listSelectableGrids(shapes);
  const dependsOnCountry =
    (review.usesCountryGrids && grid?.countryCode === choices.countryCode) ||
    hasErrorCode(
      error,
      'import-row-outside-grid',
      'import-outside-country',
      'import-grid-unknown',
      'import-grid-local',
    );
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
      {layers.length > 0 && (
        <LayerRow
          layers={layers}
          selectedNames={choices.layerNames}
          onChange={(layerNames) => updateChoices({ layerNames })}
        />
      )}
      {dependsOnCountry && (
        <CountryRow
          value={choices.countryCode}
          onChange={(countryCode) => updateChoices({ countryCode, grid: null, readingIndex: null })}
        />
      )}
      {grid && zones.length > 0 && (
        <SelectRow
          glyph={Grid3x3}
          title={t('coordinateJump.zone')}
          options={zones.map(({ epsgCode, name }, value) => ({
            value,
            label: name,
            description: `EPSG:${epsgCode}`,
          }))}
          value={zones.indexOf(grid)}
          onChange={(index) => updateChoices({ grid: zones[index] })}
        />
      )}
      {attributes.some(({ name }) => name !== 'name') && (
        <SelectRow
          glyph={Tag}
          title={t('import.nameAttribute')}
          options={[
            { value: AUTOMATIC_ATTRIBUTE, label: t('import.automatic') },
            ...attributes.map(({ name, sampleValue }) => ({
              value: name,
              label: name,
              description: abbreviateValue(sampleValue),
            })),
          ]}
          value={choices.nameAttribute ?? AUTOMATIC_ATTRIBUTE}
          onChange={(name) =>
            updateChoices({ nameAttribute: name === AUTOMATIC_ATTRIBUTE ? null : name })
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
          onChange={(pointListType) => updateChoices({ pointListType })}
        />
      )}
    </ListGroup>
  );
}
