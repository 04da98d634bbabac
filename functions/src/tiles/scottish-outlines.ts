import type { ReadGridFile } from '@/domain/geodesy/grid-converter';
import { getBoundingBoxCenter } from '@/domain/geometry/bounding-box';
import { toLonLatPosition } from '@/domain/geometry/positions';
import { convertToScottishDegrees } from '@/domain/parcel/scottish-correction';
import type { Tile } from '@/domain/tiles/tile-layers';
import type { RasterService } from '../raster/raster-service';
import { getTileBoundingBox, projectIntoTile } from '../raster/tile-math';

/**
 * Registers of Scotland draws its images in the same displaced degrees as its parcels. The result
 * requests a box that is displaced alike, so that the lines in `tile` meet the corrected corners.
 */
export async function alignScottishService(
  service: RasterService,
  tile: Tile,
  readGridFile: ReadGridFile,
): Promise<RasterService> {
  const center = getBoundingBoxCenter(getTileBoundingBox(tile));
  const displacedCenter = await convertToScottishDegrees(center, readGridFile);
  const [centerX, centerY] = projectIntoTile(toLonLatPosition(displacedCenter), tile);
  return {
    ...service,
    createRequest: ({ x, y, z }) =>
      service.createRequest({ x: x + centerX - 0.5, y: y + centerY - 0.5, z }),
  };
}
