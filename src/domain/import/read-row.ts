import { createUnsupportedCrsError, listGrids, type Grid } from '../geodesy/grids';
import { assertSupportedCrs, DEGREES_CRS, findOlderDatumName, resolveCrsName } from './file-crs';
import {
  readCoordinateCells,
  type CellFormat,
  type CellReading,
  type CoordinateColumns,
} from './point-cells';
import { listColumnIndexes, type PointTable } from './point-table';
import type { TableRow } from './read-table';

/** Such as `33U` alone in a cell, `X_UTM30` or `ETRS89 / UTM zone 33N`. */
const UTM_ZONE = /^(\d\d) ?[a-z]?$|utm[ _-]?(?:zon[ae])?[ _-]?(\d\d)(?!\d)/im;

/** `description` has the row's zone cells and the coordinate headings, one on each line. */
function listDescribedGrids({ countryCode }: PointTable, description: string): readonly Grid[] {
  const datumName = findOlderDatumName(description);
  if (datumName) {
    throw createUnsupportedCrsError(datumName);
  }
  const [, cellZone, namedZone] = UTM_ZONE.exec(description) ?? [];
  const grids = listGrids(countryCode);
  const zoneGrids = grids.filter(({ definition }) =>
    definition.includes(`+zone=${cellZone ?? namedZone} `),
  );
  return zoneGrids.length > 0 ? zoneGrids : grids;
}

/** A row's grid values are in the CRS that it or the header names, or else in the country's grids. */
export function createRowReader(
  table: PointTable,
  columns: CoordinateColumns,
): (row: TableRow) => CellReading {
  const { countryCode, thousandsSeparator, headings, roles } = table;
  const { notation, square, eastIndex, northIndex } = columns;
  const epsgIndex = roles.indexOf('epsg');
  const zoneIndexes = listColumnIndexes(table, 'zone');
  const formatsByKey = new Map<string, CellFormat>();

  function resolveCrs(epsgCell: string, zoneCells: string): CellFormat['crs'] {
    if (square || notation === 'grid-reference') {
      return { grids: listGrids('GB') };
    }
    if (columns.grids || columns.isBesideGridValues) {
      return { grids: columns.grids ?? [] };
    }
    const crs = epsgCell ? resolveCrsName(epsgCell.replace(/^(?=\d)/, 'EPSG:')) : DEGREES_CRS;
    assertSupportedCrs(crs);
    const description = [zoneCells, headings[eastIndex], headings[northIndex]].join('\n');
    return crs === DEGREES_CRS ? { grids: listDescribedGrids(table, description) } : crs;
  }

  return ({ cells }) => {
    const epsgCell = cells[epsgIndex] ?? '';
    const zoneCells = zoneIndexes.map((index) => cells[index]).join('\n');
    const key = `${epsgCell}\n${zoneCells}`;
    const format = formatsByKey.get(key) ?? {
      countryCode,
      thousandsSeparator,
      crs: resolveCrs(epsgCell, zoneCells),
    };
    formatsByKey.set(key, format);
    return readCoordinateCells(cells, columns, format);
  };
}
