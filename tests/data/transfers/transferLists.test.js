import { receiveTransfers, sendTransfers } from "../../../data/transfers/commands.js";
import { queryClosedTransfers, queryPendingTransfers } from "../../../data/transfers/queries.js";
import { createTestBusiness, DEPOK } from "../../support/business.js";
import { listFieldValues } from "../../support/queries.js";
import { addOrder, advanceToStatus } from "../../support/trading.js";

async function createBatch() {
  const business = await createTestBusiness();
  const savedOrders = [await addOrder(business.owner), await addOrder(business.owner)];
  const orders = savedOrders.map(({ orderId, code }) => ({ id: orderId, code }));
  return { business, batch: { batchId: "batch", orders, toBranchId: DEPOK.id } };
}

test("a retried batch records each transfer once", async () => {
  const { business, batch } = await createBatch();

  await sendTransfers(business.owner, batch);
  await sendTransfers(business.owner, batch);

  expect(await business.list("transfers")).toHaveLength(2);
});

test("a batch names the rejected order and sends the other", async () => {
  const { business, batch } = await createBatch();
  await advanceToStatus(business.owner, batch.orders[0].id, "delivered");

  await expect(sendTransfers(business.owner, batch)).rejects.toMatchObject({
    code: "transfer/incomplete",
    details: { orderCodes: "TBT-0001", firstError: { code: "transfer/order-delivered" } },
  });
  expect(await business.list("transfers")).toMatchObject([{ orderCode: "TBT-0002" }]);
});

describe("with TBT-0001 received in Depok and TBT-0002 in transit", () => {
  let owner;

  beforeAll(async () => {
    const { business, batch } = await createBatch();
    owner = business.owner;
    await sendTransfers(owner, batch);
    const transfers = await business.list("transfers");
    await receiveTransfers(
      owner,
      transfers.filter(({ orderCode }) => orderCode === "TBT-0001"),
    );
  });

  function listCodes(buildQuery, filter) {
    return listFieldValues(buildQuery(owner, filter), "orderCode");
  }

  test.each([
    ["incoming", "depok", ["TBT-0002"], ["TBT-0001"]],
    ["outgoing", "tebet", ["TBT-0002"], ["TBT-0001"]],
    ["incoming", null, ["TBT-0002"], ["TBT-0001"]],
    ["incoming", "tebet", [], []],
  ])(
    "the %s list of %s has pending %j and closed %j",
    async (direction, branchId, pending, closed) => {
      const filter = { direction, branchId };

      expect(await listCodes(queryPendingTransfers, { ...filter, maxCount: 10 })).toEqual(pending);
      expect(await listCodes(queryClosedTransfers, filter)).toEqual(closed);
    },
  );
});
