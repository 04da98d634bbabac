import { z } from 'zod';
import type { CountryCode } from '../country/country-code';
import { measureDrawing } from '../drawing/measure-drawing';
import type { GridConverter } from '../geodesy/grid-converter';
import { findGrid, type Grid } from '../geodesy/grids';
import { computeBoundary, type Boundary } from '../geometry/boundary';
import { computeGeometryBoundingBox, computePointsBoundingBox } from '../geometry/bounding-box';
import type { BoundingBox, Outline } from '../geometry/geometry-types';
import { parcelReferenceSchema, type Parcel, type ParcelSummary } from '../parcel/parcel';
import type { Drawing, ItemLabel, ProjectItem } from '../project/entities';

/** The route parameters that name a project parcel or drawing, or a viewed or saved parcel. */
export const shapeReferenceSchema = z.union([
  z.object({ itemId: z.uuid() }),
  parcelReferenceSchema,
]);
export type ShapeReference = z.infer<typeof shapeReferenceSchema>;

export type ShapeItem = Pick<ProjectItem, 'id' | 'projectId'> & ItemLabel;

interface ShapeFields {
  /** The route parameters that open this shape on another screen. */
  reference: ShapeReference;
  /** A parcel's reference as people write it, or a drawing's name. */
  title: string;
  /** Null for a drawing outside the national grids. */
  countryCode: CountryCode | null;
  /** The grid of `boundary`. */
  grid: Grid | null;
  boundary: Boundary;
  boundingBox: BoundingBox;
  /** Null for an open drawing, a point list, and a drawing whose sides cross. */
  outline: Outline | null;
  areaM2: number | null;
  /** The sum of all sides. */
  lengthM: number;
  /** The project item; null for a parcel that is in no project. */
  item: ShapeItem | null;
}

export type ParcelShape = ShapeFields & { parcel: Parcel; drawing: null };
export type DrawingShape = ShapeFields & { parcel: null; drawing: Drawing };
/** A parcel or a drawing, with its numbered corners and sides. */
export type Shape = ParcelShape | DrawingShape;

export function getParcelTitle({ nationalReference, inspireId }: ParcelSummary): string {
  return nationalReference ?? inspireId;
}

/** The name that the user gave the item, or else its title. */
export function getShapeName({ item, title }: Shape): string {
  return item?.name ? item.name : title;
}

export function createParcelShape(parcel: Parcel, item: ShapeItem | null): ParcelShape {
  const { countryCode, inspireId, geometry, nationalGeometry, epsgCode } = parcel;
  return {
    reference: item ? { itemId: item.id } : { countryCode, inspireId },
    title: getParcelTitle(parcel),
    countryCode,
    grid: epsgCode === null ? null : findGrid(countryCode, epsgCode),
    boundary: computeBoundary(parcel),
    boundingBox: computeGeometryBoundingBox(geometry),
    outline: { geometry, nationalGeometry, epsgCode },
    areaM2: parcel.areaM2,
    lengthM: parcel.perimeterM,
    item,
    parcel,
    drawing: null,
  };
}

/**
 * A parcel that was found by its position or identifier. It can be in several projects, of which
 * `item` is only one, so its reference names the parcel and other screens ask for the project.
 */
export function createLookedUpShape(parcel: Parcel, item: ShapeItem | null): ParcelShape {
  const { countryCode, inspireId } = parcel;
  return { ...createParcelShape(parcel, item), reference: { countryCode, inspireId } };
}

export function createDrawingShape(
  drawing: Drawing,
  converter: GridConverter | null,
  defaultTitle: string,
): DrawingShape {
  const { boundary, outline, areaM2, lengthM } = measureDrawing(drawing, converter);
  return {
    reference: { itemId: drawing.id },
    title: drawing.name === '' ? defaultTitle : drawing.name,
    countryCode: drawing.grid?.countryCode ?? null,
    grid: converter && boundary.epsgCode !== null ? converter.grid : null,
    boundary,
    boundingBox: computePointsBoundingBox(drawing.points),
    outline,
    areaM2,
    lengthM,
    item: drawing,
    parcel: null,
    drawing,
  };
}
