/** @jest-environment-options {"isTriggerless": true} */
import { SERVICES } from "../../dev/demoData/catalog.js";
import { expectNoText, expectText, fill, findLabel, press, setSwitch } from "../support/app.js";
import { createTestBusiness, KILOAN } from "../support/business.js";
import { readDocument, seedDocuments } from "../support/database.js";
import { renderScreen } from "../support/renderScreen.js";

let business;

async function openAsOwner(businessFields, routeName, params) {
  business = await createTestBusiness(businessFields);
  await renderScreen(business.owner, routeName, params);
}

function openServiceList(businessFields) {
  return openAsOwner(businessFields, "ServiceList");
}

async function pressMenuItem(label) {
  await press("Atur daftar harga");
  await press(label);
}

async function saveService() {
  await press("Simpan layanan");
  await expectText("Layanan tersimpan");
}

test("one form adds an iron-only service with two speeds and a branch's terms", async () => {
  await openServiceList({ services: [] });

  await press("Tambah layanan");
  await fill("Nama layanan", "Setrika saja");
  await fill("Harga Reguler", "5000");
  await fill("Lama pengerjaan Reguler", "5");
  await press("Harga Kilat");
  await fill("Harga Kilat", "9000");
  await press("Atur harga khusus Tebet");
  await fill("Harga Kilat di Tebet", "10000");
  await setSwitch("Tersedia di Depok", false);
  await saveService();

  await expectText("Reguler · 5 hari");
  await expectText("per kg · tanpa cuci · harga khusus Tebet · tidak ada di Depok");
  expect(await business.list("services")).toMatchObject([
    { name: "Setrika saja", illustration: "iron", turnaroundHours: 120 },
    { name: "Setrika saja Kilat", priceIdr: 9000, branchPricesIdr: { tebet: 10000 } },
  ]);
});

test("a new business ticks what it offers in the starter list", async () => {
  await openServiceList({ services: [] });

  await press("Pakai daftar harga contoh");
  await press("Pilih semua");
  await press("Kosongkan");
  await press("Cuci kering");
  await press("Tambahkan 1 layanan");

  await findLabel("Favoritkan Cuci kering");
  expect(await business.list("services")).toHaveLength(1);
});

test("a duplicate needs its own name", async () => {
  await openAsOwner({}, "ServiceForm", { groupId: "kiloan", isCopy: true });

  await fill("Nama layanan", "kiloan");
  await press("Simpan layanan");

  await expectText("Sudah ada layanan bernama kiloan.");
});

test("a duplicate keeps the price, with its own name and illustration", async () => {
  await openAsOwner({}, "ServiceForm", { groupId: "kiloan" });
  await press("Tindakan layanan");
  await press("Duplikat layanan");
  await expectNoText("Ubah layanan");

  await press("Pilih gambar");
  await press("Mesin cuci");
  await fill("Nama layanan", "Cuci lipat");
  await saveService();

  expect(await business.list("services")).toContainEqual(
    expect.objectContaining({ name: "Cuci lipat", priceIdr: 7000, illustration: "washer" }),
  );
});

test("an archived service leaves the list", async () => {
  await openServiceList();

  await press(/^2 hari/);
  await press("Tindakan layanan");
  await press("Arsipkan layanan");
  await press("Arsipkan");

  await expectText("Belum ada layanan");
});

test("a restored service leaves the archive", async () => {
  await openServiceList({ services: [{ ...KILOAN, archived: true }] });

  await pressMenuItem("Layanan diarsipkan");
  await press(/^2 hari/);
  await press("Aktifkan lagi");

  await expectText("Arsip kosong");
});

test("a form shows the price that another device saved, instead of overwriting it", async () => {
  await openAsOwner({}, "ServiceForm", { groupId: "kiloan" });
  await fill("Jumlah minimal", "2");
  await business.seed("services/kiloan", { priceIdr: 7500 });

  await press("Simpan layanan");

  await expectText(/diubah di perangkat lain/);
  expect(await findLabel("Harga Reguler")).toHaveDisplayValue("7.500");
  await saveService();
});

test("the owner stars a service and moves it to the front", async () => {
  const services = SERVICES.filter(({ id }) => ["kiloan", "tas"].includes(id));
  await openServiceList({ services });

  await press("Favoritkan Tas");
  await pressMenuItem("Urutan favorit");
  await press("Naikkan Tas");
  await press("Simpan urutan");

  await expectText("Urutan favorit tersimpan");
  expect(await business.list("services")).toMatchObject([
    { id: "kiloan", favoriteRank: 1 },
    { id: "tas", favoriteRank: 0 },
  ]);
});

test("the owner adds a fragrance", async () => {
  await openServiceList({ fragrances: ["Sakura"] });
  await pressMenuItem("Pilihan parfum");

  await press("Tambah parfum");
  await fill("Nama parfum", "Snappy");
  await press("Simpan parfum");

  await expectText("Snappy");
  expect(await readDocument(business.path)).toMatchObject({ fragrances: ["Sakura", "Snappy"] });
});

test("the owner removes a fragrance", async () => {
  await openAsOwner({ fragrances: ["Sakura", "Snappy"] }, "FragranceList");

  await press("Hapus Sakura");
  await press("Hapus");

  await expectNoText("Sakura");
  expect(await readDocument(business.path)).toMatchObject({ fragrances: ["Snappy"] });
});

test("the owner sets the rounding and the discount limit", async () => {
  await openServiceList();
  await pressMenuItem("Pembulatan dan diskon");

  await press("Rp500");
  await press("Ke terdekat");
  await expectText("Rp23.000");
  await fill("Batas diskon kasir", "12,5");
  await press("Simpan pengaturan");

  await expectText("Pengaturan tersimpan");
  expect(await readDocument(business.path)).toMatchObject({
    rounding: { stepIdr: 500, mode: "nearest" },
    maxDiscountPercent: 12.5,
  });
});

test("the rounding form shows another device's change instead of overwriting it", async () => {
  await openAsOwner({}, "PricingSettings");
  await press("Rp500");
  await seedDocuments({ [business.path]: { maxDiscountPercent: 10 } });

  await press("Simpan pengaturan");
  await expectText(/^Data ini baru saja diubah di perangkat lain/);
  expect(await findLabel("Batas diskon kasir")).toHaveDisplayValue("10");
  await press("Rp500");
  await press("Simpan pengaturan");

  await expectText("Pengaturan tersimpan");
  expect(await readDocument(business.path)).toMatchObject({
    rounding: { stepIdr: 500 },
    maxDiscountPercent: 10,
  });
});
