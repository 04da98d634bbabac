import type { Credit } from '../licences';

/** Required wherever street data is drawn or quoted. */
export const STREET_CREDIT: Credit = {
  name: 'OpenStreetMap contributors',
  licence: 'ODbL 1.0',
  licenceUrl: 'https://www.openstreetmap.org/copyright',
  notice: '© OpenStreetMap contributors. Protomaps basemap.',
};
