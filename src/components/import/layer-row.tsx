import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayerSummary } from '@/domain/import/summarize-layers';
import { joinParts } from '@/domain/report/table';
import { SelectionRow } from '../export/selection-row';

interface LayerRowProps {
  layers: LayerSummary[];
  /** Null selects every layer. */
  selectedNames: readonly string[] | null;
  onChange: (selectedNames: string[]) => void;
}

/** Opens the checklist of a file's layers, each with what it holds. */
export function LayerRow({ layers, selectedNames, onChange }: LayerRowProps): ReactElement {
  const { t } = useTranslation();
  const listOtherNames = (names: readonly string[]): string[] =>
    layers.map(({ name }) => name).filter((name) => !names.includes(name));

  function describeLayer({ outlineCount, lineCount, pointCount }: LayerSummary): string {
    return joinParts([
      outlineCount > 0 && t('import.outlineCount', { count: outlineCount }),
      lineCount > 0 && t('import.lineCount', { count: lineCount }),
      pointCount > 0 && t('common.pointCount', { count: pointCount }),
    ]);
  }

  return (
    <SelectionRow
      glyph={Layers}
      title={t('import.layers')}
      options={layers.map((layer) => ({
        value: layer.name,
        label: layer.name,
        description: describeLayer(layer),
      }))}
      excludedValues={selectedNames ? listOtherNames(selectedNames) : []}
      onChange={(excludedNames) => onChange(listOtherNames(excludedNames))}
    />
  );
}
