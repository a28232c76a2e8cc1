import { create as createQrSymbol } from "qrcode";

/**
 * 31 mm at a thermal printer's 8 dots a millimetre, which gives an address of up to 180 characters
 * 4 dots a module. A multiple of 8, as raster rows require.
 */
export const QR_SIZE_DOTS = 248;
const QUIET_ZONE_MODULES = 4;

/** Returns QR_SIZE_DOTS rows of as many booleans, true for a black dot. */
export function createQrBitmap(content) {
  const { modules } = createQrSymbol(content, { errorCorrectionLevel: "M" });
  const moduleDots = Math.floor(QR_SIZE_DOTS / (modules.size + 2 * QUIET_ZONE_MODULES));
  const marginDots = Math.floor((QR_SIZE_DOTS - modules.size * moduleDots) / 2);
  const moduleIndexes = Array.from({ length: QR_SIZE_DOTS }, (_, dotIndex) =>
    Math.floor((dotIndex - marginDots) / moduleDots),
  );
  const isInSymbol = (index) => index >= 0 && index < modules.size;
  return moduleIndexes.map((row) =>
    moduleIndexes.map(
      (column) => isInSymbol(row) && isInSymbol(column) && Boolean(modules.get(row, column)),
    ),
  );
}
