export interface ExportAdapters {}
