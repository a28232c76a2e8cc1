import { formatRupiah } from "../../domain/money.js";
import { UNIT_SYMBOLS } from "../../domain/quantity.js";
import { splitTurnaround } from "../../domain/services/service.js";

export function formatUnitPrice(priceIdr, unit) {
  return `${formatRupiah(priceIdr)}/${UNIT_SYMBOLS[unit]}`;
}

/** Returns "5 hari" for 120 `hours`, and "6 jam" for 6. */
export function formatTurnaround(t, hours) {
  const { count, unit } = splitTurnaround(hours);
  return t(`services.${unit}`, { count });
}

export function formatSpeed(t, { speed, turnaroundHours }) {
  return `${t(`services.speeds.${speed}`)} · ${formatTurnaround(t, turnaroundHours)}`;
}
