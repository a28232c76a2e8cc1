import { migrateDump } from "../../support/format1Dump.js";

test("a stock item gets a name to sort by, and keeps its quantity", async () => {
  const { readRecord } = await migrateDump();

  expect(readRecord("businesses/melati/stockItems/detergent")).toMatchObject({
    name: "Deterjen cair",
    sortName: "deterjen cair",
    qty: 3.5,
  });
});
