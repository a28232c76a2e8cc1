import { editOrder } from "../../../data/orders/commands.js";
import { reassignWork, savePieceRates } from "../../../data/wages/commands.js";
import { createOrderLine } from "../../../domain/orders/orderPricing.js";
import { createTestBusiness, KILOAN } from "../../support/business.js";
import { expectRejection } from "../../support/errors.js";
import { createEditInput } from "../../support/trading.js";
import { addWork, payMonth, readDraft } from "../../support/wages.js";
import { waitUntil } from "../../support/waitUntil.js";

let business;
let joko;
let orderId;
let payslipId;

function waitForDraft(worker, month, expected) {
  return waitUntil(async () =>
    expect(await readDraft(worker, worker, month)).toMatchObject(expected),
  );
}

beforeEach(async () => {
  business = await createTestBusiness();
  joko = await business.addStaff("operator");
  await savePieceRates(business.owner, { ratesIdr: { ironing_kg: 1000 } });
  orderId = await addWork(business, joko, { qty: 8 });
  await waitForDraft(joko, "2025-11", { netIdr: 8000 });
  payslipId = await payMonth(business, joko);
});

test("work reassigned after payment is deducted from the next payslip and paid to the colleague", async () => {
  const sari = await business.addStaff("cashier");

  await reassignWork(business.owner, {
    orderId,
    task: "ironing",
    expectedStaffId: joko.userId,
    staffId: sari.userId,
  });

  await waitForDraft(joko, "2025-12", {
    corrections: [{ payslipId, hundredths: -800, amountIdr: -8000 }],
  });
  await waitForDraft(sari, "2025-11", { netIdr: 8000 });
  expect((await business.read(`payslips/${payslipId}`)).netIdr).toBe(8000);
});

test("a weight corrected after payment is paid at the frozen rate", async () => {
  await savePieceRates(business.owner, { ratesIdr: { ironing_kg: 5000 } });
  const order = await business.read(`orders/${orderId}`);

  await editOrder(business.owner, createEditInput(order, [createOrderLine(KILOAN, 9.5)]));

  await waitForDraft(joko, "2025-12", {
    corrections: [{ hundredths: 150, rateIdr: 1000 }],
    netIdr: 1500,
  });
});

test("the callable denies a cashier a colleague's draft", async () => {
  await expectRejection(readDraft(await business.addStaff("cashier"), joko), "access/role");
});
