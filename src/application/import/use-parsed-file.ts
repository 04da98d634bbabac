import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { parseImportFile, type ParsedFile } from '@/domain/import/parse-import-file';
import { summarizeLayers, type LayerSummary } from '@/domain/import/summarize-layers';
import { runStepsWithProgress } from '@/domain/steps';
import { createProgressReporter } from '../core/progress';
import { useServices } from '../core/use-services';
import type { ImportFile } from './pick-import-file';

export interface FileContent {
  parsedFile: ParsedFile;
  /** Empty when there is no choice of layers. */
  layers: LayerSummary[];
}

/** Parses `file` once, whatever the user then chooses. Unmounting cancels it. */
export function useParsedFile(
  { id, bytes }: ImportFile,
  onProgress: (fraction: number) => void,
): UseQueryResult<FileContent> {
  const { clock } = useServices();
  return useQuery({
    queryKey: ['import-file', id],
    queryFn: async ({ signal }) => {
      const reportProgress = createProgressReporter(clock, signal, onProgress);
      await reportProgress(0);
      const parsedFile = await runStepsWithProgress(parseImportFile(bytes), reportProgress);
      return {
        parsedFile,
        layers: 'layers' in parsedFile ? summarizeLayers(parsedFile.layers) : [],
      };
    },
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
}
