import { changePassword, deleteAccount } from "../../../data/account/auth.js";
import { revokeSharedDevice } from "../../../data/staff/sharedDevices.js";
import { setStaffPin } from "../../../data/staff/staff.js";
import { expectText, fill, findLabel, press, pressTab, renderApp } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { TEST_PASSWORD } from "../../support/clients.js";
import { renderScreen } from "../../support/renderScreen.js";
import {
  addPinStaff,
  registerTestDevice,
  waitForLaterAuthTime,
} from "../../support/sharedDevices.js";
import {
  createSharedDevice,
  enterPin,
  renderSignedInDevice,
} from "../../support/sharedDeviceScreens.js";
import { waitUntil } from "../../support/waitUntil.js";

let business;
let credential;
let staffId;
let device;

beforeEach(async () => {
  business = await createTestBusiness();
});

function deleteBusiness() {
  return deleteAccount(business.owner, { password: TEST_PASSWORD, businessName: "Melati Laundry" });
}

function expectNoStoredCredential() {
  return waitUntil(async () =>
    expect(await device.secureStorage.getItem("sharedDevice")).toBeNull(),
  );
}

describe("on a personal phone", () => {
  test("an owner adds staff with a PIN, and shares the phone with them", async () => {
    await renderScreen(business.owner, "StaffList");
    await press("Tambah karyawan");
    await press("Dengan nama dan PIN");
    await fill("Nama karyawan", "Budi Hartono");
    await fill("PIN 6 angka", "730551");
    await press("Simpan karyawan");
    await expectText("Budi Hartono");
    await press("HP outlet");
    await press("Jadikan HP ini HP outlet");
    await press("Aktifkan dan keluar");
    await expectText("HP outlet Tebet");

    await enterPin("Budi Hartono", "730551");

    expect(await findLabel("Ganti petugas")).toHaveAccessibilityValue({ text: "Budi Hartono" });
  });

  test("a password change on another phone signs the user out with the cause", async () => {
    const driver = await business.addStaff("driver");
    const { firebase } = await renderApp(driver);
    await pressTab("Menu");
    await waitForLaterAuthTime(firebase);

    await changePassword(driver, { password: TEST_PASSWORD, newPassword: "another-password" });

    await expectText("Kata sandi diganti di HP lain. Masuk lagi dengan kata sandi baru.");
  });

  test("staff learn that their business was deleted", async () => {
    await renderApp(await business.addStaff("driver"));
    await pressTab("Menu");

    await deleteBusiness();

    await expectText("Melati Laundry sudah dihapus");
  });
});

describe("on a shared device", () => {
  beforeEach(async () => {
    [credential, staffId] = await Promise.all([
      registerTestDevice(business),
      addPinStaff(business),
    ]);
    device = await createSharedDevice(credential);
  });

  test("a PIN reset signs its user out with the cause", async () => {
    await renderSignedInDevice(device);

    await setStaffPin(business.owner, { staffId, pin: "730551" });

    await expectText("PIN atau akses Anda baru saja diubah. Silakan masuk lagi.");
  });

  test("a revoked device signs its user out with the cause, and deletes its credential", async () => {
    await renderSignedInDevice(device);

    await revokeSharedDevice(business.owner, { deviceId: credential.deviceId });

    await expectText(/^HP outlet ini sudah dicabut/);
    await expectNoStoredCredential();
  });

  test("an owner signs in with email on the device, and stops sharing it", async () => {
    const { openRoute } = await renderApp(null, { device });
    await press("Pilihan lain");
    await press("Masuk dengan email");
    await fill("Email", business.owner.email);
    await fill("Kata sandi", TEST_PASSWORD);
    await press("Masuk");
    await openRoute("SharedDeviceList");

    await press("HP kasir");
    await press("Cabut HP outlet");
    await press("Ya, cabut");

    await expectText("HP kasir dicabut");
    await expectNoStoredCredential();
  });

  test("the device learns that its business was deleted", async () => {
    await deleteBusiness();
    await waitUntil(async () => expect(await business.list("staff")).toEqual([]));

    await renderApp(null, { device });

    await expectText(/^Usaha ini sudah dihapus oleh pemiliknya/);
  });
});
