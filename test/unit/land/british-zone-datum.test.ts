import { expect, onTestFinished, test } from 'vitest';
import { findServiceZones } from '../../../functions/src/land/find-zones';
import {
  BRITISH_WOODLAND_SERVICE,
  SCOTTISH_FLOOD_SERVICE,
  SCOTTISH_SSSI_SERVICE,
  WELSH_FLOOD_SERVICE,
  WELSH_SSSI_SERVICE,
} from '../../../functions/src/land/zone-services';
import { createUpstreamClient } from '../../../functions/src/upstream/upstream-client';
import { createGeoJson, SCOTTISH_SQUARE } from '../../support/cadastre-fixtures';
import { createSourceContext } from '../../support/functions/source-context';
import { startSourceServer } from '../../support/functions/source-server';
import { readGridFile } from '../../support/grid-files';
import { convertGridPositions } from '../../support/test-parcels';

const { gridRing, serviceRing } = SCOTTISH_SQUARE;
const PROPERTIES = { risk: 'Flood Zone 3' };

/** A server whose degrees come from the Helmert transformation. */
function answerInRequestedCrs({ query }) {
  return (query.outSR ?? query.srsName).endsWith('27700')
    ? {
        body: createGeoJson([[PROPERTIES, gridRing]], {
          crs: { properties: { name: 'EPSG:27700' } },
        }),
      }
    : { body: createGeoJson([[PROPERTIES, serviceRing]]) };
}

test.each([
  BRITISH_WOODLAND_SERVICE,
  SCOTTISH_FLOOD_SERVICE,
  SCOTTISH_SSSI_SERVICE,
  WELSH_FLOOD_SERVICE,
  WELSH_SSSI_SERVICE,
])('positions the zones of $id with OSTN15', async (service) => {
  const server = await startSourceServer(answerInRequestedCrs);
  onTestFinished(() => server.stop());
  const client = createUpstreamClient(createSourceContext(server));
  const [{ lat, lon }] = await convertGridPositions([gridRing[0]]);

  const [zone] = await findServiceZones(client, service, [lon, lat, lon, lat], readGridFile);

  expect(zone.geometry.coordinates[0][0][0]).toEqual([
    expect.closeTo(lon, 7),
    expect.closeTo(lat, 7),
  ]);
});
