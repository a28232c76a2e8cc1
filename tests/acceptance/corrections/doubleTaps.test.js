/** @jest-environment-options {"isTriggerless": true} */
import { screen, waitFor } from "@testing-library/react-native";
import { doubleTap, fill, press } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { openOrderDetail, startKiloanOrder } from "../../support/orderScreens.js";
import { holdNextTapBlock } from "../../support/tapBlocker.js";
import { addCashSession, addCustomer, addOrder, advanceToStatus } from "../../support/trading.js";

let business;
let customerId;
let orderId;

function waitUntilEnabled(label) {
  return waitFor(() => expect(screen.getAllByLabelText(label).at(-1)).toBeEnabled());
}

/** Waits for the previous step's TapBlocker to end, so that only `label` itself can start one. */
async function doubleTapWhenIdle(label, coveredLabel) {
  await waitUntilEnabled(label);
  await holdNextTapBlock();
  await doubleTap(label, coveredLabel);
}

async function expectNoAdvance(buttonLabel, expectedStatus) {
  expect(screen.getByLabelText(buttonLabel)).not.toBeBusy();
  expect((await business.read(`orders/${orderId}`)).status).toBe(expectedStatus);
}

beforeEach(async () => {
  business = await createTestBusiness();
  customerId = await addCustomer(business.owner, { phone: "081200000142" });
});

describe("on an unpaid order, a double tap does not start washing", () => {
  beforeEach(async () => {
    await addCashSession(business.owner);
    ({ orderId } = await addOrder(business.owner, { customerId }));
    await openOrderDetail(business.owner, orderId);
  });

  test("from Selesai", async () => {
    await press("Terima bayar");
    await fill("Uang diterima", "50000");
    await press("Simpan pembayaran");

    await doubleTapWhenIdle("Selesai", "Mulai cuci");

    await expectNoAdvance("Mulai cuci", "received");
  });

  test("from Salin", async () => {
    await press("Kabari");

    await doubleTapWhenIdle("Salin", "Mulai cuci");

    await expectNoAdvance("Mulai cuci", "received");
  });
});

test("a double tap on Simpan tanpa mengabari does not hand a paid order over", async () => {
  const tender = {
    sessionId: await addCashSession(business.owner),
    method: "cash",
    tenderedIdr: 24500,
  };
  ({ orderId } = await addOrder(business.owner, { customerId, tender }));
  await advanceToStatus(business.owner, orderId, "ironed");
  await openOrderDetail(business.owner, orderId);
  await press("Tandai siap");
  await waitUntilEnabled("Serahkan");

  await doubleTapWhenIdle("Simpan tanpa mengabari", "Serahkan");

  await expectNoAdvance("Serahkan", "ready");
  expect(screen.queryByTestId("sheetHandle")).toBeNull();
});

test("a double tap on Pakai potongan does not save an order that the discount covers", async () => {
  await startKiloanOrder(business.owner, customerId);
  await press("Diskon dan poin");
  await fill("Diskon", "24.500");

  await doubleTapWhenIdle("Pakai potongan", "Simpan pesanan");

  expect(await business.list("orders")).toEqual([]);
  expect(screen.getByLabelText("Simpan pesanan")).not.toBeBusy();
});
