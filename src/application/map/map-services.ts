import type { MapViewComponent } from './map-view';

export interface MapAdapters {
  MapView: MapViewComponent;
}

export interface MapServices {}
