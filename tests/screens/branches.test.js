import { fireEvent } from "@testing-library/react-native";
import { DEMO_QRIS } from "../../dev/demoData/catalog.js";
import { expectText, fill, findLabel, press } from "../support/app.js";
import { createTestBusiness } from "../support/business.js";
import { openScreen } from "../support/openScreen.js";

let business;

beforeEach(async () => {
  business = await createTestBusiness();
});

test("the owner adds a branch with the suggested prefix", async () => {
  await openScreen(business.owner, "BranchForm");

  await fill("Nama cabang", "Denpasar");
  await press("WITA");
  await press("Simpan cabang");

  await expectText("Cabang tersimpan");
  expect(await business.list("branches")).toContainEqual(
    expect.objectContaining({ name: "Denpasar", codePrefix: "DNP", timeZone: "WITA" }),
  );
});

test("a typed prefix replaces the suggestion, and is rejected when taken", async () => {
  await openScreen(business.owner, "BranchForm");

  await fill("Awalan kode pesanan", "tbt");
  await fill("Nama cabang", "Denpasar");
  await press("WITA");
  await press("Simpan cabang");

  await expectText("Awalan TBT sudah dipakai cabang lain.");
});

test("the owner changes a geofence", async () => {
  await openScreen(business.owner, "BranchList");

  await press("Depok");
  await fill("Radius absensi", "250");
  await press("Simpan cabang");

  await expectText("Radius 250 m");
});

test("the owner gives a branch its phone, opening hours and QRIS", async () => {
  const { scanCode } = await openScreen(business.owner, "BranchForm", { branchId: "depok" });

  await fill("Nomor HP cabang", "0812-0000-0199");
  fireEvent(await findLabel("Jam buka"), "valueChange", true);
  await fill("Tutup pukul", "25");
  await press("Simpan cabang");
  await expectText("Tulis jam seperti 08.00.");
  await fill("Tutup pukul", "20.30");
  await press("Min");
  await press("Pindai stiker QRIS");
  await scanCode("lipat://orders/abc");
  await expectText(/bukan kode QRIS/);
  await scanCode(DEMO_QRIS);
  await expectText("LAUNDRY CONTOH");
  await press("Simpan cabang");

  await expectText("Cabang tersimpan");
  expect(await business.read("branches/depok")).toMatchObject({
    phone: "+6281200000199",
    openingHours: { opensAt: "08:00", closesAt: "20:30", closedWeekdays: [0] },
    qris: DEMO_QRIS,
  });
});

test("a form shows the QRIS that another device saved, instead of erasing it", async () => {
  await openScreen(business.owner, "BranchForm", { branchId: "depok" });
  await fill("Radius absensi", "250");
  await business.seed("branches/depok", { qris: DEMO_QRIS });

  await press("Simpan cabang");

  await expectText(/diubah di perangkat lain/);
  await expectText("LAUNDRY CONTOH");
});
