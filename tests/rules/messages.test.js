import { saveMessageTemplate } from "../../data/messages/messages.js";
import {
  ACTOR_NAMES,
  createActors,
  describeDocumentAccess,
  expectAllowed,
  expectDenied,
  getAs,
  listActorsExcept,
  listAs,
  OPERATORS,
  setAs,
  updateAs,
} from "../support/rules.js";

let business;
let actors;

beforeAll(async () => {
  ({ business, actors } = await createActors());
  await business.seed("credentials/whatsApp", { ciphertext: "secret" });
  await business.seed("settings/chatChannel", { displayPhone: "+62 812-0000-0001" });
  await business.seed("settings/messages", { ready: "Siap diambil." });
});

function resolvePath(relativePath) {
  return `${business.path}/${relativePath}`;
}

describeDocumentAccess("settings/messages", OPERATORS, () => ({ business, actors }));

test.each(listActorsExcept("owner"))("%s cannot write a template", async (name) => {
  await expectDenied(setAs(actors[name], resolvePath("settings/messages"), { ready: "Siap." }));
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
  ["a blank template", { ready: "" }],
  ["an oversized template", { ready: "x".repeat(501) }],
  ["a numeric template", { received: 1 }],
  ["an unknown kind", { promotion: "Diskon" }],
])("the owner cannot write %s", async (_, fields) => {
  await expectDenied(setAs(actors.owner, resolvePath("settings/messages"), fields));
});

describe("chat channel", () => {
  test.each(ACTOR_NAMES)("%s cannot read the token", async (name) => {
    await expectDenied(getAs(actors[name], resolvePath("credentials/whatsApp")));
  });

  test.each(ACTOR_NAMES)("%s cannot list the credentials", async (name) => {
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
