import { migrateDump } from "../../support/format1Dump.js";

test("a one-off billing run loses chosenMemberIds", async () => {
  const { readRecord } = await migrateDump();

  const billingRun = readRecord("communities/jaksel/billingRuns/one-off-banner");

  expect(billingRun.title).toBe("Spanduk");
  expect(billingRun).not.toHaveProperty("chosenMemberIds");
});
