import { addOrderToBatch, getReturnBranchId } from "../../../domain/transfers/transfer.js";
import { getErrorCode } from "../../support/errors.js";

const OWNER = { id: "dewi", role: "owner", branchId: "tebet" };

function createOrder(id, fields) {
  return {
    id,
    status: "received",
    branchId: "tebet",
    originBranchId: "tebet",
    transferId: null,
    ...fields,
  };
}

test("an order scanned twice is in the batch once", () => {
  const orders = addOrderToBatch(OWNER, [createOrder("b"), createOrder("a")], createOrder("a"));

  expect(orders.map(({ id }) => id)).toEqual(["a", "b"]);
});

test.each([
  [{ transferId: "pending" }, "order/in-transit"],
  [{ status: "delivered" }, "transfer/order-delivered"],
  [{ status: "cancelled" }, "order/cancelled"],
  [{ branchId: "depok" }, "transfer/mixed-branches"],
])("a batch rejects an order with %j", (fields, code) => {
  expect(
    getErrorCode(() => addOrderToBatch(OWNER, [createOrder("a")], createOrder("b", fields))),
  ).toBe(code);
});

test.each([
  [["depok", "depok"], "depok"],
  [["depok", "bekasi"], null],
  [["tebet"], null],
])("orders in Tebet from %j return to %j", (originBranchIds, expected) => {
  const orders = originBranchIds.map((originBranchId, index) =>
    createOrder(index, { originBranchId }),
  );

  expect(getReturnBranchId(orders)).toBe(expected);
});
