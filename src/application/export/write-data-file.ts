import { strToU8, ZipDeflate } from 'fflate';
import { createDxfEncoder } from '@/domain/export/dxf-encoder';
import type { FileEncoder } from '@/domain/export/file-encoder';
import { createFileName } from '@/domain/export/file-name';
import type { ReportProgress } from '@/domain/shape/load-shapes';
import type { Shape } from '@/domain/shape/shape';
import type { FileWriter } from '../core/file-store';
import { scaleProgress } from '../core/progress';
import { commitOrAbort, writeZip } from '../core/write-stream';

async function streamFile(
  encoder: FileEncoder,
  shapes: readonly Shape[],
  writeBytes: (bytes: Uint8Array) => void,
  reportProgress: ReportProgress,
): Promise<void> {
  writeBytes(strToU8(encoder.header));
  for (const [shapeIndex, shape] of shapes.entries()) {
    for (const chunk of encoder.encodeShape(shape, shapeIndex)) {
      writeBytes(strToU8(chunk));
      await reportProgress(shapeIndex / shapes.length);
    }
  }
  writeBytes(strToU8(encoder.footer));
}

export function writeDataFile(
  writer: FileWriter,
  encoder: FileEncoder,
  shapes: readonly Shape[],
  reportProgress: ReportProgress,
): Promise<void> {
  return commitOrAbort(writer, () =>
    streamFile(encoder, shapes, writer.writeChunk, reportProgress),
  );
}

export function listEpsgCodes(shapes: readonly Shape[]): (number | null)[] {
  return [...new Set(shapes.map((shape) => shape.boundary.epsgCode))];
}

/** A ZIP of one DXF file for each grid, because a DXF file has a single coordinate space. */
export function writeDxfArchive(
  writer: FileWriter,
  title: string,
  shapes: readonly Shape[],
  reportProgress: ReportProgress,
): Promise<void> {
  return writeZip(writer, async (zip) => {
    const epsgCodes = listEpsgCodes(shapes);
    for (const [index, epsgCode] of epsgCodes.entries()) {
      const gridShapes = shapes.filter((shape) => shape.boundary.epsgCode === epsgCode);
      const entry = new ZipDeflate(createFileName(`EPSG-${epsgCode} ${title}`, 'dxf'), {
        level: 1,
      });
      zip.add(entry);
      await streamFile(
        createDxfEncoder(gridShapes),
        gridShapes,
        (bytes) => entry.push(bytes),
        scaleProgress(reportProgress, index / epsgCodes.length, (index + 1) / epsgCodes.length),
      );
      entry.push(new Uint8Array(), true);
    }
  });
}
