import { saveReceiptSettings } from "../../data/receipts/receiptSettings.js";
import {
  createActors,
  describeDocumentAccess,
  expectAllowed,
  expectDenied,
  listActorsExcept,
  OPERATORS,
  setAs,
} from "../support/rules.js";

const RECEIPT_SETTINGS = { header: "Buka 07.00", footer: "" };

let business;
let actors;

beforeAll(async () => {
  ({ business, actors } = await createActors());
  await business.seed("settings/receipt", RECEIPT_SETTINGS);
});

describeDocumentAccess("settings/receipt", OPERATORS, () => ({ business, actors }));

test("the owner saves the receipt settings", async () => {
  await expectAllowed(saveReceiptSettings(actors.owner, RECEIPT_SETTINGS));
});

test.each(listActorsExcept("owner"))("%s cannot write the receipt settings", async (name) => {
  await expectDenied(setAs(actors[name], `${business.path}/settings/receipt`, RECEIPT_SETTINGS));
});

test.each([
  ["a missing footer", { header: "" }],
  ["an oversized header", { header: "x".repeat(501), footer: "" }],
  ["an oversized footer", { header: "", footer: "x".repeat(501) }],
])("the owner cannot write %s", async (_, fields) => {
  await expectDenied(setAs(actors.owner, `${business.path}/settings/receipt`, fields));
});

test("the owner cannot write an unknown settings document", async () => {
  await expectDenied(setAs(actors.owner, `${business.path}/settings/other`, RECEIPT_SETTINGS));
});
