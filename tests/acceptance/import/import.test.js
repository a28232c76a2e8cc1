import { startImport } from "../../../data/imports/commands.js";
import { sumTotals } from "../../../domain/reports/totals.js";
import { expectText, fill, findLabel, press, renderApp } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { createTestCommunity } from "../../support/community.js";
import { createStartInput, importFile } from "../../support/imports.js";
import { openScreen } from "../../support/openScreen.js";
import { createCsvSource, createFileSource } from "../../support/spreadsheets.js";
import { addCashSession, addCustomer, addPayment } from "../../support/trading.js";
import { waitUntil } from "../../support/waitUntil.js";

const LINES = [
  "NAMA PELANGGAN;No. WA;Hutang;Saldo",
  "Tono;0813-0000-0001;Rp 24.500;",
  "Asrama Putri;;1.200.000;150.000",
  "Bu Ani;8,13E+10;;",
];

let business;

beforeEach(async () => {
  business = await createTestBusiness();
});

async function pickFile({ device }, source) {
  device.documents.setDocument(source);
  await press("Pilih berkas");
}

async function pasteLines(lines) {
  await press("Tempel baris");
  await fill("Baris dari spreadsheet", lines.join("\n"));
  await press("Periksa");
}

async function readTotals(kind) {
  const summaries = (await business.list("summaries")).filter((summary) => summary.kind === kind);
  return sumTotals(summaries.map(({ totals }) => totals));
}

test("a new owner imports customers from the checklist, and gets the file's totals", async () => {
  const app = await renderApp(business.owner);
  await press("Impor pelanggan dari Excel");
  await pickFile(app, createCsvSource(LINES));
  await expectText("Rp1.224.500");
  await expectText("Nomor 8,13E+10 terpotong oleh Excel");
  expect(await business.list("imports")).toEqual([]);

  await press("Impor 2 pelanggan");
  await expectText("Impor selesai");
  await press("Lihat pelanggan");

  await expectText("Asrama Putri");
  expect(await readTotals("receivables")).toEqual({ balanceIdr: 1224500, orderCount: 2 });
  expect(await readTotals("prepaid")).toEqual({ depositIdr: 150000 });
});

test("only collecting an opening debt is revenue, and nothing is a sale, work or an exception", async () => {
  const { importId } = await importFile(business.owner, { lines: LINES });
  const orderId = `${importId}-2`;
  await openScreen(business.owner, "OrderDetail", { orderId });
  await expectText("Piutang lama");
  expect(await readTotals("day")).toEqual({ prepaid: { opening: { depositIdr: 150000 } } });

  await addPayment(business.owner, { orderId, sessionId: await addCashSession(business.owner) });

  await waitUntil(async () =>
    expect(await readTotals("receivables")).toEqual({ balanceIdr: 1200000, orderCount: 1 }),
  );
  const dayTotals = await readTotals("day");
  expect(dayTotals.revenueIdr).toBe(24500);
  expect(dayTotals).not.toHaveProperty("salesIdr");
  expect(await readTotals("statusCounts")).toEqual({});
  expect(await business.list("auditEvents")).toEqual([]);
});

test("the file of rejected rows can be picked again", async () => {
  const app = await openScreen(business.owner, "Import");
  await pickFile(app, createCsvSource(LINES));
  await press("Ambil baris bermasalah");
  const { calls } = app.device.sharing.shareFile;
  await waitUntil(() => expect(calls).toHaveLength(1));

  await press("Ganti");
  await pickFile(app, createFileSource(calls[0].fileName, calls[0].content));

  await findLabel("Baru: 0");
  await expectText("Bu Ani");
});

test("an owner adds a stored customer's balance, and then undoes the import", async () => {
  const customerId = await addCustomer(business.owner, {
    name: "Pak Tono",
    phone: "+6281300000001",
  });
  await pickFile(await openScreen(business.owner, "Import"), createCsvSource(LINES));
  await expectText("Saldo 1 baris belum ikut");
  await press("Tono");
  await press("Tambahkan ke Pak Tono");
  await press("Impor 2 pelanggan");
  await expectText("Impor selesai");
  expect((await business.read(`customers/${customerId}`)).balanceIdr).toBe(24500);

  await press("Batalkan impor ini");
  await press("Ya, batalkan impor");

  await findLabel("Ditarik kembali: 2");
  expect(await readTotals("receivables")).toEqual({});
});

test("an owner names the columns of pasted rows without a header", async () => {
  await openScreen(business.owner, "Import", { kind: "services" });
  await pasteLines(["Jas\t25.000/pcs"]);
  await expectText("Kolom Harga belum ditemukan");

  for (const label of ["Ubah", "Kolom 1", "Nama", "Kolom 2", "Harga", "Terapkan"])
    await press(label);
  await press("Impor 1 layanan");
  await press("Lihat daftar harga");

  await expectText("Jas");
});

test("an owner resumes an interrupted import from the history", async () => {
  await startImport(business.owner, await createStartInput(business.owner, { lines: LINES }));
  await openScreen(business.owner, "Import");

  await press("Belum selesai");
  await press("Lanjutkan");

  await findLabel("Diimpor: 2");
});

test("an .xls file gets instructions for saving it", async () => {
  await pickFile(await openScreen(business.owner, "Import"), createFileSource("data.xls", "data"));

  await expectText(/pilih Simpan sebagai \.xlsx/);
});

test("a manager imports a month grid, and opens the dues matrix", async () => {
  const community = await createTestCommunity();
  await openScreen(community.manager, "CommunityMemberList");
  await press("Impor anggota dari Excel");
  await pasteLines(["Nama\tNov 2025\tDes 2025", "Soka Laundry\t50.000\t20.000"]);
  await expectText("Rp30.000");

  await press("Impor 1 anggota");
  await press("Lihat rekap iuran");

  await expectText("Soka Laundry");
});
