import { markup, type Markup } from '../export/markup';
import type { Language } from '../language';
import type { CaptionedPhoto, Fact, PlanFigure, ReportBlock, ReportSection, Table } from './report';
import { listColumnFractions } from './table';

/** Each medium has its own: to scale on paper, over imagery on a page, a PNG in an email. */
export type RenderFigure = (figure: PlanFigure) => Markup | null;

const NUMERIC_CLASS = markup` class="numeric"`;

function renderReadout({ label, value }: Fact): Markup {
  return markup`<div class="readout"><dt class="overline">${label}</dt><dd>${value}</dd></div>`;
}

function renderRow(cells: string[], { columns }: Table): Markup {
  return markup`<tr>${cells.map((cell, index) =>
    index === 0
      ? markup`<th scope="row">${cell}</th>`
      : markup`<td${columns[index].isNumeric && NUMERIC_CLASS}>${cell}</td>`,
  )}</tr>`;
}

function renderTable(table: Table): Markup {
  const columnWidths = listColumnFractions(table).map(
    (fraction) => markup`<col style="width: ${(100 * fraction).toFixed(1)}%">`,
  );
  const columnLabels = table.columns.map(
    ({ label, isNumeric }) => markup`<th scope="col"${isNumeric && NUMERIC_CLASS}>${label}</th>`,
  );
  return markup`<div class="table"><table>
    <caption>${table.title}</caption>
    <colgroup>${columnWidths}</colgroup>
    ${table.hasColumnLabels && markup`<thead><tr>${columnLabels}</tr></thead>`}
    <tbody>${table.rows.map((cells) => renderRow(cells, table))}</tbody>
  </table></div>`;
}

function renderPhoto({ url, caption }: CaptionedPhoto): Markup {
  return markup`<figure class="photo"><img src="${url}" alt=""><figcaption>${caption}</figcaption></figure>`;
}

export function renderPlanFigure(picture: Markup, captions: readonly string[]): Markup {
  const spans = captions.map((caption) => markup`<span>${caption}</span>`);
  return markup`<figure class="block plan"><div class="picture">${picture}</div><figcaption>${spans}</figcaption></figure>`;
}

export function renderBlock(block: ReportBlock, renderFigure: RenderFigure): Markup | null {
  switch (block.type) {
    case 'plan':
      return renderFigure(block.figure);
    case 'readouts':
      return markup`<dl class="block readouts">${block.facts.map(renderReadout)}</dl>`;
    case 'tables':
      return markup`<div class="block tables">${block.tables.map(renderTable)}</div>`;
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
export function renderSection(section: ReportSection, renderFigure: RenderFigure): Markup {
  const blocks = section.blocks.map((block) => renderBlock(block, renderFigure));
  return markup`<div class="card">${renderHeading(section)}${blocks}</div>`;
}

interface HtmlDocument {
  language: Language;
  title: string;
  stylesheet: Markup;
  body: Markup;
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
