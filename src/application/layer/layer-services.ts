export interface LayerServices {}
