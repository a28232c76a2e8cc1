import { startImport } from "../../../data/imports/commands.js";
import { expectText, fill, findLabel, press, renderApp } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { createTestCommunity } from "../../support/community.js";
import {
  createStartInput,
  CUSTOMER_LINES,
  importFile,
  readSummaryTotals,
} from "../../support/imports.js";
import { renderScreen } from "../../support/renderScreen.js";
import { createCsvSource, createFileSource } from "../../support/spreadsheets.js";
import { addCustomer } from "../../support/trading.js";
import { waitForCall } from "../../support/waitForCall.js";
import { waitUntil } from "../../support/waitUntil.js";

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

test("a new owner imports customers from the checklist, and gets the file's totals", async () => {
  const app = await renderApp(business.owner);
  await press("Impor pelanggan dari Excel");
  await pickFile(app, createCsvSource(CUSTOMER_LINES));
  await expectText("Rp1.224.500");
  await expectText("Nomor 8,13E+10 terpotong oleh Excel");
  expect(await business.list("imports")).toEqual([]);

  await press("Impor 2 pelanggan");
  await expectText("Impor selesai");
  await press("Lihat pelanggan");

  await expectText("Asrama Putri");
  expect(await readSummaryTotals(business, "receivables")).toEqual({
    balanceIdr: 1224500,
    orderCount: 2,
  });
  expect(await readSummaryTotals(business, "prepaid")).toEqual({ depositIdr: 150000 });
});

test("an opening debt's order says what it is", async () => {
  const { importId } = await importFile(business.owner, { lines: CUSTOMER_LINES });

  await renderScreen(business.owner, "OrderDetail", { orderId: `${importId}-2` });

  await expectText("Piutang lama");
});

test("the file of rejected rows can be picked again", async () => {
  const app = await renderScreen(business.owner, "Import");
  await pickFile(app, createCsvSource(CUSTOMER_LINES));
  await press("Ambil baris bermasalah");
  const { fileName, content } = await waitForCall(app.device.sharing.shareFile);

  await press("Ganti");
  await pickFile(app, createFileSource(fileName, content));

  await findLabel("Baru: 0");
  await expectText("Bu Ani");
});

test("an owner adds a stored customer's balance", async () => {
  const customerId = await addCustomer(business.owner, {
    name: "Pak Tono",
    phone: "+6281300000001",
  });
  await pickFile(await renderScreen(business.owner, "Import"), createCsvSource(CUSTOMER_LINES));
  await expectText("Saldo 1 baris belum ikut");

  await press("Tono");
  await press("Tambahkan ke Pak Tono");
  await press("Impor 2 pelanggan");

  await expectText("Impor selesai");
  expect((await business.read(`customers/${customerId}`)).balanceIdr).toBe(24500);
});

test("an owner undoes an import that added to a stored customer", async () => {
  await addCustomer(business.owner, { name: "Pak Tono", phone: "+6281300000001" });
  const { importId } = await importFile(business.owner, {
    lines: CUSTOMER_LINES,
    resolutions: { 2: "add" },
  });
  await renderScreen(business.owner, "ImportDetail", { importId });

  await press("Batalkan impor ini");
  await press("Ya, batalkan impor");

  await findLabel("Ditarik kembali: 2");
  await waitUntil(async () => expect(await readSummaryTotals(business, "receivables")).toEqual({}));
});

test("an owner names the columns of pasted rows without a header", async () => {
  await renderScreen(business.owner, "Import", { kind: "services" });
  await pasteLines(["Jas\t25.000/pcs"]);
  await expectText("Kolom Harga belum ditemukan");

  for (const label of ["Ubah", "Kolom 1", "Nama", "Kolom 2", "Harga", "Terapkan"])
    await press(label);
  await press("Impor 1 layanan");
  await press("Lihat daftar harga");

  await expectText("Jas");
});

test("an owner resumes an interrupted import from the history", async () => {
  await startImport(
    business.owner,
    await createStartInput(business.owner, { lines: CUSTOMER_LINES }),
  );
  await renderScreen(business.owner, "Import");

  await press("Belum selesai");
  await press("Lanjutkan");

  await findLabel("Diimpor: 2");
});

test("an .xls file gets instructions for saving it", async () => {
  await pickFile(
    await renderScreen(business.owner, "Import"),
    createFileSource("data.xls", "data"),
  );

  await expectText(/pilih Simpan sebagai \.xlsx/);
});

test("a manager imports a month grid, and opens the dues matrix", async () => {
  const community = await createTestCommunity();
  await renderScreen(community.manager, "CommunityMemberList");
  await press("Impor anggota dari Excel");
  await pasteLines(["Nama\tNov 2025\tDes 2025", "Soka Laundry\t50.000\t20.000"]);
  await expectText("Rp30.000");

  await press("Impor 1 anggota");
  await press("Lihat rekap iuran");

  await expectText("Soka Laundry");
});
