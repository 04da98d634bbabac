import { Platform } from 'react-native';
import type Svg from 'react-native-svg';
import type { CoreAdapters } from '@/application/core/core-services';
import type { ExportAdapters, SvgView } from '@/application/export/export-services';
import { AppError } from '@/domain/errors/app-error';
import { IMAGE_WIDTH_PX } from '@/domain/report/plan-image';
import { captureSvg } from '@/infrastructure/export/capture-svg';
import { createExportAdapters } from '@/infrastructure/export/create-export-adapters';

/** A page cannot print to a file, so the preview opens the report in a tab and exports nothing. */
async function openReportInTab(html: string): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  throw new AppError('export-cancelled', 'the browser preview has no PDF printer');
}

/** A browser captures an SVG at its size on the screen, unless it is given another. */
function captureAtFullSize(view: SvgView | null): Promise<Uint8Array> {
  const svg = view as Svg;
  const [, , width, height] = String(svg.props.viewBox).split(' ').map(Number);
  const size = { width: IMAGE_WIDTH_PX, height: (IMAGE_WIDTH_PX * height) / width };
  return captureSvg({ toDataURL: (callback) => svg.toDataURL(callback, size) });
}

export async function createDevExportAdapters(core: CoreAdapters): Promise<ExportAdapters> {
  const adapters = createExportAdapters(core);
  return Platform.OS === 'web'
    ? { ...adapters, printPdf: openReportInTab, captureSvg: captureAtFullSize }
    : adapters;
}
