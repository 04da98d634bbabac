export interface ProjectAdapters {}

export interface ProjectServices {}
