import { correctCashCount } from "../../data/cash/commands.js";
import { createActors, describeDocumentAccess } from "../support/rules.js";
import { addCashSession } from "../support/trading.js";

let business;
let actors;

beforeAll(async () => {
  ({ business, actors } = await createActors());
  await correctCashCount(actors.cashier, {
    sessionId: await addCashSession(actors.cashier, { sessionId: "morning" }),
    field: "openingIdr",
    expectedIdr: 100000,
    amountIdr: 10000,
    reason: "Salah ketik",
  });
});

describeDocumentAccess("cashCorrections/morning", ["owner", "cashier"], () => ({
  business,
  actors,
}));
