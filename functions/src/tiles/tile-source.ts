export interface TileSource {}
