import { serverTimestamp } from "firebase/firestore";
import { createCustomerFields } from "../../domain/customers/customer.js";
import { createBalances } from "../../domain/prepaid/balances.js";
import {
  CASHIERS,
  createActors,
  describeDocumentAccess,
  expectAllowed,
  expectDenied,
  setAs,
  updateAs,
} from "../support/rules.js";
import { addOrder } from "../support/trading.js";

const READERS = {
  packages: CASHIERS,
  customerPackages: CASHIERS,
  prepaidLedger: CASHIERS,
  prepaidCounters: [],
};
const BALANCES = createBalances({
  depositIdr: 900000,
  bonusIdr: 0,
  lastTopUpAt: null,
  packages: [],
});

let context;
let owner;
let path;
let order;

beforeAll(async () => {
  context = await createActors();
  ({ owner } = context.actors);
  ({ path } = context.business);
  order = await addOrder(owner);
  await Promise.all(
    Object.keys(READERS).map((name) =>
      context.business.seed(`${name}/stored`, { branchId: "tebet" }),
    ),
  );
});

describe.each(Object.entries(READERS))("%s", (collection, readers) => {
  describeDocumentAccess(`${collection}/stored`, readers, () => context);

  test("the owner cannot create a document", async () => {
    await expectDenied(setAs(owner, `${path}/${collection}/new`, { branchId: "tebet" }));
  });
});

test("the owner cannot write a customer's balances", async () => {
  await expectDenied(
    updateAs(owner, `${path}/customers/${order.customerId}`, { prepaid: BALANCES }),
  );
});

test("the owner cannot create a customer with balances", async () => {
  const fields = createCustomerFields({
    businessId: context.business.id,
    profile: { name: "Budi", phone: null, address: "" },
    createdAt: serverTimestamp(),
  });

  await expectDenied(setAs(owner, `${path}/customers/budi`, { ...fields, prepaid: BALANCES }));
  await expectAllowed(setAs(owner, `${path}/customers/budi`, fields));
});

test("the owner cannot mark an order as paid from the deposit", async () => {
  const prepaid = { depositPaidIdr: 24500 };

  await expectDenied(updateAs(owner, `${path}/orders/${order.orderId}`, { prepaid }));
});

test("the owner cannot write the business's flag", async () => {
  await expectDenied(updateAs(owner, path, { hasPrepaid: true }));
});
