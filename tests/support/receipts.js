import { Buffer } from "node:buffer";
import jsQR from "jsqr";
import { PNG } from "pngjs";

const RASTER_COMMAND = "\x1Dv0";
const RASTER_HEADER_LENGTH = 8;
// Initialize, single-byte mode, font, code page, emphasis, alignment, size and cut.
const FORMAT_COMMANDS = /\x1B@|\x1C\.|\x1B[MtEa][\x00-\x02]|\x1D![\x00\x11]|\x1DV\x00\n*$/g;

export function decodePngQrCode(bytes) {
  const { data, width, height } = PNG.sync.read(bytes);
  return jsQR(Uint8ClampedArray.from(data), width, height).data;
}

/** Returns the content of the QR image that `html` embeds. */
export function decodeHtmlQrCode(html) {
  const [, base64] = /src="data:image\/png;base64,([^"]+)"/.exec(html);
  return decodePngQrCode(Buffer.from(base64, "base64"));
}

function decodeRasterQrCode(rasterBytes, width, height) {
  const rgba = Uint8ClampedArray.from({ length: width * height * 4 }, (_, index) => {
    const dotIndex = index >> 2;
    return rasterBytes[dotIndex >> 3] & (0x80 >> (dotIndex % 8)) ? 0 : 255;
  });
  return jsQR(rgba, width, height).data;
}

/**
 * Returns the `{ lines, qrContent }` that a printer makes of ESC/POS `bytes` with one image. Any
 * command outside FORMAT_COMMANDS stays in `lines`.
 */
export function parseEscPos(bytes) {
  const buffer = Buffer.from(bytes);
  const imageStart = buffer.indexOf(RASTER_COMMAND);
  const rowByteCount = buffer.readUInt16LE(imageStart + 4);
  const height = buffer.readUInt16LE(imageStart + 6);
  const imageEnd = imageStart + RASTER_HEADER_LENGTH + rowByteCount * height;
  const rasterBytes = buffer.subarray(imageStart + RASTER_HEADER_LENGTH, imageEnd);
  const text = buffer.toString("latin1", 0, imageStart) + buffer.toString("latin1", imageEnd);
  return {
    lines: text.replace(FORMAT_COMMANDS, "").split("\n"),
    qrContent: decodeRasterQrCode(rasterBytes, rowByteCount * 8, height),
  };
}

export function parseRawBtUrl(url) {
  return parseEscPos(Buffer.from(/^rawbt:base64,(.+)$/.exec(url)[1], "base64"));
}
