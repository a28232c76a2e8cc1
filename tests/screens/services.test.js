import { expectNoText, expectText, fill, press, renderApp } from "../support/app.js";
import { createTestBusiness, KILOAN } from "../support/business.js";

async function openServiceList(options) {
  const business = await createTestBusiness(options);
  const app = await renderApp(business.owner);
  await app.openRoute("ServiceList");
  return app;
}

test("the owner adds a service", async () => {
  await openServiceList({ services: [] });

  await press("Tambah layanan");
  await fill("Nama layanan", "Kiloan");
  await fill("Harga per kg", "7000");
  await press("Simpan layanan");

  await expectText("Rp7.000/kg");
});

test("a new business takes the starter price list", async () => {
  await openServiceList({ services: [] });

  await press("Pakai daftar harga contoh");

  await expectText("Rp35.000/pcs");
});

test("an archived service leaves the active list", async () => {
  await openServiceList();
  await press("Kiloan");

  await press("Arsipkan layanan");
  await expectText("Aktifkan lagi");
  await press("Kembali");

  await expectText("Belum ada layanan");
});

test("a service is not restored above the limit of active services", async () => {
  const services = Array.from({ length: 201 }, (_, index) => ({
    ...KILOAN,
    id: `service-${index}`,
    archived: index === 200,
  }));
  const app = await openServiceList({ services });
  await expectText("Kiloan");
  await app.openRoute("ServiceForm", { serviceId: "service-200" });

  await press("Aktifkan lagi");

  await expectText("Paling banyak 200 layanan aktif. Arsipkan salah satu dulu.");
});

test("an invalid price shows its cause beside the field", async () => {
  await openServiceList();
  await press("Kiloan");

  await fill("Harga per kg", "7000,50");
  await press("Simpan layanan");

  await expectText("Tulis rupiah bulat, tanpa sen.");
});

test("leaving a filled form asks before discarding it", async () => {
  await openServiceList();
  await press("Tambah layanan");
  await fill("Nama layanan", "Boneka");

  await press("Kembali");
  await press("Buang isian");

  await expectNoText("Nama layanan");
});
