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

test("only an admin reads a community's import, and no client writes it", async () => {
  const { path, manager, member } = await createTestCommunity();
  const importPath = `${path}/imports/first`;
  await seedDocuments({ [importPath]: { status: "imported" } });

  await expectAllowed(getAs(manager, importPath));
  await expectDenied(getAs(member, importPath));
  await expectDenied(getAs(manager, `${importPath}/chunks/0`));
  await expectDenied(setAs(manager, importPath, { status: "undone" }));
});
