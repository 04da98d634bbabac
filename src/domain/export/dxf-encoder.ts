import { Dxfier, DxfWriter, MTextAttachmentPoint, point3d, Units } from '@tarikjabiri/dxf';
import { DXF_APPLICATION_NAME } from '../formats/dxf-text';
import {
  computeBoundingBox,
  computeGeometryBoundingBox,
  mergeBoundingBoxes,
} from '../geometry/bounding-box';
import type { BoundingBox } from '../geometry/geometry-types';
import type { Shape } from '../shape/shape';
import { listDrawingPoints } from './attributes';
import {
  addCorner,
  addFinding,
  addOutline,
  addParagraphs,
  addSideLength,
  addTitle,
  DXF_LAYER_COLORS,
  getGridPosition,
  selectTextHeightM,
} from './dxf-entities';
import { splitIntoBatches, type FileEncoder } from './file-encoder';
import { listSourceNotices } from '../shape/source-notices';

/** The header precedes the entities, so it names a next free handle above any that they can take. */
const HANDLE_SEED = 'FFFFFFF';
const VIEW_MARGIN_FACTOR = 1.3;
const MIN_EXTENT_M = 10;
const ATTRIBUTION_HEIGHT_FRACTION = 0.008;

function computeGridBoundingBox(shape: Shape): BoundingBox {
  return shape.outline?.nationalGeometry
    ? computeGeometryBoundingBox(shape.outline.nationalGeometry)
    : computeBoundingBox(shape.boundary.corners.map((corner) => getGridPosition(corner, shape)));
}

function encodeGroups(writeGroups: (dxfier: Dxfier) => void): string {
  const dxfier = new Dxfier();
  writeGroups(dxfier);
  return dxfier.lines.length > 0 ? `${dxfier.stringify()}\n` : '';
}

/** Encodes and releases the entities that were added since the previous call. */
function flushEntities(writer: DxfWriter): string {
  const entities = writer.modelSpace.entities.splice(0);
  return encodeGroups((dxfier) => entities.forEach((entity) => entity.dxfy(dxfier)));
}

function createWriter(shapes: readonly Shape[]): DxfWriter {
  const [west, south, east, north] = mergeBoundingBoxes(shapes.map(computeGridBoundingBox));
  const extentM = Math.max(east - west, north - south, MIN_EXTENT_M);

  const writer = new DxfWriter();
  writer.setUnits(Units.Meters);
  writer.setVariable('$HANDSEED', { 5: HANDLE_SEED });
  writer.setVariable('$EXTMIN', { 10: west, 20: south, 30: 0 });
  writer.setVariable('$EXTMAX', { 10: east, 20: north, 30: 0 });
  writer.document.setViewCenter(point3d((west + east) / 2, (south + north) / 2));
  writer.document.activeVPort.viewHeight = extentM * VIEW_MARGIN_FACTOR;
  writer.document.styleStandard.fontFileName = 'arial.ttf';
  writer.tables.addAppId(DXF_APPLICATION_NAME);
  Object.entries(DXF_LAYER_COLORS).forEach(([name, color]) => writer.addLayer(name, color));

  const heightM = extentM * ATTRIBUTION_HEIGHT_FRACTION;
  addParagraphs(writer, listSourceNotices(shapes), [west, south - 6 * heightM], heightM, {
    layerName: 'ATTRIBUTION',
    attachmentPoint: MTextAttachmentPoint.TopLeft,
  });
  return writer;
}

/**
 * AutoCAD 2007 DXF in grid metres. `shapes` must share one grid. The library numbers handles
 * globally, so finish one file before creating the encoder of the next.
 */
export function createDxfEncoder(shapes: readonly Shape[]): FileEncoder {
  const writer = createWriter(shapes);
  const { header, classes, tables, blocks, objects } = writer.document;
  return {
    header:
      encodeGroups((dxfier) => {
        [header, classes, tables, blocks].forEach((section) => section.dxfy(dxfier));
        dxfier.start('ENTITIES');
      }) + flushEntities(writer),
    *encodeShape(shape) {
      const textHeightM = selectTextHeightM(shape);
      addOutline(writer, shape);
      addTitle(writer, shape, textHeightM);
      shape.findings?.forEach((finding) => addFinding(writer, shape, finding, textHeightM));
      yield flushEntities(writer);
      const points = listDrawingPoints(shape);
      for (const corners of splitIntoBatches(shape.boundary.corners)) {
        for (const corner of corners) {
          addCorner(writer, shape, { corner, point: points[corner.number - 1] }, textHeightM);
        }
        yield flushEntities(writer);
      }
      for (const sides of splitIntoBatches(shape.boundary.sides)) {
        sides.forEach((side) => addSideLength(writer, shape, side, textHeightM));
        yield flushEntities(writer);
      }
    },
    footer: encodeGroups((dxfier) => {
      dxfier.end();
      objects.dxfy(dxfier);
    }),
  };
}
