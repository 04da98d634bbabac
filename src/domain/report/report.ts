import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { BoundaryComparison } from '../comparison/compare-with-boundary';
import { createFormatters, type Formatters } from '../format/formatters';
import type { GridConverter } from '../geodesy/grid-converter';
import type { Grid } from '../geodesy/grids';
import type { ReadContextTile } from '../plan/context-tile';
import type { ShadedArea } from '../plan/draw-shapes';
import type { LegendEntry } from '../plan/plan-legend';
import { preferencesSchema } from '../preferences';
import type { Attachment, CornerRecord, Note } from '../project/entities';
import type { ShapeSources } from '../shape/load-shapes';
import type { DrawingShape, ParcelShape, Shape } from '../shape/shape';
import type { Schedule } from './schedule';

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const reportSettingsSchema = preferencesSchema
  .pick({ language: true, lengthUnit: true, areaUnit: true, coordDisplay: true })
  .extend({
    /** The phone's IANA zone, in which the server writes dates. An unknown one counts as absent. */
    timeZone: z.string().refine(isTimeZone).optional().catch(undefined),
  });
export type ReportSettings = z.infer<typeof reportSettingsSchema>;

export interface ReportContext extends ReportSettings {
  t: TFunction;
  formatters: Formatters;
}

/** What a renderer needs to draw plans. */
export interface DocumentContext extends ReportContext {
  readContextTile: ReadContextTile;
}

/** `t` must translate into `settings.language`. */
export function createReportContext(settings: ReportSettings, t: TFunction): ReportContext {
  return { ...settings, t, formatters: createFormatters(settings) };
}

export type PhotoReference = Pick<Attachment, 'id' | 'createdAt' | 'caption'>;

export interface ReportPhoto extends PhotoReference {
  url: string;
}

/** The records that a document can contain. */
export interface ReportContent<Photo extends PhotoReference = PhotoReference> extends ShapeSources {
  title: string;
  notes: Note[];
  cornerRecords: CornerRecord[];
  photos: Photo[];
}

export interface ReportComparison extends BoundaryComparison {
  drawing: DrawingShape;
  parcel: ParcelShape;
}

/** The measured content behind every document. */
export interface Report extends Omit<ReportContent<ReportPhoto>, keyof ShapeSources> {
  /** Epoch milliseconds. */
  createdAt: number;
  /** Parcels, then drawings; at least one. A shape's number in the report is its index plus 1. */
  shapes: Shape[];
  /** One for the grid of each shape. */
  converters: ReadonlyMap<Grid | null, GridConverter>;
  schedule: Schedule;
  comparisons: ReportComparison[];
}

export interface Fact {
  label: string;
  value: string;
}

export interface TableColumn {
  label: string;
  /** Relative to the other columns of the table. */
  weight: number;
  /** Right-aligned and never wrapped. */
  isNumeric?: boolean;
}

export interface EmphasizedRow {
  /** A heading has one cell, which spans the table. */
  kind: 'heading' | 'total';
  cells: string[];
  swatchColor?: string;
}

export type TableRow = string[] | EmphasizedRow;

export interface Table {
  title: string;
  /** A table of facts has no column labels, and its first cells head the rows. */
  hasColumnLabels: boolean;
  columns: TableColumn[];
  rows: TableRow[];
}

export interface PlanFigure {
  /** The shapes that the plan is fitted to. */
  subjects: Shape[];
  /** Every shape of the report. Those in the frame are drawn. */
  shapes: Shape[];
  /** Of the first subject's grid. */
  converter: GridConverter | null;
  /** Shows corner numbers and side lengths. */
  isDetailed: boolean;
  description: string;
  hasLocationMap: boolean;
  legend: LegendEntry[];
  shadedAreas?: ShadedArea[];
}

export interface CaptionedPhoto {
  url: string;
  caption: string;
}

/** Translated plain text, which a renderer escapes. It has the same HTML in every medium. */
export type ContentBlock =
  | { type: 'readouts'; facts: Fact[] }
  /** Side by side where they fit. Every printed page of the tables repeats `footnote`. */
  | { type: 'tables'; tables: Table[]; footnote?: string }
  | { type: 'text'; title: string; text: string }
  | { type: 'footnote'; text: string }
  | { type: 'photos'; photos: CaptionedPhoto[] }
  | { type: 'link'; text: string; url: string };

export type ReportBlock = ContentBlock | { type: 'plan'; figure: PlanFigure };

export interface ReportSection {
  /** The summary's heading is the document's title. */
  isSummary?: boolean;
  startsPage?: boolean;
  /** A small line above the heading. */
  overline?: string;
  heading: string;
  blocks: ReportBlock[];
}
