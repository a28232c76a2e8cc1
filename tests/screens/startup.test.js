import AsyncStorage from "@react-native-async-storage/async-storage";
import { disableNetwork } from "firebase/firestore";
import { signOutUser } from "../../data/account/auth.js";
import * as session from "../../data/account/session.js";
import { createFakeDevice } from "../../dev/fakes/createFakeDevice.js";
import { expectText, pressTab, renderApp } from "../support/app.js";
import { createTestBusiness } from "../support/business.js";
import { waitUntil } from "../support/waitUntil.js";

let business;
let driver;

beforeEach(async () => {
  business = await createTestBusiness();
  driver = await business.addStaff("driver");
});

async function openMenu(options) {
  const app = await renderApp(driver, options);
  await pressTab("Menu");
  return app;
}

async function listCacheKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("offline:"));
}

test("follows the device's language", async () => {
  await openMenu({ language: "en" });

  await expectText("Driver · Melati Laundry");
});

test("falls back to Indonesian for another device language", async () => {
  await openMenu({ language: "fr" });

  await expectText("Kurir · Melati Laundry");
});

test("starts offline from the cached session", async () => {
  await openMenu();

  await openMenu({ isOnline: false });

  await expectText("Tidak ada internet");
  await expectText("Kurir · Melati Laundry");
});

test("starts from the cached session when the connection stalls", async () => {
  await openMenu();
  const connectivity = { subscribe: () => jest.fn(), setOnline: jest.fn() };

  await openMenu({ device: { ...createFakeDevice(), connectivity }, isOnline: false });

  await expectText("Kurir · Melati Laundry");
});

test("starts from the cached session while Auth has not restored its user", async () => {
  await openMenu();
  jest.spyOn(session, "subscribeToUser").mockReturnValueOnce(jest.fn());

  await openMenu({ isOnline: false });

  await expectText("Kurir · Melati Laundry");
});

test("recovers from a damaged offline cache when the connection returns", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  await openMenu();
  await AsyncStorage.multiSet((await listCacheKeys()).map((key) => [key, "{damaged"]));
  const app = await renderApp(driver, { isOnline: false });
  await expectText("Data belum bisa diambil. Periksa koneksi internet.");

  await app.setOnline(true);

  await pressTab("Menu");
  await expectText("Kurir · Melati Laundry");
});

test("erases the offline cache on sign-out", async () => {
  const app = await openMenu();

  await signOutUser(app.firebase);

  await waitUntil(async () => expect(await listCacheKeys()).toEqual([]));
});

test("locks the app and erases the offline cache when the staff member is deactivated", async () => {
  await openMenu();

  await business.seed(`staff/${driver.userId}`, { active: false });

  await expectText("Akun Anda dinonaktifkan");
  await waitUntil(async () => expect(await listCacheKeys()).toEqual([]));
});

test("recovers by itself when its listeners stall", async () => {
  const { firebase } = await openMenu();
  await disableNetwork(firebase.firestore);

  await business.seed(`staff/${driver.userId}`, { name: "Agus Setiawan" });

  await expectText("Agus Setiawan");
});
