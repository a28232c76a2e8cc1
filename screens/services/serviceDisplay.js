import { formatRupiah } from "../../domain/money.js";
import { UNIT_SYMBOLS } from "../../domain/quantity.js";

/** IconTile props for each service unit. */
export const UNIT_TILES = {
  kg: { icon: "basket-outline", tone: "primary" },
  pcs: { icon: "shirt-outline", tone: "violet" },
  m2: { icon: "resize-outline", tone: "aqua" },
};

export function formatUnitPrice(priceIdr, unit) {
  return `${formatRupiah(priceIdr)}/${UNIT_SYMBOLS[unit]}`;
}
