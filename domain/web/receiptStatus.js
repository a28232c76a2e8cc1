// The headline of a web receipt. Text for customers is Indonesian.
import { findOpeningPeriod } from "../branches/openingHours.js";
import { getBusinessDate, shiftPeriod } from "../businessDate.js";
import { formatDate, formatPeriod } from "../dateFormat.js";
import { formatSlotHours } from "../deliveries/timeSlot.js";
import { DAY_MS } from "../duration.js";
import { isOrderOverdue } from "../orders/orderStatus.js";
import { getFirstName, hasHonorific } from "../personName.js";

const PROGRESS_DISPLAYS = {
  received: { phrase: "sudah kami terima", illustration: "basket" },
  washing: { phrase: "sedang dicuci", illustration: "washer" },
  washed: { phrase: "selesai dicuci", illustration: "washer" },
  ironing: { phrase: "sedang disetrika", illustration: "iron" },
  ironed: { phrase: "sedang dikemas", illustration: "foldedClothes" },
  ready: { phrase: "menuju outlet", illustration: "truck" },
};

/** Cashiers append phone and house numbers to names, so the name ends before its first digit. */
function formatSalutation(customerName) {
  const firstName = getFirstName(customerName).replace(/[\s+(/,_-]*\d.*/, "");
  if (firstName === "") return "Anda";
  return hasHonorific(firstName) ? firstName : `Kak ${firstName}`;
}

export function formatReceiptTime(date, { timeZone }) {
  return `${formatDate(date, "dateTime", { timeZone, language: "id" })}\u00a0${timeZone}`;
}

function describeOpeningHours(branch, now) {
  if (!branch.openingHours) return "Tunjukkan nota ini saat mengambil";
  const { timeZone } = branch;
  const formatBranchDate = (date, style) => formatDate(date, style, { timeZone, language: "id" });
  const { start, end } = findOpeningPeriod(now, branch);
  if (start <= now) {
    return end - start === DAY_MS
      ? "Buka 24 jam hari ini"
      : `Buka hari ini sampai ${formatBranchDate(end, "time")}`;
  }
  const today = getBusinessDate(now, timeZone);
  const dayNames = { [today]: "hari ini", [shiftPeriod(today, 1)]: "besok" };
  const dayName = dayNames[getBusinessDate(start, timeZone)] ?? formatBranchDate(start, "weekday");
  return `Sedang tutup, buka ${dayName} pukul ${formatBranchDate(start, "time")}`;
}

function describeDueTime(order, { timeZone }, now) {
  if (order.status === "ready") return "Sudah selesai, dan bisa diambil setelah tiba";
  const dueText = `${formatDate(order.dueAt, "weekdayDateTime", { timeZone, language: "id" })}\u00a0${timeZone}`;
  return isOrderOverdue(order, now)
    ? `Maaf, lewat dari estimasi ${dueText}`
    : `Estimasi siap ${dueText}`;
}

function describeWaitingDropoff({ status, slot }) {
  if (status === "failed")
    return "Pengantaran terakhir belum berhasil. Hubungi outlet untuk menjadwalkan ulang.";
  if (!slot) return "Menunggu kurir berangkat";
  return `Jadwal antar ${formatPeriod(slot.date, "weekdayDate", "id")}, ${formatSlotHours(slot)}`;
}

function describeState({ order, branch, dropoff }, now) {
  const { status, timeline } = order;
  if (order.isOpeningDebt && status !== "cancelled") {
    return {
      noun: "Tagihan",
      phrase: "dari catatan lama",
      illustration: "wallet",
      detail: "Hubungi outlet untuk rinciannya",
    };
  }
  if (status === "cancelled" || status === "delivered") {
    const detail = formatReceiptTime(timeline[status].at, branch);
    return status === "cancelled"
      ? { noun: "Pesanan", phrase: "dibatalkan", illustration: "basket", detail }
      : { phrase: "sudah diserahkan", illustration: "shirt", detail: `${detail} · Terima kasih!` };
  }
  if (order.isUnweighed) {
    return {
      phrase: "menunggu ditimbang",
      illustration: "scale",
      detail: "Estimasi siap muncul setelah ditimbang",
    };
  }
  if (dropoff?.status === "en_route") {
    return {
      phrase: "sedang diantar",
      illustration: "scooter",
      detail: `Kurir berangkat ${formatReceiptTime(dropoff.statusChangedAt, branch)}`,
    };
  }
  if (status === "ready" && order.transferId === null) {
    const illustration = "foldedClothes";
    return dropoff
      ? { phrase: "siap diantar", illustration, detail: describeWaitingDropoff(dropoff) }
      : { phrase: "siap diambil", illustration, detail: describeOpeningHours(branch, now) };
  }
  return { ...PROGRESS_DISPLAYS[status], detail: describeDueTime(order, branch, now) };
}

/**
 * Returns `{ subject, phrase, detail, illustration }`. `records` is `{ order, branch, dropoff }`,
 * where `dropoff` is the order's open drop-off or null.
 */
export function describeReceiptStatus(records, now) {
  const { noun = "Cucian", ...description } = describeState(records, now);
  return { subject: `${noun} ${formatSalutation(records.order.customerName)}`, ...description };
}
