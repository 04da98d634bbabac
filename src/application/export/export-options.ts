import type { ExportFormat } from '@/domain/export/export-format';
import type { CoordinateSystem } from '@/domain/preferences';
import type { SheetOptions } from '@/domain/report/render-plan-sheets';

export interface ExportOptions extends SheetOptions {
  format: ExportFormat;
  coordinateSystem: CoordinateSystem;
  hasDecimalComma: boolean;
  listsAllCorners: boolean;
  hasImagery: boolean;
}

export function createDefaultExportOptions(coordinateSystem: CoordinateSystem): ExportOptions {
  return {
    format: 'pdf',
    coordinateSystem,
    hasDecimalComma: false,
    listsAllCorners: false,
    hasImagery: true,
  };
}
