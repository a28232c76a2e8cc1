/** @jest-environment-options {"isTriggerless": true} */
import { doc, getDocFromCache } from "firebase/firestore";
import {
  expectNoText,
  expectText,
  fill,
  findLabel,
  press,
  pressTab,
  renderApp,
} from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { killAppDuringSave, renderProxiedApp } from "../../support/interruptions.js";
import { listCacheKeys, waitForSubscription } from "../../support/offlineCache.js";
import {
  addPinStaff,
  createPinClient,
  registerTestDevice,
  TEST_PIN,
} from "../../support/sharedDevices.js";
import {
  createSharedDevice,
  enterPin,
  renderSignedInDevice,
  startWork,
  STAFF_LIST_TITLE,
} from "../../support/sharedDeviceScreens.js";
import { addCashSession, addCustomer } from "../../support/trading.js";
import { waitUntil } from "../../support/waitUntil.js";

let business;
let credential;
let staffId;
let device;

beforeEach(async () => {
  business = await createTestBusiness();
  [credential, staffId] = await Promise.all([registerTestDevice(business), addPinStaff(business)]);
  device = await createSharedDevice(credential);
});

afterEach(() => jest.restoreAllMocks());

async function addPinSession() {
  const client = await createPinClient(credential, staffId);
  return addCashSession({ ...client, staff: await business.read(`staff/${staffId}`) });
}

/** Moves the clock past the device's idle time, and returns its spy. */
function skipIdleTime() {
  const getRealTime = Date.now;
  return jest.spyOn(Date, "now").mockImplementation(() => getRealTime() + 5 * 60_000);
}

test("the first sign-in of the day offers to clock in", async () => {
  await renderApp(null, { device });
  await enterPin("Wati");

  await press("Absen masuk");

  await expectText("Absen masuk tercatat. Selamat bekerja!");
  expect(await business.list("attendance")).toMatchObject([{ staffName: "Wati" }]);
});

test("the second sign-in of the day does not offer to clock in", async () => {
  await createPinClient(credential, staffId);
  await renderApp(null, { device });

  await enterPin("Wati");

  // An offer's subscription to the user's shifts would start before this list's.
  await pressTab("Pesanan");
  await expectText("Belum ada pesanan");
  await expectNoText("Nanti saja");
});

test("a wrong PIN shows the remaining attempts", async () => {
  await renderApp(null, { device });

  await enterPin("Wati", "000001");

  await expectText("PIN salah. Sisa percobaan: 4.");
});

test("a switch leaves no cached record of the previous user", async () => {
  const { firebase } = await renderSignedInDevice(device);
  await waitForSubscription("business");

  await press("Ganti petugas");

  await expectText(STAFF_LIST_TITLE);
  await waitUntil(async () => {
    expect(await listCacheKeys()).toEqual([]);
    await expect(getDocFromCache(doc(firebase.firestore, business.path))).rejects.toBeTruthy();
  });
});

test("a switch applies the next user's role", async () => {
  await addPinStaff(business, { name: "Agus", role: "driver" });
  await renderSignedInDevice(device);

  await press("Ganti petugas");
  await startWork("Agus");

  await pressTab("Menu");
  await expectText("Kurir · Melati Laundry");
  await expectNoText(/Wati|Piutang/);
});

test("a pending save waits for its author while a colleague uses the device", async () => {
  await addPinStaff(business, { name: "Sari" });
  await addPinSession();
  const app = await renderProxiedApp(null, { device });
  await enterPin("Wati");
  await app.openRoute("CashSession");
  await press("Kas masuk");
  await fill("Nominal", "20000");
  await fill("Alasan", "Uang receh");
  await killAppDuringSave(app, "Catat kas masuk", { isCommitted: false });

  await renderApp(null, { device });
  await startWork("Sari");
  await expectNoText(/Belum tersimpan|Rp20\.000/);
  await press("Ganti petugas");
  await enterPin("Wati");

  await expectText("Belum tersimpan");
  await expectText(/Rp20\.000/);
});

test("a half-filled order waits for its author while a colleague uses the device", async () => {
  await addPinStaff(business, { name: "Sari" });
  const customerId = await addCustomer(business.owner);
  const { openRoute } = await renderSignedInDevice(device);
  await openRoute("NewOrder", { customerId });
  await press("Kiloan");
  await fill("Jumlah Kiloan", "3,5");

  const clock = skipIdleTime();
  await expectText(STAFF_LIST_TITLE);
  clock.mockRestore();
  await startWork("Sari");
  await pressTab("Beranda");
  await expectNoText("Rina Wulandari");
  await press("Ganti petugas");
  await enterPin("Wati");

  await expectText("Ini pesanan Anda yang tadi belum disimpan.");
  expect(await findLabel("Jumlah Kiloan")).toHaveDisplayValue("3,5");
});

test("a cashier who has closed their session hands the device to the next shift", async () => {
  const sessionId = await addPinSession();
  const { openRoute } = await renderApp(null, { device });
  await enterPin("Wati");
  await openRoute("CloseCashSession", { sessionId });
  await fill("Hasil hitung", "100000");
  await press("Tutup kasir");

  await press("Serahkan ke petugas berikutnya");

  await expectText(STAFF_LIST_TITLE);
});

test("the device returns to the staff list after its idle time", async () => {
  await renderSignedInDevice(device);

  skipIdleTime();

  await expectText(STAFF_LIST_TITLE);
});

test("staff change their own PIN", async () => {
  const { openRoute } = await renderSignedInDevice(device);
  await openRoute("Account");

  await press("Ganti PIN");
  await fill("PIN sekarang", TEST_PIN);
  await fill("PIN baru", "730551");
  await press("Simpan PIN");

  await expectText("PIN diganti");
  expect(await createPinClient(credential, staffId, "730551")).toMatchObject({
    businessId: business.id,
  });
});
