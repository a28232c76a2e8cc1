import { isOlderVersion, MINIMUM_APP_VERSION } from "../../../domain/migration/appVersion.js";
import { CURRENT_FORMAT } from "../../../domain/migration/storedFormat.js";
import packageJson from "../../../package.json";
import { MIGRATION_STEPS } from "../../../scripts/migration/steps.js";
import { migrateDump, readDump } from "../../support/format1Dump.js";

test("the last step produces the current format", () => {
  expect(MIGRATION_STEPS.at(-1).format).toBe(CURRENT_FORMAT);
});

test("every transform returns a migrated record unchanged", async () => {
  const { records } = await migrateDump();

  const repeated = await migrateDump(records);

  expect([...repeated.records]).toEqual([...records]);
});

test("no transform changes a stored amount", async () => {
  const { readRecord } = await migrateDump();

  const changedAmounts = [...readDump()].flatMap(([path, record]) =>
    Object.entries(readRecord(path))
      .filter(
        ([field, value]) =>
          /Idr$|^points$/.test(field) &&
          typeof record[field] === "number" &&
          record[field] !== value,
      )
      .map(([field]) => `${path}: ${field}`),
  );

  expect(changedAmounts).toEqual([]);
});

test.each([
  ["1.9.9", "2.0.0", true],
  ["2.0.0", "2.0.0", false],
  ["2.0.0", "2.0.1", true],
  ["2.10.0", "2.9.0", false],
])("isOlderVersion(%s, %s) is %s", (version, otherVersion, expected) => {
  expect(isOlderVersion(version, otherVersion)).toBe(expected);
});

test("this app satisfies the minimum version that its migration publishes", () => {
  expect(isOlderVersion(packageJson.version, MINIMUM_APP_VERSION)).toBe(false);
});
