import { useTranslation } from "react-i18next";
import { getEnclosingPeriod } from "../../domain/businessDate.js";
import { formatRupiah, MINUS_SIGN } from "../../domain/money.js";
import { formatQuantity } from "../../domain/quantity.js";
import { getItemUnit } from "../../domain/wages/workItems.js";
import { useFormatters } from "../useFormatters.js";

/** Returns the wording that a payslip's screen, PDF and text share. */
export function useWageFormatters() {
  const { t } = useTranslation();
  const { formatPeriod, formatDate } = useFormatters();

  function formatRange({ firstDate, lastDate }) {
    const lastText = formatPeriod(lastDate, "longDate");
    if (firstDate === lastDate) return lastText;
    return lastDate.startsWith(getEnclosingPeriod(firstDate, "month"))
      ? `${Number(firstDate.slice(-2))}–${lastText}`
      : `${formatPeriod(firstDate, "dayMonth")} – ${formatPeriod(lastDate, "date")}`;
  }

  function formatItemQuantity(item, hundredths) {
    const unit = getItemUnit(item);
    const count = hundredths / 100;
    if (unit) return formatQuantity(count, unit);
    return item === "delivery"
      ? t("wages.deliveryCount", { count })
      : t("wages.dayCount", { count });
  }

  function formatCalculation({ item, hundredths, rateIdr, month, monthDayCount }) {
    if (item !== "monthlyBase") {
      return `${formatItemQuantity(item, Math.abs(hundredths))} × ${formatRupiah(rateIdr)}`;
    }
    const dayCount = hundredths / 100;
    return dayCount === monthDayCount
      ? formatPeriod(month, "monthYear")
      : t("wages.proratedBase", {
          month: formatPeriod(month, "month"),
          dayCount,
          monthDayCount,
          rateIdr,
        });
  }

  function describeLine(line) {
    return { ...line, title: t(`wages.items.${line.item}`), detail: formatCalculation(line) };
  }

  function describeCorrection(line) {
    const { title, detail } = describeLine(line);
    const sign = line.hundredths < 0 ? MINUS_SIGN : "+";
    return {
      ...line,
      title: t("wages.correction", { item: title }),
      detail: `${sign}${detail} · ${formatRange(line)}`,
    };
  }

  /** Returns the lines and corrections, each with its `title` and `detail`. */
  function describeLines({ lines, corrections }) {
    return [...lines.map(describeLine), ...corrections.map(describeCorrection)];
  }

  function formatEntry({ kind, date, note }) {
    const title = t(`wages.entries.${kind}`, { date: formatPeriod(date, "dayMonth") });
    return note ? `${title}: ${note}` : title;
  }

  function formatStatus({ paid, voided }) {
    const describeStamp = ({ at, staffName }) => ({
      date: formatDate(at, "date"),
      name: staffName,
    });
    if (voided) return t("wages.payslip.voidedBy", describeStamp(voided));
    return paid ? t("wages.payslip.paidBy", describeStamp(paid)) : t("wages.statuses.draft");
  }

  return { formatRange, formatItemQuantity, describeLines, formatEntry, formatStatus };
}
