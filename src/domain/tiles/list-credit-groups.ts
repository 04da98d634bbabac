import type { TFunction } from 'i18next';
import { deduplicateBy } from '../collections';
import { COUNTRY_CODES } from '../country/country-code';
import { listSourceAttributions } from '../parcel/source-attributions';
import { ADDRESS_CREDITS } from '../search/address-credits';
import { GRID_CREDITS, LOCALITY_CREDITS } from './bundled-data-credits';
import { createCadastreCredit } from './layer-attribution';
import type { Credit } from '../licences';
import { MAP_SOURCES, type MapTopic } from './map-sources';
import { STREET_CREDIT } from './street-credit';

export interface LocatedCredit extends Credit {
  /** Present for a source of one country. */
  countryName?: string;
}

export interface CreditGroup {
  title: string;
  footnote?: string;
  credits: LocatedCredit[];
}

function listTopicCredits(topic: MapTopic, t: TFunction): LocatedCredit[] {
  const credits = Object.values(MAP_SOURCES)
    .filter((source) => source.topic === topic)
    .map((source) => {
      const countryCode = COUNTRY_CODES.find((code) =>
        source.regions.every((region) => region.startsWith(code)),
      );
      return { ...source, countryName: countryCode && t(`countries.${countryCode}`) };
    });
  return deduplicateBy(credits, ({ name }) => name);
}

/** Every data source of the app. `timeMs` sets the year in the copyright notices. */
export function listCreditGroups(t: TFunction, timeMs: number): CreditGroup[] {
  const cadastreCredits = listSourceAttributions(timeMs).map((cadastre) => ({
    ...createCadastreCredit(cadastre),
    countryName: t(`countries.${cadastre.countryCode}`),
  }));
  const overlayGroups = (['forests', 'water', 'flood-zones', 'protected-areas'] as const).map(
    (topic) => ({ title: t(`layers.names.${topic}`), credits: listTopicCredits(topic, t) }),
  );
  return [
    { title: t('common.parcels'), credits: cadastreCredits },
    { title: t('licences.imagery'), credits: listTopicCredits('imagery', t) },
    { title: t('licences.streets'), credits: [STREET_CREDIT] },
    ...overlayGroups,
    { title: t('land.planning'), credits: listTopicCredits('planning', t) },
    { title: t('land.elevation'), credits: listTopicCredits('elevation', t) },
    { title: t('land.landValues'), credits: listTopicCredits('land-values', t) },
    { title: t('licences.places'), credits: LOCALITY_CREDITS },
    { title: t('search.addresses'), credits: ADDRESS_CREDITS },
    { title: t('licences.grids'), footnote: t('licences.gridNotice'), credits: GRID_CREDITS },
  ];
}
