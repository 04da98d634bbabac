const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);

/** The printer stores the HTML that it receives, and the photo reducer leaves photos unchanged. */
export function createTestExportAdapters({ cacheFiles, readUri }) {
  return {
    printPdf: (html, path) => cacheFiles.writeFile(path, html),
    captureSvg: async (view) => {
      if (!view?.toDataURL) {
        throw new Error('view must be a mounted Svg');
      }
      return PNG_SIGNATURE;
    },
    readReducedPhoto: async (uri) => Buffer.from(await readUri(uri)).toString('base64'),
  };
}
