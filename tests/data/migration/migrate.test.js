// The command migrates a whole project, so each test has a project of its own in the emulator.
import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { Firestore } from "firebase-admin/firestore";
import { createId } from "../../support/clients.js";
import { expectMigratedDocuments, readDump, writeRecords } from "../../support/format1Dump.js";

const DUMP = readDump();
const DUMP_PATHS = [...DUMP.keys()];

let projectId;
let firestore;

beforeEach(() => {
  projectId = `demo-${createId()}`;
  firestore = new Firestore({ projectId });
});

afterEach(() => firestore.terminate());

function runMigration(environment = { GCLOUD_PROJECT: projectId }) {
  const env = { ...process.env, ...environment };
  return promisify(execFile)(process.execPath, ["scripts/migrate.js"], { env });
}

async function readUpdateTimes() {
  const snapshots = await firestore.getAll(...DUMP_PATHS.map((path) => firestore.doc(path)));
  return snapshots.map(({ updateTime }) => updateTime);
}

async function readField(path, field) {
  return (await firestore.doc(path).get()).get(field);
}

test("migrates every document, and a second run writes none", async () => {
  await writeRecords(firestore, DUMP);

  const firstRun = await runMigration();
  const updateTimes = await readUpdateTimes();
  const secondRun = await runMigration();

  expect(firstRun.stdout).toContain("businesses/melati/orders: 25 read, 25 changed");
  expect(firstRun.stdout).toContain("4 migrated, 0 up to date, 0 failed");
  expect(secondRun.stdout).toContain("0 migrated, 4 up to date, 0 failed");
  expect(await readUpdateTimes()).toEqual(updateTimes);
  await expectMigratedDocuments(firestore, DUMP_PATHS);
});

test("names a failing document, migrates the other businesses, and resumes", async () => {
  const path = "businesses/melati/orders/order-ready";
  await writeRecords(firestore, DUMP);
  await firestore.doc(path).update({ lines: null });

  await expect(runMigration()).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining("3 migrated, 0 up to date, 1 failed"),
    stderr: expect.stringContaining(path),
  });
  expect(await readField("businesses/melati", "format")).toBeUndefined();
  await firestore.doc(path).update({ lines: DUMP.get(path).lines });
  await runMigration();

  await expectMigratedDocuments(firestore, DUMP_PATHS);
});

test.each([
  [{}, "2.0.0"],
  [{ minimumAppVersion: "2.10.0" }, "2.10.0"],
])("with the deployment %j, publishes the minimum version %s", async (fields, expectedVersion) => {
  await firestore.doc("deployment/current").set(fields);

  await runMigration();

  expect(await readField("deployment/current", "minimumAppVersion")).toBe(expectedVersion);
});

test("requires GCLOUD_PROJECT", async () => {
  await expect(runMigration({ GCLOUD_PROJECT: "" })).rejects.toMatchObject({
    code: 2,
    stderr: expect.stringContaining("GCLOUD_PROJECT"),
  });
});
