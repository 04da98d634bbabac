import type { TFunction } from 'i18next';
import type { z } from 'zod';
import { createFormatters, type Formatters } from '../format/formatters';
import type { Shape } from '../shape/shape';
import type { PlanShape } from '../shape/plan-shape';
import { preferencesSchema } from '../preferences';
import type { Attachment, CornerRecord, Note } from '../project/entities';

export const reportSettingsSchema = preferencesSchema.pick({
  language: true,
  lengthUnit: true,
  areaUnit: true,
  coordDisplay: true,
});
export type ReportSettings = z.infer<typeof reportSettingsSchema>;

export interface ReportContext extends ReportSettings {
  t: TFunction;
  formatters: Formatters;
}

/** `t` must translate into `settings.language`. */
export function createReportContext(settings: ReportSettings, t: TFunction): ReportContext {
  return { ...settings, t, formatters: createFormatters(settings) };
}

export interface ReportPhoto extends Pick<Attachment, 'id' | 'createdAt'> {
  url: string;
}

/** The data behind the PDF, the link page and the email. */
export interface Report {
  title: string;
  /** Epoch milliseconds. */
  createdAt: number;
  /** Parcels, then drawings; at least one. A shape's number in the report is its index plus 1. */
  shapes: Shape[];
  notes: Pick<Note, 'text' | 'updatedAt'>[];
  cornerRecords: CornerRecord[];
  photos: ReportPhoto[];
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

export interface Table {
  title: string;
  /** A table of facts has no column labels, and its first cells head the rows. */
  hasColumnLabels: boolean;
  columns: TableColumn[];
  rows: string[][];
}

export interface PlanFigure {
  shapes: PlanShape[];
  /** Shows corner numbers and side lengths. */
  isDetailed: boolean;
  description: string;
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
  /** A small line above the heading. */
  overline?: string;
  heading: string;
  blocks: ReportBlock[];
}
