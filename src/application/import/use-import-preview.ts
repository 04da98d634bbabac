import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { usesCountryGrids } from '@/domain/import/read-import-file';
import { selectLayers } from '@/domain/import/source-layer';
import {
  areLayersWithinLimits,
  summarizeAttributes,
  type AttributeSummary,
  type LayerSummary,
} from '@/domain/import/summarize-layers';
import { createProgressReporter } from '../core/progress';
import { useServices } from '../core/use-services';
import { useMapOrigin } from '../map/use-map-origin';
import {
  createImportPreview,
  type ImportChoices,
  type ImportPreview,
} from './create-import-preview';
import type { ImportFile } from './pick-import-file';
import { useParsedFile } from './use-parsed-file';

export interface ImportReviewState {
  choices: ImportChoices;
  updateChoices(changes: Partial<ImportChoices>): void;
  /** Empty when there is no choice of layers. */
  layers: LayerSummary[];
  /** Those of the selected layers. */
  attributes: AttributeSummary[];
  /** False when every selected layer declares its CRS. */
  usesCountryGrids: boolean;
  /** The previous one stays while a new one is computed. Undefined without a selected layer. */
  preview: ImportPreview | undefined;
  error: Error | null;
  /** The progress of the first preview; null once there is something to show. */
  progressFraction: number | null;
  isUpdating: boolean;
}

/** The progress at which the file has been parsed. */
const PARSED_FRACTION = 0.7;

export function useImportPreview(projectId: string, file: ImportFile): ImportReviewState {
  const services = useServices();
  const { center: mapCenter, countryCode } = useMapOrigin();
  const [progressFraction, setProgressFraction] = useState(0);
  const [userChoices, setUserChoices] = useState<Partial<ImportChoices> | null>(null);
  const {
    data: content,
    error: parseError,
    isPending: isParsing,
  } = useParsedFile(file, (fraction) => setProgressFraction(fraction * PARSED_FRACTION));

  const layers = content?.layers ?? [];
  const choices: ImportChoices = {
    countryCode,
    // Of a whole map, the user wants only a few layers.
    layerNames: areLayersWithinLimits(layers) ? null : [],
    nameAttribute: null,
    grid: null,
    readingIndex: null,
    pointListType: 'points',
    ...userChoices,
  };
  const parsedFile = choices.layerNames?.length === 0 ? undefined : content?.parsedFile;
  const onProgress = (fraction: number): void =>
    setProgressFraction(PARSED_FRACTION + fraction * (1 - PARSED_FRACTION));

  const {
    data: preview,
    error,
    isFetching,
  } = useQuery({
    queryKey: ['import-preview', file.id, choices],
    queryFn: parsedFile
      ? ({ signal }) =>
          createImportPreview(
            services,
            { projectId, fileName: file.fileName, parsedFile, choices, mapCenter },
            createProgressReporter(services.clock, signal, userChoices ? undefined : onProgress),
          )
      : skipToken,
    placeholderData: keepPreviousData,
    // Grids are compared by identity, which structural sharing would not preserve.
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });

  const selectedLayers =
    parsedFile && 'layers' in parsedFile ? selectLayers(parsedFile.layers, choices.layerNames) : [];
  return {
    choices,
    updateChoices: (changes) => setUserChoices({ ...userChoices, ...changes }),
    layers,
    attributes: summarizeAttributes(selectedLayers),
    usesCountryGrids: !parsedFile || usesCountryGrids(parsedFile, choices.layerNames),
    preview: parsedFile && preview,
    error: parseError ?? error,
    progressFraction: isParsing || (isFetching && !userChoices) ? progressFraction : null,
    isUpdating: isFetching,
  };
}
