// Screen tests use the real react-native-maps adapter.
export { createMapAdapters as createTestMapAdapters } from '@/infrastructure/map/create-map-adapters';
