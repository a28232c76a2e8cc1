/** @jest-environment-options {"isTriggerless": true} */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanupAsync } from "@testing-library/react-native";
import { disableNetwork } from "firebase/firestore";
import { signOutUser } from "../../data/account/auth.js";
import * as session from "../../data/account/session.js";
import { createFakeDevice } from "../../dev/fakes/createFakeDevice.js";
import { expectText, findLabel, pressTab, renderApp } from "../support/app.js";
import { createTestBusiness } from "../support/business.js";
import { listCacheKeys, waitForSubscription } from "../support/offlineCache.js";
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

/** Starts the app, and waits until its session is in the offline cache. */
async function cacheSession() {
  const app = await renderApp(driver);
  await Promise.all(["user", "ownStaff", "business", "branches"].map(waitForSubscription));
  await findLabel("Bertugas");
  return app;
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
  await cacheSession();

  await openMenu({ isOnline: false });

  await expectText("Tidak ada internet");
  await expectText("Kurir · Melati Laundry");
});

test("starts from the cached session when the connection stalls", async () => {
  await cacheSession();
  const connectivity = { subscribe: () => jest.fn(), setOnline: jest.fn() };

  await openMenu({ device: { ...createFakeDevice(), connectivity }, isOnline: false });

  await expectText("Kurir · Melati Laundry");
});

test("starts from the cached session while Auth has not restored its user", async () => {
  await cacheSession();
  jest.spyOn(session, "subscribeToUser").mockReturnValueOnce(jest.fn());

  await openMenu({ isOnline: false });

  await expectText("Kurir · Melati Laundry");
});

test("recovers from a damaged offline cache when the connection returns", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  await cacheSession();
  await cleanupAsync();
  await AsyncStorage.multiSet((await listCacheKeys()).map((key) => [key, "{damaged"]));
  const app = await renderApp(driver, { isOnline: false });
  await expectText("Data belum bisa diambil. Periksa koneksi internet.");

  await app.setOnline(true);

  await pressTab("Menu");
  await expectText("Kurir · Melati Laundry");
});

test("erases the offline cache on sign-out", async () => {
  const app = await cacheSession();

  await signOutUser(app.firebase);

  await waitUntil(async () => expect(await listCacheKeys()).toEqual([]));
});

test("locks the app and erases the offline cache when the staff member is deactivated", async () => {
  await cacheSession();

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
