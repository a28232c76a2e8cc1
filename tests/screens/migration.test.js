/** @jest-environment-options {"isTriggerless": true} */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createFakeDevice } from "../../dev/fakes/createFakeDevice.js";
import { expectText, press, pressTab, renderApp } from "../support/app.js";
import { createTestBusiness } from "../support/business.js";
import { seedDocuments } from "../support/database.js";
import { waitForCall } from "../support/waitForCall.js";
import { waitUntil } from "../support/waitUntil.js";

beforeAll(() => seedDocuments({ "deployment/current": { minimumAppVersion: "2.0.0" } }));

test("an app below the minimum version links to the store before sign-in", async () => {
  const device = createFakeDevice();
  device.application.getVersion = () => "1.9.0";
  await renderApp(null, { device });

  await expectText("Versi di HP ini 1.9.0 · minimal 2.0.0");
  await press("Perbarui sekarang");

  expect(await waitForCall(device.linking.openUrl)).toBe("https://store.lipat.test");
});

test("the app waits for its business's migration, and then opens by itself", async () => {
  const business = await createTestBusiness({ format: 1 });
  await renderApp(await business.addStaff("driver"));
  await expectText("Data usaha sedang disiapkan");

  await seedDocuments({ [business.path]: { format: 2 } });

  await pressTab("Menu");
  await expectText("Kurir · Melati Laundry");
});

test("a business in a newer format asks for an update", async () => {
  const business = await createTestBusiness({ format: 3 });

  await renderApp(business.owner, { language: "en" });

  await expectText("Time to update Lipat");
});

test("start-up erases the offline copy of an older format", async () => {
  await AsyncStorage.setItem("offline:v1:index", "[]");

  await renderApp((await createTestBusiness({ format: 1 })).owner);

  await waitUntil(async () => expect(await AsyncStorage.getItem("offline:v1:index")).toBeNull());
});
