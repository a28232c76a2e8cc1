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
    const dueAt = new Date("2020-01-01");
    const tebetOrder = await addOrder(cashier, { tender, dueAt });
    await advanceToStatus(cashier, tebetOrder.orderId, "washing");
    const { orderId } = await addOrder(business.owner, { branch: DEPOK, dueAt });
    await sendTransfer(business.owner, { transferId: createId(), orderId, toBranchId: "tebet" });
  });

  test("the owner sees today's money and the sessions of all branches", async () => {
    await renderApp(business.owner);

    await expectText("Rp10.000");
    await expectText("Omzet Rp49.000 · 2 nota · 7 kg");
    await expectText("Piutang Rp39.000");
    await expectText(/ · laci Rp110\.000$/);
    await expectText("Kasir sedang tutup");
    await findLabel(/^Uang masuk 7 hari terakhir(, \S+ Rp0){6}, \S+ Rp10\.000$/);
  });

  test("the branch picker narrows the figures to one branch", async () => {
    await renderApp(business.owner);
    await expectText("2 telat");

    await press("Pilih cabang");
    await press("Depok");

    await expectText("Omzet Rp24.500 · 1 nota · 3,5 kg");
    await expectText("Piutang Rp24.500");
    await expectText("1 telat");
  });

  test("a stage opens its orders", async () => {
    await renderApp(business.owner);

    await press("Cuci: 1");

    await expectText(/TBT-0001/);
    await expectNoText(/DPK-0001/);
  });

  test("a branch opens its cash session", async () => {
    await renderApp(business.owner);

    await press(/ · laci Rp110\.000$/);

    await expectText(/Modal awal/);
  });

  test("the offline copy of the dashboard survives a full cache", async () => {
    await renderApp(cashier);
    await expectText("Piutang Rp14.500");
    for (const key of ["first", "second", "third"]) {
      await writeCacheEntry(cashier.userId, key, "x".repeat(999_900));
    }

    await renderApp(cashier, { isOnline: false });

    await expectText("Piutang Rp14.500");
  });

  test("a cashier sees only their own branch", async () => {
    await renderApp(cashier);

    await expectText("Omzet Rp24.500 · 1 nota · 3,5 kg");
    await expectText("Piutang Rp14.500");
    expect(screen.queryByLabelText("Pilih cabang")).toBeNull();
  });

  test("an operator sees the open work and no money", async () => {
    await renderApp(await business.addStaff("operator"));

    await findLabel("Cuci: 1");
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

  await expectText("Omzet Rp24.500 · 1 nota · 3,5 kg");
  await expectNoText("Siapkan usaha Anda");
});
