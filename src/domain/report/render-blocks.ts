import { markup, type Markup } from '../format/markup';
import type { Language } from '../language';
import type {
  CaptionedPhoto,
  ContentBlock,
  EmphasizedRow,
  Fact,
  PlanFigure,
  ReportSection,
  Table,
} from './report';
import { listColumnFractions } from './table';

/** An SVG over imagery on the link page, and a PNG in an email. */
type RenderFigure = (figure: PlanFigure) => Promise<Markup | null>;

/** On a phone, each row of a table with more columns is shown as a list of labelled values. */
const MAX_NARROW_COLUMN_COUNT = 5;
const NUMERIC_CLASS = markup` class="numeric"`;

function renderReadout({ label, value }: Fact): Markup {
  return markup`<div class="readout"><dt class="overline">${label}</dt><dd>${value}</dd></div>`;
}

function isWideTable({ columns }: Table): boolean {
  return columns.length > MAX_NARROW_COLUMN_COUNT;
}

/** The first cell spans the columns that the others, which are numbers, leave. */
function renderEmphasizedRow(
  { kind, cells: [label, ...values], swatchColor }: EmphasizedRow,
  columnCount: number,
): Markup {
  const swatch = swatchColor && markup`<i class="swatch" style="background: ${swatchColor}"></i>`;
  const valueCells = values.map((value) => markup`<td${NUMERIC_CLASS}>${value}</td>`);
  return markup`<tr class="${kind}"><th scope="${kind === 'heading' ? 'rowgroup' : 'row'}" colspan="${columnCount - values.length}">${swatch}${label}</th>${valueCells}</tr>`;
}

function renderRows(table: Table): Markup[] {
  const attributes = table.columns.map(
    ({ label, isNumeric }) =>
      markup`${isNumeric && NUMERIC_CLASS}${isWideTable(table) && markup` data-label="${label}"`}`,
  );
  const renderCell = (cell: string, index: number): Markup =>
    index === 0
      ? markup`<th scope="row">${cell}</th>`
      : markup`<td${attributes[index]}>${cell}</td>`;
  return table.rows.map((row) =>
    Array.isArray(row)
      ? markup`<tr>${row.map(renderCell)}</tr>`
      : renderEmphasizedRow(row, table.columns.length),
  );
}

function renderTable(table: Table): Markup {
  const columnWidths = listColumnFractions(table).map(
    (fraction) => markup`<col style="width: ${(100 * fraction).toFixed(1)}%">`,
  );
  const columnLabels = table.columns.map(
    ({ label, isNumeric }) => markup`<th scope="col"${isNumeric && NUMERIC_CLASS}>${label}</th>`,
  );
  return markup`<div class="table${isWideTable(table) && ' wide'}"><table>
    <caption>${table.title}</caption>
    <colgroup>${columnWidths}</colgroup>
    ${table.hasColumnLabels && markup`<thead><tr>${columnLabels}</tr></thead>`}
    <tbody>${renderRows(table)}</tbody>
  </table></div>`;
}

function renderPhoto({ url, caption }: CaptionedPhoto): Markup {
  return markup`<figure class="photo"><img src="${url}" alt=""><figcaption>${caption}</figcaption></figure>`;
}

export function renderPlanFigure(picture: Markup, captions: readonly string[]): Markup {
  const lines = captions.map((caption) => markup`<p>${caption}</p>`);
  return markup`<figure class="block plan"><div class="picture">${picture}</div><figcaption>${lines}</figcaption></figure>`;
}

export function renderBlock(block: ContentBlock): Markup {
  switch (block.type) {
    case 'readouts':
      return markup`<dl class="block readouts">${block.facts.map(renderReadout)}</dl>`;
    case 'tables':
      return markup`<div class="block">
        <div class="tables">${block.tables.map(renderTable)}</div>
        ${block.footnote && markup`<p class="footnote">${block.footnote}</p>`}
      </div>`;
    case 'text':
      return markup`<div class="block"><h3>${block.title}</h3><p class="text">${block.text}</p></div>`;
    case 'footnote':
      return markup`<p class="block footnote">${block.text}</p>`;
    case 'photos':
      return markup`<div class="block photos">${block.photos.map(renderPhoto)}</div>`;
    case 'link':
      return markup`<p class="block"><a href="${block.url}">${block.text}</a></p>`;
  }
}

export function renderHeading({ isSummary, overline, heading }: ReportSection): Markup {
  return markup`<div class="block">
    ${overline !== undefined && markup`<p class="overline">${overline}</p>`}
    ${isSummary ? markup`<h1>${heading}</h1>` : markup`<h2>${heading}</h2>`}
  </div>`;
}

/** A section of a document that scrolls. */
export async function renderSection(
  section: ReportSection,
  renderFigure: RenderFigure,
): Promise<Markup> {
  const blocks = await Promise.all(
    section.blocks.map((block) =>
      block.type === 'plan' ? renderFigure(block.figure) : renderBlock(block),
    ),
  );
  return markup`<div class="card">${renderHeading(section)}${blocks}</div>`;
}

interface HtmlDocument {
  language: Language;
  title: string;
  stylesheet: Markup;
  body: Markup | Markup[];
}

export function renderDocument({ language, title, stylesheet, body }: HtmlDocument): string {
  return markup`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>${title}</title>
<style>${stylesheet}</style>
</head>
<body>${body}</body>
</html>`.source;
}
