import { createTestCommunity } from "../support/community.js";
import { seedDocuments } from "../support/database.js";
import {
  createActors,
  describeDocumentAccess,
  expectAllowed,
  expectDenied,
  getAs,
  setAs,
} from "../support/rules.js";

let context;

beforeAll(async () => {
  context = await createActors();
  await context.business.seed("imports/first", { status: "imported" });
  await context.business.seed("imports/first/chunks/0", { isCommitted: true });
});

describeDocumentAccess("imports/first", ["owner"], () => context);
describeDocumentAccess("imports/first/chunks/0", [], () => context);

describe("a community's import", () => {
  let community;
  let path;

  beforeAll(async () => {
    community = await createTestCommunity();
    path = `${community.path}/imports/first`;
    await seedDocuments({ [path]: { status: "imported" } });
  });

  test("an admin reads it", async () => {
    await expectAllowed(getAs(community.manager, path));
  });

  test("a member cannot read it", async () => {
    await expectDenied(getAs(community.member, path));
  });

  test("an admin cannot read its chunks", async () => {
    await expectDenied(getAs(community.manager, `${path}/chunks/0`));
  });

  test("an admin cannot write it", async () => {
    await expectDenied(setAs(community.manager, path, { status: "undone" }));
  });
});
