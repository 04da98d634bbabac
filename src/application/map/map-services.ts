export interface MapAdapters {}

export interface MapServices {}
