import { createInvite, leaveBusiness } from "../../../data/staff/staff.js";
import { defineTrigger } from "../../../functions/src/shared/defineTrigger.js";
import { firestore } from "../../../functions/src/shared/firebase.js";
import { migrateCollection } from "../../../scripts/migration/migrateCollection.js";
import { migrateBusiness } from "../../../scripts/migration/migrateProject.js";
import { MIGRATION_STEPS } from "../../../scripts/migration/steps.js";
import { createTestBusiness } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { readCollection, readDocument } from "../../support/database.js";
import { expectRejection } from "../../support/errors.js";
import { expectMigratedDocuments, readDump, writeRecords } from "../../support/format1Dump.js";
import { expectSummariesToMatchRecords } from "../../support/summaryEvents.js";
import { waitUntil } from "../../support/waitUntil.js";

// The dump causes several hundred events, which share the emulator's queue with other test files.
const EVENT_QUEUE_TIMEOUT_MS = 300_000;

describe("a business of the dump, migrated with the triggers on", () => {
  const path = "businesses/melati";
  const business = { list: (name) => readCollection(`${path}/${name}`) };
  const entries = [...readDump()].filter(([entryPath]) => entryPath.startsWith(path));
  const dumpPaths = entries.map(([entryPath]) => entryPath);

  async function deliverUpdate(businessId, documentPath) {
    const handler = jest.fn();
    const trigger = defineTrigger({ eventType: "updated", document: documentPath }, handler);
    const after = await firestore.doc(`businesses/${businessId}/${documentPath}`).get();
    await trigger.run({ params: { businessId }, data: { after } });
    return handler;
  }

  beforeAll(async () => {
    // The transform of an enrollment reads its course and that course's organizer.
    const sharedEntries = [...readDump()].filter(([entryPath]) =>
      /^(courses|organizers)\//.test(entryPath),
    );
    await writeRecords(firestore, [...sharedEntries, ...entries]);
    await migrateBusiness(await readDocument(path), MIGRATION_STEPS, jest.fn());

    // The emulator dispatches events in order, so this one follows all of the migration's.
    const { id, ...expense } = await readDocument(`${path}/expenses/expense-salary`);
    await firestore.doc(`${path}/expenses/later`).set({ ...expense, date: new Date("2030-01-15") });
    await waitUntil(
      async () => expect(await readDocument(`${path}/summaries/tebet_2030-01`)).not.toBeNull(),
      EVENT_QUEUE_TIMEOUT_MS,
    );
  }, EVENT_QUEUE_TIMEOUT_MS);

  test("holds exactly what the transforms return", async () => {
    await expectMigratedDocuments(firestore, dumpPaths);
  });

  test("has summaries that equal a recomputation", async () => {
    await expectSummariesToMatchRecords(business);
  });

  test("has the sales, revenue and receivables that release 1 summarized", async () => {
    const getFigures = ({ totals }) =>
      [totals.salesIdr, totals.revenueIdr, totals.balanceIdr].map((amountIdr) => amountIdr ?? 0);
    const summaryEntries = entries.filter(([entryPath]) => entryPath.includes("/summaries/"));

    for (const [summaryPath, summary] of summaryEntries) {
      // A rebuild stores no summary whose totals are all 0.
      const rebuiltSummary = (await readDocument(summaryPath)) ?? { totals: {} };
      expect(getFigures(rebuiltSummary)).toEqual(getFigures(summary));
    }
  });

  test.each([
    ["auditEvents", 12],
    ["chatMessages", 1],
  ])("has no new document in %s", async (name, expectedCount) => {
    expect(await business.list(name)).toHaveLength(expectedCount);
  });

  test("a trigger ignores a late event of the migration's write", async () => {
    expect(await deliverUpdate("melati", "orders/order-ready")).not.toHaveBeenCalled();
  });

  test("a trigger handles a later write", async () => {
    expect(await deliverUpdate("melati", "expenses/later")).toHaveBeenCalledTimes(1);
  });

  test("a trigger ignores a business in an older format", async () => {
    const { id } = await createTestBusiness({ format: 1 });

    expect(await deliverUpdate(id, "services/kiloan")).not.toHaveBeenCalled();
  });
});

describe("migrateCollection", () => {
  const addDouble = (record) => ({ ...record, double: record.value * 2 });
  let pattern;

  beforeEach(() => {
    pattern = `samples-${createId()}`;
  });

  test("transforms every page, and logs each", async () => {
    const logProgress = jest.fn();
    await writeRecords(
      firestore,
      Array.from({ length: 401 }, (_, index) => [`${pattern}/${index}`, { value: 1 }]),
    );

    await migrateCollection({ pattern, transforms: [addDouble] }, logProgress);

    expect((await readCollection(pattern)).filter(({ double }) => double === 2)).toHaveLength(401);
    expect(logProgress).toHaveBeenCalledTimes(3);
  });

  test("keeps a concurrent update and a concurrent deletion", async () => {
    await writeRecords(firestore, [
      [`${pattern}/updated`, { value: 1 }],
      [`${pattern}/deleted`, { value: 1 }],
    ]);
    const transform = jest.fn(addDouble).mockImplementationOnce(async (record) => {
      await firestore.doc(`${pattern}/updated`).update({ value: 5 });
      await firestore.doc(`${pattern}/deleted`).delete();
      return addDouble(record);
    });

    await migrateCollection({ pattern, transforms: [transform] }, jest.fn());

    expect(await readCollection(pattern)).toEqual([{ id: "updated", value: 5, double: 10 }]);
  });
});

test.each([
  ["with roles", createInvite, { requestId: "request", role: "cashier", branchId: "tebet" }],
  ["without roles", leaveBusiness, {}],
])("an operation %s rejects a business in an older format", async (_, command, input) => {
  const { owner } = await createTestBusiness({ format: 1 });

  await expectRejection(command(owner, input), "migration/pending");
});
