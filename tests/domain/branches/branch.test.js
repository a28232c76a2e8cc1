import { branchSchema, suggestCodePrefix } from "../../../domain/branches/branch.js";
import { parseInput } from "../../../domain/fieldSchemas.js";
import { getErrorCode } from "../../support/errors.js";

function parseBranch(fields) {
  return parseInput(branchSchema, { name: "Tebet", codePrefix: "TBT", timeZone: "WIB", ...fields });
}

test.each([
  ["Tebet", "TBT"],
  ["cabang Bekasi", "BKS"],
  ["Ubud", "UBD"],
  ["Bali", "BAL"],
  ["Pondok Indah 2", "PND"],
  ["Élite", "ELT"],
  ["Cabang 2", "CBN"],
  ["88", ""],
])("suggests for %j the prefix %j", (name, expected) => {
  expect(suggestCodePrefix(name)).toBe(expected);
});

test("does not suggest a prefix that another branch has", () => {
  expect(suggestCodePrefix("Tebet Barat", ["TBT", "TBB"])).toBe("TBR");
});

test("normalizes a typed prefix", () => {
  expect(parseBranch({ codePrefix: " tbt- " }).codePrefix).toBe("TBT");
});

test.each([
  ["150 m", 150],
  ["1.000", 1000],
  ["", 100],
])("reads the geofence %j as %d metres", (geofenceM, expected) => {
  expect(parseBranch({ geofenceM }).geofenceM).toBe(expected);
});

test.each([
  [{ codePrefix: "T" }, "branch/invalid-prefix"],
  [{ codePrefix: "TB1" }, "branch/invalid-prefix"],
  [{ codePrefix: "TEBET" }, "branch/invalid-prefix"],
  [{ geofenceM: "19" }, "branch/invalid-geofence"],
  [{ geofenceM: "5001" }, "branch/invalid-geofence"],
  [{ geofenceM: "50,5" }, "branch/invalid-geofence"],
  [{ timeZone: null }, "field/required"],
])("rejects %j with %s", (fields, code) => {
  expect(getErrorCode(() => parseBranch(fields))).toBe(code);
});
