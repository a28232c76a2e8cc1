import { formatRupiah } from "../../domain/money.js";
import { UNIT_SYMBOLS } from "../../domain/quantity.js";
import { HOURS_PER_DAY } from "../../domain/services/service.js";

/** IconTile props for each service unit. */
export const UNIT_TILES = {
  kg: { icon: "basket-outline", tone: "primary" },
  pcs: { icon: "shirt-outline", tone: "violet" },
  m2: { icon: "resize-outline", tone: "aqua" },
};

export function formatUnitPrice(priceIdr, unit) {
  return `${formatRupiah(priceIdr)}/${UNIT_SYMBOLS[unit]}`;
}

/** Returns "5 hari" for 120 `hours`, and "6 jam" for 6. */
export function formatTurnaround(t, hours) {
  const isWholeDays = hours > 0 && hours % HOURS_PER_DAY === 0;
  return isWholeDays
    ? t("services.days", { count: hours / HOURS_PER_DAY })
    : t("services.hours", { count: hours });
}

export function formatSpeed(t, { speed, turnaroundHours }) {
  return `${t(`services.speeds.${speed}`)} · ${formatTurnaround(t, turnaroundHours)}`;
}
