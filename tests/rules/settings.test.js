import { saveMessageTemplate } from "../../data/messages/messages.js";
import { saveReceiptSettings } from "../../data/receipts/receiptSettings.js";
import {
  ACTOR_NAMES,
  createActors,
  deleteAs,
  expectAllowed,
  expectDenied,
  getAs,
  listActorsExcept,
  listAs,
  setAs,
  updateAs,
} from "../support/rules.js";

const READERS = ["owner", "cashier", "operator", "otherBranchCashier"];
const RECEIPT_SETTINGS = { header: "Buka 07.00", footer: "" };

let business;
let actors;

beforeAll(async () => {
  ({ business, actors } = await createActors());
  await business.seed("credentials/whatsApp", { ciphertext: "secret" });
  await business.seed("settings/chatChannel", { displayPhone: "+62 812-0000-0001" });
});

function resolvePath(relativePath) {
  return `${business.path}/${relativePath}`;
}

describe.each([
  ["settings/receipt", RECEIPT_SETTINGS],
  ["settings/messages", { ready: "Siap diambil." }],
])("%s", (path, fields) => {
  test.each(READERS)("%s reads it", async (name) => {
    await expectAllowed(getAs(actors[name], resolvePath(path)));
  });

  test.each(listActorsExcept(...READERS))("%s cannot read it", async (name) => {
    await expectDenied(getAs(actors[name], resolvePath(path)));
  });

  test.each(listActorsExcept("owner"))("%s cannot write it", async (name) => {
    await expectDenied(setAs(actors[name], resolvePath(path), fields));
  });

  test("the owner cannot delete it", async () => {
    await expectDenied(deleteAs(actors.owner, resolvePath(path)));
  });
});

test("the owner saves the receipt settings", async () => {
  await expectAllowed(saveReceiptSettings(actors.owner, RECEIPT_SETTINGS));
});

test("saving one template keeps the others", async () => {
  await saveMessageTemplate(actors.owner, { kind: "ready", template: "Siap." });
  await saveMessageTemplate(actors.owner, { kind: "reminder", template: "Sisa {sisa}." });

  expect(await business.read("settings/messages")).toEqual({
    id: "messages",
    ready: "Siap.",
    reminder: "Sisa {sisa}.",
  });
});

test.each([
  ["a missing footer", "receipt", { header: "" }],
  ["a long header", "receipt", { header: "x".repeat(501), footer: "" }],
  ["an extra field", "receipt", { ...RECEIPT_SETTINGS, logo: "" }],
  ["a blank template", "messages", { ready: "" }],
  ["a numeric template", "messages", { received: 1 }],
  ["an unknown kind", "messages", { promotion: "Diskon" }],
  ["an unknown document", "other", RECEIPT_SETTINGS],
])("the owner cannot write %s", async (_, documentId, fields) => {
  await expectDenied(setAs(actors.owner, resolvePath(`settings/${documentId}`), fields));
});

describe("chat channel", () => {
  test.each(ACTOR_NAMES)("%s cannot read the token", async (name) => {
    await expectDenied(getAs(actors[name], resolvePath("credentials/whatsApp")));
    await expectDenied(listAs(actors[name], resolvePath("credentials")));
  });

  test("the owner reads the channel's status", async () => {
    await expectAllowed(getAs(actors.owner, resolvePath("settings/chatChannel")));
  });

  test.each(listActorsExcept("owner"))("%s cannot read the channel's status", async (name) => {
    await expectDenied(getAs(actors[name], resolvePath("settings/chatChannel")));
  });

  test.each(ACTOR_NAMES)("%s cannot list the sent messages", async (name) => {
    await expectDenied(listAs(actors[name], resolvePath("chatMessages")));
  });

  test.each(["credentials/whatsApp", "settings/chatChannel", "chatMessages/first"])(
    "the owner cannot write %s",
    async (path) => {
      await expectDenied(setAs(actors.owner, resolvePath(path), { displayPhone: "" }));
    },
  );

  test("the owner cannot set hasChatChannel", async () => {
    await expectDenied(updateAs(actors.owner, business.path, { hasChatChannel: true }));
  });
});
