export interface OfflineServices {}
