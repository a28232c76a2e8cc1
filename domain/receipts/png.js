// The PNG renderers of `qrcode` need a canvas or Node's zlib, and a phone has neither.
import { splitIntoChunks, sumBy } from "../collections.js";

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
// Bit depth 1, greyscale, and the default compression, filter and interlace methods.
const MONOCHROME_FORMAT = [1, 0, 0, 0, 0];
const NO_FILTER = 0;
const ZLIB_HEADER = [0x78, 0x01];
const FINAL_STORED_BLOCK = 1;
const CRC_POLYNOMIAL = 0xedb88320;
const ADLER_MODULUS = 65521;

function encodeUint32(value) {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}

function calculateCrc32(bytes) {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit += 1) crc = (crc >>> 1) ^ (crc & 1 ? CRC_POLYNOMIAL : 0);
  }
  return ~crc;
}

function calculateAdler32(bytes) {
  let low = 1;
  let high = 0;
  for (const byte of bytes) {
    low = (low + byte) % ADLER_MODULUS;
    high = (high + low) % ADLER_MODULUS;
  }
  return (high << 16) | low;
}

/** Wraps at most 65,535 `bytes` in a zlib stream of one uncompressed block. */
function encodeZlib(bytes) {
  const length = [bytes.length & 0xff, bytes.length >>> 8];
  const blockHeader = [FINAL_STORED_BLOCK, ...length, ...length.map((byte) => byte ^ 0xff)];
  return [...ZLIB_HEADER, ...blockHeader, ...bytes, ...encodeUint32(calculateAdler32(bytes))];
}

function encodeChunk(type, bytes) {
  const body = [...Array.from(type, (character) => character.charCodeAt(0)), ...bytes];
  return [...encodeUint32(bytes.length), ...body, ...encodeUint32(calculateCrc32(body))];
}

function encodeScanline(row) {
  const bitValues = row.map((isBlack, index) => (isBlack ? 0 : 0x80 >>> (index % 8)));
  return [NO_FILTER, ...splitIntoChunks(bitValues, 8).map((bits) => sumBy(bits, Number))];
}

/** Returns the PNG bytes of `bitmap`: rows of booleans, true for a black pixel. */
export function encodePng(bitmap) {
  const size = [...encodeUint32(bitmap[0].length), ...encodeUint32(bitmap.length)];
  return [
    ...SIGNATURE,
    ...encodeChunk("IHDR", [...size, ...MONOCHROME_FORMAT]),
    ...encodeChunk("IDAT", encodeZlib(bitmap.flatMap(encodeScanline))),
    ...encodeChunk("IEND", []),
  ];
}
