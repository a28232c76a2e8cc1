import { useTranslation } from "react-i18next";
import { html } from "../../domain/html.js";
import { formatRupiah } from "../../domain/money.js";
import { createA4Document, renderFigures, renderTable } from "../../utils/a4Document.js";
import { useSession } from "../useSession.js";
import { useSharing } from "../useSharing.js";
import { useWageFormatters } from "./useWageFormatters.js";

export function usePayslipSharing(payslip) {
  const { t } = useTranslation();
  const { business } = useSession();
  const { sharePdf, shareText } = useSharing();
  const { formatRange, describeLines, formatEntry, formatStatus } = useWageFormatters();
  const { staffName, entries, wageIdr, carryOverIdr, netIdr } = payslip;
  const heading = `${t("wages.payslip.title")} ${staffName}`;
  const subheading = `${business.name} · ${formatRange(payslip)}`;
  const net = { label: t("wages.payslip.net"), value: formatRupiah(netIdr) };
  const rows = [
    ...describeLines(payslip).map(({ title, detail, amountIdr }) => [
      `${title} (${detail})`,
      amountIdr,
    ]),
    [t("wages.payslip.wage"), wageIdr],
    ...entries.map((entry) => [formatEntry(entry), entry.amountIdr]),
    ...(carryOverIdr > 0 ? [[t("wages.payslip.carryOver"), carryOverIdr]] : []),
  ].map(([label, amountIdr]) => [label, formatRupiah(amountIdr)]);

  function shareAsPdf() {
    const body = html`${renderTable({ title: t("wages.payslip.details"), rows })}
      ${renderFigures([net])}
      <p>${formatStatus(payslip)}</p>`;
    return sharePdf({
      title: `${heading} ${payslip.lastDate}`,
      ...createA4Document({ heading, subheading, body }),
    });
  }

  function shareAsText() {
    const paragraphs = [
      [heading, subheading],
      rows.map((cells) => cells.join(": ")),
      [`${net.label}: ${net.value}`, formatStatus(payslip)],
    ];
    return shareText(paragraphs.map((lines) => lines.join("\n")).join("\n\n"));
  }

  return { shareAsPdf, shareAsText };
}
