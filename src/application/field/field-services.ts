export interface FieldAdapters {}

export interface FieldServices {}
