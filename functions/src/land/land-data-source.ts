export interface LandDataSource {}
