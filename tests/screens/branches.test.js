import { expectText, fill, press } from "../support/app.js";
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

test("a typed prefix replaces the suggestion, and is refused when taken", async () => {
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
