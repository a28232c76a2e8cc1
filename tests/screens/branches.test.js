/** @jest-environment-options {"isTriggerless": true} */
import { DEMO_QRIS } from "../../dev/demoData/catalog.js";
import { expectText, fill, press, setSwitch } from "../support/app.js";
import { createTestBusiness } from "../support/business.js";
import { renderScreen } from "../support/renderScreen.js";

let business;

beforeEach(async () => {
  business = await createTestBusiness();
});

test("the owner adds a branch with the suggested prefix", async () => {
  await renderScreen(business.owner, "BranchForm");

  await fill("Nama cabang", "Denpasar");
  await press("WITA");
  await press("Simpan cabang");

  await expectText("Cabang tersimpan");
  expect(await business.list("branches")).toContainEqual(
    expect.objectContaining({ name: "Denpasar", codePrefix: "DNP", timeZone: "WITA" }),
  );
});

test("a typed prefix replaces the suggestion, and is rejected when taken", async () => {
  await renderScreen(business.owner, "BranchForm");

  await fill("Awalan kode pesanan", "tbt");
  await fill("Nama cabang", "Denpasar");
  await press("WITA");
  await press("Simpan cabang");

  await expectText("Awalan TBT sudah dipakai cabang lain.");
});

test("the owner changes a geofence", async () => {
  await renderScreen(business.owner, "BranchList");

  await press("Depok");
  await fill("Radius absensi", "250");
  await press("Simpan cabang");

  await expectText("Radius 250 m");
});

describe("the form of a stored branch", () => {
  let scanCode;

  async function saveBranch() {
    await press("Simpan cabang");
    await expectText("Cabang tersimpan");
    return business.read("branches/depok");
  }

  beforeEach(async () => {
    ({ scanCode } = await renderScreen(business.owner, "BranchForm", { branchId: "depok" }));
  });

  test("saves a phone and opening hours", async () => {
    await fill("Nomor HP cabang", "0812-0000-0199");
    await setSwitch("Jam buka", true);
    await fill("Tutup pukul", "20.30");
    await press("Min");

    expect(await saveBranch()).toMatchObject({
      phone: "+6281200000199",
      openingHours: { opensAt: "08:00", closesAt: "20:30", closedWeekdays: [0] },
    });
  });

  test("rejects an invalid time with an example", async () => {
    await setSwitch("Jam buka", true);
    await fill("Tutup pukul", "25");

    await press("Simpan cabang");

    await expectText("Tulis jam seperti 08.00.");
  });

  test("keeps scanning until it reads a QRIS code", async () => {
    await press("Pindai stiker QRIS");
    await scanCode("lipat://orders/abc");
    await expectText(/bukan kode QRIS/);

    await scanCode(DEMO_QRIS);

    await expectText("LAUNDRY CONTOH");
    expect(await saveBranch()).toMatchObject({ qris: DEMO_QRIS });
  });

  test("shows the QRIS that another device saved, instead of erasing it", async () => {
    await fill("Radius absensi", "250");
    await business.seed("branches/depok", { qris: DEMO_QRIS });

    await press("Simpan cabang");

    await expectText(/diubah di perangkat lain/);
    await expectText("LAUNDRY CONTOH");
  });
});
