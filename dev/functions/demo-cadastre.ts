import { computePolygonsArea } from '@/domain/geometry/planar';
import type { Cadastre, CadastreParcel } from '../../functions/src/cadastre/cadastre';
import { combineProviders } from '../../functions/src/cadastre/combine-providers';
import { createLandRegistryProvider } from '../../functions/src/cadastre/land-registry/land-registry-provider';
import type { ParcelProvider } from '../../functions/src/cadastre/parcel-provider';
import { convertSourceParcel, type SourceParcel } from '../../functions/src/cadastre/source-parcel';
import type { ServerContext } from '../../functions/src/server-context';
import { buildBritishSite, buildFrenchSite } from '../demo/demo-sites';

/** Registered areas often come from an older survey than the outline. */
const REGISTERED_AREA_RATIO = 1.012;

function listBritishParcels(): SourceParcel[] {
  const { titles, epsgCode } = buildBritishSite();
  return titles.map((title) => ({ ...title, epsgCode }));
}

function listFrenchParcels(): SourceParcel[] {
  const { titles, epsgCode } = buildFrenchSite();
  return titles.map((title, index) => ({
    ...title,
    epsgCode,
    nationalReference: `41999 ZA ${index + 1}`,
    registeredAreaM2: Math.round(
      computePolygonsArea(title.geometry.coordinates) * REGISTERED_AREA_RATIO,
    ),
  }));
}

/** Answers every query with all its parcels, from which `combineProviders` selects. */
function createMemoryProvider(
  { readGridFile }: ServerContext,
  origin: Pick<ParcelProvider, 'sourceId' | 'countryCode'>,
  listSourceParcels: () => SourceParcel[],
): ParcelProvider {
  let parcels: Promise<CadastreParcel[]> | undefined;
  function loadParcels(): Promise<CadastreParcel[]> {
    parcels ??= Promise.all(
      listSourceParcels().map((parcel) =>
        convertSourceParcel(parcel, { ...origin, hasIdLookup: true }, readGridFile),
      ),
    );
    return parcels;
  }
  return {
    ...origin,
    findAtPoint: loadParcels,
    findById: loadParcels,
    findLinesInBox: async () =>
      (await loadParcels()).flatMap(({ geometry }) => geometry.coordinates.flat()),
    findAround: loadParcels,
  };
}

/**
 * The real store of imported titles, then fakes of the English and French services. The English
 * fake serves the British site where it has not been imported, as in a test's empty database.
 */
export function createDemoCadastre(context: ServerContext): Cadastre {
  return combineProviders([
    createLandRegistryProvider(context),
    createMemoryProvider(
      context,
      { sourceId: 'gb-planning-data', countryCode: 'GB' },
      listBritishParcels,
    ),
    createMemoryProvider(context, { sourceId: 'fr-ign', countryCode: 'FR' }, listFrenchParcels),
  ]);
}
