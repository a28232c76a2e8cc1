import { formatPeriod } from "../dateFormat.js";
import { html, trustMarkup } from "../html.js";
import { formatRupiah } from "../money.js";

const A4_PAGE_POINTS = { width: 595, height: 842 };
const STYLE_ELEMENT = trustMarkup(`<style>
  body { margin: 36px; font: 11px/1.5 sans-serif; }
  header { border-bottom: 2px solid; text-align: center; overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 18px; }
  h2 { margin: 16px 0 4px; font-size: 13px; }
  p { margin: 0 0 8px; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 3px 4px; border-bottom: 1px dotted; text-align: right; white-space: nowrap; }
  th:first-child, td:first-child { text-align: left; }
  th, .total td { border-bottom: 1px solid; font-weight: bold; }
  footer { display: flex; justify-content: space-around; margin-top: 24px; break-inside: avoid; }
  footer p { width: 160px; height: 72px; border-bottom: 1px solid; text-align: center; }
</style>`);
const FIELD_LABELS = {
  openingIdr: "Saldo awal",
  duesIdr: "Iuran masuk",
  incomeIdr: "Pemasukan lain",
  expenseIdr: "Pengeluaran",
  correctionIdr: "Koreksi",
  closingIdr: "Saldo akhir",
};

function renderRow(label, amountsIdr, isTotal) {
  return html`<tr class="${isTotal && "total"}">
    <td>${label}</td>
    ${amountsIdr.map((amountIdr) => html`<td>${formatRupiah(amountIdr)}</td>`)}
  </tr>`;
}

function renderMonths(statement, fields) {
  const listAmounts = (totals) => fields.map((field) => totals[field]);
  return html`<table>
    <tr>
      <th>Bulan</th>
      ${fields.map((field) => html`<th>${FIELD_LABELS[field]}</th>`)}
    </tr>
    ${statement.months.map((month) => renderRow(formatPeriod(month.period, "month", "id"), listAmounts(month), false))}
    ${renderRow("Jumlah", listAmounts(statement), true)}
  </table>`;
}

/** Returns a yearly `statement` in Indonesian, as `{ title, html, width, height }`. It names no member. */
export function createYearlyStatementDocument(community, statement) {
  const { year, months, arrears } = statement;
  const title = `Laporan Keuangan ${year}`;
  const date = formatPeriod(statement.date, "longDate", "id");
  const hasCorrections = months.some((month) => month.correctionIdr !== 0);
  const fields = Object.keys(FIELD_LABELS).filter(
    (field) => field !== "correctionIdr" || hasCorrections,
  );
  const monthFields = fields.filter((field) => field !== "openingIdr");
  const markup = html`<!doctype html>
    <html lang="id">
      <head>
        <meta charset="utf-8" />
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          <p><strong>${community.name}</strong><br />${community.city}, ${date}</p>
        </header>
        <h2>Ringkasan</h2>
        <table>
          ${fields.map((field) => renderRow(FIELD_LABELS[field], [statement[field]], field === "closingIdr"))}
        </table>
        <h2>Rincian per bulan</h2>
        ${renderMonths(statement, monthFields)}
        <h2>Tunggakan per ${date}</h2>
        <table>
          ${renderRow(`Total dari ${arrears.memberCount} anggota`, [arrears.amountIdr], true)}
        </table>
        <footer>
          <p>Ketua</p>
          <p>Bendahara</p>
        </footer>
      </body>
    </html>`;
  return { title, html: markup, ...A4_PAGE_POINTS };
}
