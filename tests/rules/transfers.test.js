import { serverTimestamp } from "firebase/firestore";
import { getBusinessDocument } from "../../data/references.js";
import { createAuthorFields } from "../../data/stamps.js";
import { sendTransfer } from "../../data/transfers/commands.js";
import { createId } from "../support/clients.js";
import { commitWrites, omitCollection, recordRevision } from "../support/commits.js";
import {
  claimOwnerRole,
  createActors,
  describeDocumentAccess,
  expectAllowed,
  expectDenied,
  listActorsExcept,
  OPERATORS,
  updateAs,
} from "../support/rules.js";
import { addOrder } from "../support/trading.js";

let business;
let actors;

beforeAll(async () => {
  ({ business, actors } = await createActors());
  await sendOrder(actors.cashier, "sent");
});

async function sendOrder(client, transferId = createId()) {
  const { orderId } = await addOrder(actors.cashier);
  const ids = { transferId, orderId };
  await sendTransfer(claimOwnerRole(client), { ...ids, toBranchId: "depok" });
  return ids;
}

async function recordReceipt(client) {
  const { transferId, orderId } = await sendOrder(actors.cashier);
  const fields = {
    status: "received",
    closedBy: createAuthorFields(client),
    receivedAt: serverTimestamp(),
  };
  return [
    ...(await recordRevision(business, client, {
      orderId,
      fields: { branchId: "depok", transferId: null },
    })),
    { method: "update", reference: getBusinessDocument(client, "transfers", transferId), fields },
  ];
}

describeDocumentAccess("transfers/sent", OPERATORS, () => ({ business, actors }));

test("the sender cannot change the destination", async () => {
  await expectDenied(
    updateAs(actors.cashier, `${business.path}/transfers/sent`, { toBranchId: "tebet" }),
  );
});

test.each(listActorsExcept("owner", "cashier", "operator"))(
  "%s cannot send an order",
  async (name) => {
    await expectDenied(sendOrder(actors[name]));
  },
);

test("the destination confirms receipt", async () => {
  await expectAllowed(commitWrites(await recordReceipt(actors.otherBranchCashier)));
});

test("the sender cannot confirm receipt", async () => {
  await expectDenied(commitWrites(await recordReceipt(actors.cashier)));
});

test.each(["transfers", "orders", "customers"])(
  "a receipt cannot omit %s",
  async (collectionId) => {
    await expectDenied(
      commitWrites(omitCollection(await recordReceipt(actors.otherBranchCashier), collectionId)),
    );
  },
);
