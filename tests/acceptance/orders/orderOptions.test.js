/** @jest-environment-options {"isTriggerless": true} */
import * as orderUpdates from "../../../data/orders/orderUpdates.js";
import { SERVICES } from "../../../dev/demoData/catalog.js";
import { expectNoText, expectText, fill, findLabel, press } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { expectSavedOrder, saveUnpaidOrder, startKiloanOrder } from "../../support/orderScreens.js";
import { addCustomer } from "../../support/trading.js";
import { waitUntil } from "../../support/waitUntil.js";

let business;
let customerId;

beforeEach(async () => {
  business = await createTestBusiness({ services: SERVICES });
  customerId = await addCustomer(business.owner, { address: "Jl. Tebet Barat No. 7" });
});

function startOrder(quantityText) {
  return startKiloanOrder(business.owner, customerId, quantityText);
}

test("a chosen due date is saved with the order", async () => {
  await startOrder();

  await press(/^Siap \w{3},/);
  await press("Tanggal");
  await fill("YYYY-MM-DD HH:mm", "2099-01-10 14:00");
  await press("Pilih");
  await press("Pakai waktu ini");
  await expectNoText("Pakai waktu ini");
  await saveUnpaidOrder();

  await expectSavedOrder(business, { dueAt: new Date("2099-01-10T07:00Z") });
});

test("the laundry's details are saved with the order", async () => {
  await startOrder();

  await fill("Jumlah potong", "14");
  await press("Sakura");
  await press("Catatan");
  await fill("Catatan pesanan", "Kemeja putih dipisah");
  await press("Simpan catatan");
  await expectNoText("Simpan catatan");
  await saveUnpaidOrder();

  await expectSavedOrder(business, {
    pieceCount: 14,
    fragrance: "Sakura",
    note: "Kemeja putih dipisah",
  });
});

test("a requested delivery is saved with the order", async () => {
  await startOrder();

  await press("Antar jemput");
  await press("Simpan antar jemput");
  await expectNoText("Simpan antar jemput");
  await saveUnpaidOrder();

  await expectSavedOrder(business, { delivery: true });
});

describe("a failed photo upload", () => {
  let device;

  beforeEach(async () => {
    jest.spyOn(orderUpdates, "addOrderPhoto").mockRejectedValueOnce({ code: "unavailable" });
    ({ device } = await startOrder());
    await press("Foto kondisi");
    await press("Tambah foto");
    await press("Ambil foto");
    await findLabel("Lihat foto 1");
    await press("Selesai");
    await expectText("1 foto");

    await saveUnpaidOrder();
    await expectText("Foto belum tersimpan");
  });

  test("keeps the order and can be retried", async () => {
    await expectSavedOrder(business, { photoPaths: [] });
    await press("Coba lagi");

    await expectSavedOrder(business, { photoPaths: [expect.stringContaining("/photos/")] });
  });

  test("can be discarded, which deletes the photo's file and keeps the order", async () => {
    expect(device.files.listFileNames()).toHaveLength(1);

    await press("Buang");
    await expectText("Fotonya dihapus dari ponsel ini. Pesanan TBT-0001 tetap tersimpan.");
    await press("Buang");

    await expectNoText("Foto belum tersimpan");
    await waitUntil(() => expect(device.files.listFileNames()).toEqual([]));
    await expectSavedOrder(business, { photoPaths: [] });
  });
});
