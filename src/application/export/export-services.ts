import type { PlanSize } from '@/domain/plan/plan';

/** A mounted `Svg` of react-native-svg. */
export interface SvgView {
  toDataURL(callback: (pngBase64: string) => void): void;
}

export interface ExportAdapters {
  /** Prints `html` to `path` in `cacheFiles`. `pageSize` is in points. Rejects with `export-print-failed`. */
  printPdf(html: string, path: string, pageSize: PlanSize): Promise<void>;
  /** Resolves to a PNG of the view. Rejects with `export-image-failed`. */
  captureSvg(view: SvgView | null): Promise<Uint8Array>;
  /**
   * Resolves to a base64 JPEG whose longer edge is at most `maxEdgePx`. Rejects with
   * `export-photo-unreadable`.
   */
  readReducedPhoto(uri: string, maxEdgePx: number): Promise<string>;
}
