/** The first and last bytes of a JPEG (SOI, EOI) and of a PNG (signature, IEND with its CRC). */
const IMAGE_MARKERS = [
  { header: [0xff, 0xd8, 0xff], trailer: [0xff, 0xd9] },
  { header: [0x89, 0x50, 0x4e, 0x47], trailer: [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82] },
];

/** False for a truncated download and for a captive portal's HTML page. */
export function isCompleteImage(bytes: Uint8Array): boolean {
  return IMAGE_MARKERS.some(
    ({ header, trailer }) =>
      header.every((byte, index) => bytes[index] === byte) &&
      trailer.every((byte, index) => bytes[bytes.length - trailer.length + index] === byte),
  );
}
