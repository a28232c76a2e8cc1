import { readCommunityExportRows } from "../../../data/community/exports.js";
import * as queries from "../../../data/community/queries.js";
import { voidLedgerPayment } from "../../../domain/community/ledger.js";
import { formatCsv } from "../../../domain/csv.js";
import { createTestCommunity } from "../../support/community.js";
import { listFieldValues } from "../../support/queries.js";

const TODAY = "2026-01-20";

let community;

function listValues(buildQuery, params, fieldName, client = community.manager) {
  return listFieldValues(
    buildQuery(client, {
      communityId: community.id,
      today: TODAY,
      minSettledPeriod: "2026-01",
      ...params,
    }),
    fieldName,
  );
}

async function readCsvLines(client, table) {
  const rows = await readCommunityExportRows(client, {
    communityId: community.id,
    table,
    today: TODAY,
  });
  return formatCsv(rows).slice(1).split("\r\n");
}

beforeAll(async () => {
  community = await createTestCommunity({
    firstPeriod: "2026-01",
    addRecords(builder) {
      const createdAt = new Date("2026-01-05T09:00:00+07:00");
      builder.addMember({ id: "rina", name: "Rina, S.Pd" });
      builder.addMember({ id: "lili", name: "Lili Laundry", isPending: true });
      builder.issueNextDues(createdAt);
      builder.updateAccount("rina", { status: "left" });
      builder.addPayment("melati", { amountIdr: 60000, createdAt });
      builder.addPayment("kenanga", {
        amountIdr: 20000,
        createdAt: new Date("2026-01-06T09:00:00+07:00"),
      });
      const paymentId = builder.addPayment("cemara", {
        amountIdr: 5000,
        createdAt: new Date("2026-02-10T09:00:00+07:00"),
      });
      builder.updateLedger("cemara", (ledger) =>
        voidLedgerPayment(ledger, paymentId, {
          voidedByName: "Dewi",
          voidedAt: new Date("2026-03-02T09:00:00+07:00"),
        }),
      );
      builder.addProof("kenanga", { id: "proof", amountIdr: 30000, createdAt });
      builder.addCashEntry({
        kind: "expense",
        amountIdr: 24500,
        description: "=Spanduk",
        createdAt,
      });
    },
  });
});

test.each([
  ["active", "", ["Cemara Wash", "Kenanga Laundry", "Melati Laundry"]],
  ["active", "laun", ["Kenanga Laundry", "Melati Laundry"]],
  ["active", "003", ["Cemara Wash"]],
  ["active", "081300000103", ["Cemara Wash"]],
  ["open", "", ["Cemara Wash", "Kenanga Laundry", "Melati Laundry", "Rina, S.Pd"]],
  ["open", "rina", ["Rina, S.Pd"]],
  ["admitted", "l", ["Kenanga Laundry", "Melati Laundry"]],
  ["pending", "", ["Lili Laundry"]],
  ["former", "", ["Rina, S.Pd"]],
  ["former", "rina", ["Rina, S.Pd"]],
  ["settled", "", ["Melati Laundry"]],
  ["settled", "mel", ["Melati Laundry"]],
  ["arrears", "", ["Cemara Wash", "Kenanga Laundry", "Rina, S.Pd"]],
  ["arrears", "wash", ["Cemara Wash"]],
])("the %s accounts that match %j are %j", async (filter, searchToken, expectedNames) => {
  expect(await listValues(queries.queryAccounts, { filter, searchToken }, "name")).toEqual(
    expectedNames,
  );
});

test.each([
  ["", ["Cemara Wash", "Kenanga Laundry", "Melati Laundry"]],
  ["cem", ["Cemara Wash"]],
  ["3", ["Cemara Wash"]],
  ["081300000103", []],
])("a member's directory search for %j finds %j", async (searchToken, expectedNames) => {
  expect(
    await listValues(queries.queryDirectory, { searchToken }, "name", community.member),
  ).toEqual(expectedNames);
});

test.each([
  ["all", ["cemara", "kenanga", "melati", "rina"]],
  ["paid", ["melati"]],
  ["unpaid", ["cemara", "kenanga", "rina"]],
])("a run's %s bills belong to %j", async (filter, expectedIds) => {
  expect(
    await listValues(queries.queryRunBills, { runId: "dues-2026-01", filter }, "memberId"),
  ).toEqual(expectedIds);
});

test.each([
  ["bills", [50000]],
  ["payments", [20000]],
  ["paymentProofs", [30000]],
])("a member lists their own %s", async (collectionName, expectedAmounts) => {
  const params = { memberId: "kenanga", collectionName };

  expect(
    await listValues(queries.queryMemberHistory, params, "amountIdr", community.member),
  ).toEqual(expectedAmounts);
});

test("a month's payments are newest first", async () => {
  expect(
    await listValues(queries.queryPeriodPayments, { period: "2026-01" }, "receiptNumber"),
  ).toEqual([2, 1]);
});

test("the matrix export keeps a name with a comma in one cell, and amounts numeric", async () => {
  expect(await readCsvLines(community.manager, "matrix")).toEqual([
    "No.;Anggota;Status;2026-01 dibayar;2026-01 sisa;Sisa tagihan;Tunggakan;Saldo",
    "1;Melati Laundry;Aktif;50000;0;0;0;10000",
    "2;Kenanga Laundry;Aktif;20000;30000;30000;30000;0",
    "3;Cemara Wash;Aktif;0;50000;50000;50000;0",
    "4;Rina, S.Pd;Keluar;0;50000;50000;50000;0",
  ]);
});

test("a member's cash book export has dues as a monthly total, and a running balance", async () => {
  expect(await readCsvLines(community.member, "cashBook")).toEqual([
    "Tanggal;Jenis;Keterangan;Jumlah;Saldo",
    "2026-01;Iuran;Iuran dan tagihan anggota;80000;80000",
    "2026-01-05;Pengeluaran;'=Spanduk;-24500;55500",
    "2026-02;Iuran;Iuran dan tagihan anggota;5000;60500",
    "2026-03-02;Iuran;Koreksi 2026-02: transaksi iuran dibatalkan;-5000;55500",
  ]);
});
