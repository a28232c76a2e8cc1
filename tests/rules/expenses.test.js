import { increment, serverTimestamp, where } from "firebase/firestore";
import { writePhoto } from "../../data/photos.js";
import { getBusinessDocument } from "../../data/references.js";
import { createStamp } from "../../data/stamps.js";
import { createExpenseFields } from "../../domain/expenses/expense.js";
import { createId } from "../support/clients.js";
import { commitWrites, omitCollection, overrideFields, recordWrites } from "../support/commits.js";
import {
  createActors,
  describeDocumentAccess,
  expectAllowed,
  expectDenied,
  getAs,
  listActorsExcept,
  listAs,
  OVERSIZED_ID,
  updateAs,
} from "../support/rules.js";
import { addCashSession } from "../support/trading.js";

const BRANCH_CASHIERS = ["owner", "cashier"];
const PHOTO = { id: "front", base64: "AAAA", thumbnailBase64: "AAAA" };

let business;
let actors;
let openSessionId;

beforeAll(async () => {
  ({ business, actors } = await createActors());
  openSessionId = await addCashSession(actors.cashier);
  await commitWrites(recordExpenseWrites(actors.cashier, { expenseId: "gas", photo: PHOTO }));
  await commitWrites(
    recordExpenseWrites(actors.owner, {
      expenseId: "salary",
      sessionId: null,
      category: "salary",
      isPrivate: true,
      photo: PHOTO,
    }),
  );
});

function recordExpenseWrites(
  client,
  { expenseId = createId(), sessionId = openSessionId, photo = null, ...overrides } = {},
) {
  const reference = getBusinessDocument(client, "expenses", expenseId);
  return recordWrites((transaction) => {
    const photoPath = photo && writePhoto(client, transaction, reference, photo);
    const details = {
      branchId: "tebet",
      sessionId,
      category: "gas",
      amountIdr: 5000,
      note: "",
      photoPath,
    };
    transaction.set(reference, {
      ...createExpenseFields(client.staff, details, serverTimestamp()),
      ...overrides,
    });
    if (sessionId === null) return;
    transaction.update(getBusinessDocument(client, "cashSessions", sessionId), {
      expensesIdr: increment(5000),
      expenseCount: increment(1),
      lastEntryId: expenseId,
    });
  });
}

describeDocumentAccess("expenses/gas", BRANCH_CASHIERS, () => ({ business, actors }));
describeDocumentAccess("expenses/gas/thumbnails/front", BRANCH_CASHIERS, () => ({
  business,
  actors,
}));

describeDocumentAccess("expenses/salary", ["owner"], () => ({ business, actors }));

test("a cashier cannot read the photo of a private expense", async () => {
  await expectDenied(getAs(actors.cashier, `${business.path}/expenses/salary/photos/front`));
});

test("a cashier cannot list the branch's expenses without excluding private ones", async () => {
  await expectDenied(
    listAs(actors.cashier, `${business.path}/expenses`, where("branchId", "==", "tebet")),
  );
});

test.each([
  ["cashier", { date: new Date("2026-01-31") }],
  ["cashier", { category: "salary", isPrivate: true }],
  ["owner", { date: new Date("2099-01-31") }],
  ["owner", { category: "salary", isPrivate: false }],
  ["owner", { payslipId: "december" }],
])("%s cannot record an expense outside a session with %j", async (name, overrides) => {
  await expectDenied(
    commitWrites(recordExpenseWrites(actors[name], { ...overrides, sessionId: null })),
  );
});

test("the owner cannot backdate an expense of their session", async () => {
  const overrides = { sessionId: await addCashSession(actors.owner), date: new Date("2026-01-31") };

  await expectDenied(commitWrites(recordExpenseWrites(actors.owner, overrides)));
});

test.each(BRANCH_CASHIERS)("%s records an expense outside a session", async (name) => {
  await expectAllowed(commitWrites(recordExpenseWrites(actors[name], { sessionId: null })));
});

test.each(listActorsExcept(...BRANCH_CASHIERS))(
  "%s cannot record an expense in the branch",
  async (name) => {
    await expectDenied(commitWrites(recordExpenseWrites(actors[name], { sessionId: null })));
  },
);

test.each(["cashSessions", "expenses"])(
  "an expense's commit cannot omit %s",
  async (collectionId) => {
    await expectDenied(
      commitWrites(omitCollection(recordExpenseWrites(actors.cashier), collectionId)),
    );
  },
);

test.each(["expensesIdr", "expenseCount"])(
  "an expense cannot add another amount to the session's %s",
  async (field) => {
    const writes = recordExpenseWrites(actors.cashier);

    await expectDenied(
      commitWrites(overrideFields(writes, { cashSessions: { [field]: increment(2) } })),
    );
  },
);

test("an expense can have images of the maximum sizes", async () => {
  const photo = { ...PHOTO, base64: "A".repeat(266668), thumbnailBase64: "A".repeat(40000) };

  await expectAllowed(commitWrites(recordExpenseWrites(actors.cashier, { photo })));
});

test.each([
  ["an unknown category", { category: "holiday" }],
  ["an earlier date", { date: new Date(0) }],
  ["a void reason", { voidReason: "Salah" }],
  ["an oversized id", { expenseId: OVERSIZED_ID, sessionId: null }],
  ["an oversized note", { note: "x".repeat(501) }],
  ["another record's photo path", { photoPath: "products/other/photos/front" }],
  ["an oversized photo id", { photo: { ...PHOTO, id: OVERSIZED_ID } }],
  ["an oversized photo", { photo: { ...PHOTO, base64: "A".repeat(266669) } }],
  [
    "a thumbnail that is oversized only in bytes",
    { photo: { ...PHOTO, thumbnailBase64: "é".repeat(20001) } },
  ],
])("a new expense cannot have %s", async (_, overrides) => {
  await expectDenied(commitWrites(recordExpenseWrites(actors.cashier, overrides)));
});

test.each(BRANCH_CASHIERS)("%s cannot void their own expense directly", async (name) => {
  const expenseId = createId();
  await commitWrites(recordExpenseWrites(actors[name], { expenseId, sessionId: null }));
  const fields = { voided: createStamp(actors[name]), voidReason: "Salah" };

  await expectDenied(updateAs(actors[name], `${business.path}/expenses/${expenseId}`, fields));
});
