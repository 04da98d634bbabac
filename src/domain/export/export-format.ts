interface FormatDefinition {
  /** Of the file format. Not translated. */
  name: string;
  mime: string;
  /** `selectable`: the user chooses. `none`: the file lists no coordinates. */
  coordinates: 'selectable' | 'national' | 'wgs84' | 'none';
}

/** In picker order. `pdf` is the report, and `csv` the list of corners. */
export const EXPORT_FORMATS = {
  plan: { name: 'PDF', mime: 'application/pdf', coordinates: 'none' },
  pdf: { name: 'PDF', mime: 'application/pdf', coordinates: 'selectable' },
  png: { name: 'PNG', mime: 'image/png', coordinates: 'none' },
  schedule: { name: 'CSV', mime: 'text/csv', coordinates: 'none' },
  dxf: { name: 'DXF', mime: 'application/dxf', coordinates: 'national' },
  shapefile: { name: 'Shapefile', mime: 'application/zip', coordinates: 'selectable' },
  kml: { name: 'KML', mime: 'application/vnd.google-earth.kml+xml', coordinates: 'wgs84' },
  geojson: { name: 'GeoJSON', mime: 'application/geo+json', coordinates: 'wgs84' },
  csv: { name: 'CSV', mime: 'text/csv', coordinates: 'selectable' },
} as const satisfies Record<string, FormatDefinition>;

export type ExportFormat = keyof typeof EXPORT_FORMATS;
export const EXPORT_FORMAT_IDS = Object.keys(EXPORT_FORMATS) as ExportFormat[];
