import { screen } from "@testing-library/react-native";
import { sendTransfer } from "../../../data/transfers/commands.js";
import { writeCacheEntry } from "../../../utils/offlineCache.js";
import { expectNoText, expectText, findLabel, press, renderApp } from "../../support/app.js";
import { createTestBusiness, DEPOK } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { addCashSession, addOrder, advanceToStatus } from "../../support/trading.js";

describe("a trading business", () => {
  let business;
  let cashier;

  beforeAll(async () => {
    business = await createTestBusiness();
    cashier = await business.addStaff("cashier");
    const tender = { sessionId: await addCashSession(cashier), method: "cash", tenderedIdr: 10000 };
    const overdueOrder = await addOrder(cashier, { tender, dueAt: new Date("2020-01-01") });
    await advanceToStatus(cashier, overdueOrder.orderId, "washing");
    const { orderId } = await addOrder(business.owner, { branch: DEPOK });
    await sendTransfer(business.owner, { transferId: createId(), orderId, toBranchId: "tebet" });
  });

  test("the owner sees today's money and the sessions of all branches", async () => {
    await renderApp(business.owner);

    await expectText("Rp10.000");
    await expectText("Omzet Rp49.000");
    await expectText("Rp39.000");
    await expectText("Rp110.000");
    await expectText("Belum ada sesi");
  });

  test("the branch picker narrows the figures to one branch", async () => {
    await renderApp(business.owner);
    await expectText("1 telat");

    await press("Pilih cabang");
    await press("Depok");

    await expectText("Omzet Rp24.500");
    await expectText("Rp24.500");
    await expectNoText("1 telat");
  });

  test("a status count opens its orders", async () => {
    await renderApp(business.owner);

    await press("Dicuci: 1");

    await expectText(/TBT-0001/);
    await expectNoText(/DPK-0001/);
  });

  test("the offline copy of the dashboard survives a full cache", async () => {
    await renderApp(cashier);
    await expectText("Rp14.500");
    await writeCacheEntry(cashier.userId, "large", "x".repeat(1_999_900));

    await renderApp(cashier, { isOnline: false });

    await expectText("Rp14.500");
  });

  test("a cashier sees only their own branch", async () => {
    await renderApp(cashier);

    await expectText("Omzet Rp24.500");
    await expectText("Rp14.500");
    expect(screen.queryByLabelText("Pilih cabang")).toBeNull();
  });

  test("an operator sees the open work and no money", async () => {
    await renderApp(await business.addStaff("operator"));

    await findLabel("Dicuci: 1");
    await expectText("1 telat");
    await expectText("1 kiriman antarcabang");
    await expectNoText(/Rp/);
  });
});

test("the set-up checklist gives way to live figures at the first order", async () => {
  const business = await createTestBusiness();
  await renderApp(business.owner);
  await expectText("1 dari 4");

  await addOrder(business.owner);

  await expectText("Omzet Rp24.500");
  await expectNoText("Siapkan usaha Anda");
});
