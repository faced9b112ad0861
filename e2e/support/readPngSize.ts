const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

/** Returns the width and the height from the IHDR chunk of `png`. */
export function readPngSize(png: Buffer) {
  return [png.readUInt32BE(PNG_WIDTH_OFFSET), png.readUInt32BE(PNG_HEIGHT_OFFSET)];
}
