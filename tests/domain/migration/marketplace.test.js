import { migrateDump } from "../../support/format1Dump.js";

test("an earlier sale is paid, and does not await shipment", async () => {
  const { readRecord } = await migrateDump();

  expect(readRecord("checkouts/sale-paid")).toMatchObject({
    status: "paid",
    awaitsShipment: false,
    shipment: null,
    receivedAt: null,
    gatewayTransactionIds: [],
  });
});

test("a seller's key starts as accepted", async () => {
  expect((await migrateDump()).readRecord("businesses/melati").isGatewayKeyRejected).toBe(false);
});
