interface FormatDefinition {
  /** Not translated. */
  name: string;
  mime: string;
  /** `selectable`: the user chooses. `none`: the file lists no coordinates. */
  coordinates: 'selectable' | 'national' | 'wgs84' | 'none';
}

/** By file name extension, in picker order. */
export const EXPORT_FORMATS = {
  pdf: { name: 'PDF', mime: 'application/pdf', coordinates: 'selectable' },
  png: { name: 'PNG', mime: 'image/png', coordinates: 'none' },
  dxf: { name: 'DXF', mime: 'application/dxf', coordinates: 'national' },
  kml: { name: 'KML', mime: 'application/vnd.google-earth.kml+xml', coordinates: 'wgs84' },
  geojson: { name: 'GeoJSON', mime: 'application/geo+json', coordinates: 'wgs84' },
  csv: { name: 'CSV', mime: 'text/csv', coordinates: 'selectable' },
} as const satisfies Record<string, FormatDefinition>;

export type ExportFormat = keyof typeof EXPORT_FORMATS;
export const EXPORT_FORMAT_IDS = Object.keys(EXPORT_FORMATS) as ExportFormat[];
