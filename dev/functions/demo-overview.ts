import type { Feature, MultiPolygon, Position } from 'geojson';
import { merge, mesh } from 'topojson-client';
import type { GeometryCollection, Polygon, Topology } from 'topojson-specification';
import worldAtlas from 'world-atlas/countries-50m.json';
import { COUNTRY_CODES } from '@/domain/country/country-code';
import { closeRing } from '@/domain/geometry/positions';
import { readGazetteerEntries } from '../../functions/src/search/gazetteer';
import { createRectangle } from '../demo/site-layout';
import { createFeature, type BasemapLayers } from '../demo/vector-tiles';

const MIN_TOWN_POPULATION = 10_000;
const MIN_CITY_POPULATION = 200_000;
/** A town with a third of the population appears one zoom later. */
const ZOOM_0_POPULATION = 70_000_000;

/** A ring that crosses the antimeridian is cut off there. */
function clipAtAntimeridian(ring: Position[]): Position[] {
  return ring.some(([lon]) => lon > 170)
    ? ring.map(([lon, lat]) => [lon < -100 ? 180 : lon, lat])
    : ring;
}

function createSea({ coordinates }: MultiPolygon): Feature {
  const coasts = coordinates
    .map(([exteriorRing]) => clipAtAntimeridian(exteriorRing))
    .filter((ring) => ring.every(([, lat]) => lat > -60));
  const world = closeRing(createRectangle([-180, -85, 180, 85]));
  return createFeature({ type: 'Polygon', coordinates: [world, ...coasts] }, { kind: 'ocean' });
}

async function loadTowns(assetDirectory: string): Promise<Feature[]> {
  const entryLists = await Promise.all(
    COUNTRY_CODES.map((countryCode) => readGazetteerEntries(assetDirectory, countryCode)),
  );
  return entryLists
    .flat()
    .filter(({ population }) => population >= MIN_TOWN_POPULATION)
    .map(({ name, lat, lon, population }) =>
      createFeature(
        { type: 'Point', coordinates: [lon, lat] },
        {
          name,
          kind_detail: population >= MIN_CITY_POPULATION ? 'city' : 'town',
          min_zoom: Math.log(ZOOM_0_POPULATION / population) / Math.log(3),
        },
      ),
    );
}

/** Natural Earth's coasts and borders, and the gazetteer's towns. */
export async function loadOverviewLayers(assetDirectory: string): Promise<BasemapLayers> {
  const topology = worldAtlas as unknown as Topology<{ countries: GeometryCollection }>;
  const { countries } = topology.objects;
  const borders = mesh(topology, countries, (first, second) => first !== second);
  return {
    water: [createSea(merge(topology, countries.geometries as Polygon[]))],
    boundaries: [createFeature(borders, { kind: 'country' })],
    places: await loadTowns(assetDirectory),
  };
}
