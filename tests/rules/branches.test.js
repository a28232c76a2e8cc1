import { doc, serverTimestamp, writeBatch } from "firebase/firestore";
import { saveBranch } from "../../data/branches/branches.js";
import { TEBET } from "../support/business.js";
import { createSecondClient } from "../support/clients.js";
import {
  ACTIVE_STAFF,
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

const BOGOR = { branchId: "bogor", name: "Bogor", codePrefix: "BGR", timeZone: "WIB" };

let business;
let actors;

beforeAll(async () => {
  ({ business, actors } = await createActors());
  await saveBranch(actors.owner, BOGOR);
});

function createBranchDirectly(client, { branchId = "ubud", hasLookup = true, ...overrides } = {}) {
  const { id, ...fields } = TEBET;
  const branch = {
    ...fields,
    codePrefix: "UBD",
    businessId: business.id,
    createdAt: serverTimestamp(),
    ...overrides,
  };
  const batch = writeBatch(client.firestore);
  batch.set(doc(client.firestore, business.path, "branches", branchId), branch);
  if (hasLookup) {
    batch.set(doc(client.firestore, business.path, "codePrefixes", branch.codePrefix), {
      branchId,
    });
  }
  return batch.commit();
}

test.each(ACTIVE_STAFF)("%s lists branches", async (name) => {
  await expectAllowed(listAs(actors[name], `${business.path}/branches`));
});

test.each(listActorsExcept(...ACTIVE_STAFF))("%s cannot list branches", async (name) => {
  await expectDenied(listAs(actors[name], `${business.path}/branches`));
});

test("the owner creates a branch with its prefix lookup", async () => {
  await expectAllowed(createBranchDirectly(actors.owner, { branchId: "kuta", codePrefix: "KUT" }));
});

test.each(listActorsExcept("owner"))("%s cannot create a branch", async (name) => {
  await expectDenied(createBranchDirectly(actors[name]));
});

test.each([
  { hasLookup: false },
  { codePrefix: "BGR" },
  { codePrefix: "BGR", hasLookup: false },
  { codePrefix: "bgr" },
  { branchId: "a.b" },
  { timeZone: "UTC" },
  { businessId: "other" },
  { extra: true },
])("the owner cannot create a branch with %j", async (overrides) => {
  await expectDenied(createBranchDirectly(actors.owner, overrides));
});

test("a retried save succeeds", async () => {
  await expectAllowed(saveBranch(actors.owner, BOGOR));
});

test("a retry with another time zone is rejected", async () => {
  await expect(saveBranch(actors.owner, { ...BOGOR, timeZone: "WIT" })).rejects.toMatchObject({
    code: "save/input-changed",
  });
});

test("only one of two simultaneous branches gets a prefix", async () => {
  const outcomes = await Promise.allSettled(
    ["first", "second"].map((branchId) =>
      saveBranch(actors.owner, { ...BOGOR, branchId, name: branchId, codePrefix: "SAME" }),
    ),
  );

  expect(outcomes.map(({ status, reason }) => reason?.code ?? status).sort()).toEqual([
    "branch/prefix-taken",
    "fulfilled",
  ]);
});

test("only one of two simultaneous branches gets a name", async () => {
  const secondDevice = await createSecondClient(actors.owner);
  const outcomes = await Promise.allSettled([
    saveBranch(actors.owner, { ...BOGOR, branchId: "one", name: "Cibubur", codePrefix: "CBA" }),
    saveBranch(secondDevice, { ...BOGOR, branchId: "two", name: "cibubur ", codePrefix: "CBB" }),
  ]);

  expect(outcomes.map(({ status, reason }) => reason?.code ?? status).sort()).toEqual([
    "branch/name-taken",
    "fulfilled",
  ]);
});

test.each(listActorsExcept("owner"))("%s cannot widen a geofence", async (name) => {
  await expectDenied(updateAs(actors[name], `${business.path}/branches/tebet`, { geofenceM: 900 }));
});

test.each([
  { codePrefix: "NEW" },
  { timeZone: "WIT" },
  { name: "" },
  { lat: 91 },
  { lng: null },
  { geofenceM: 0 },
  { phone: "0812" },
  { qris: 1 },
  { openingHours: { opensAt: "8", closesAt: "21:00", closedWeekdays: [] } },
  { openingHours: { opensAt: "08:00", closesAt: "21:00", closedWeekdays: [0, 1, 2, 3, 4, 5, 6] } },
])("the owner cannot update a branch with %j", async (fields) => {
  await expectDenied(updateAs(actors.owner, `${business.path}/branches/tebet`, fields));
});

test.each(["branches/bogor", "codePrefixes/BGR"])("the owner cannot delete %s", async (path) => {
  await expectDenied(deleteAs(actors.owner, `${business.path}/${path}`));
});

test("the owner cannot reserve a prefix that no branch has", async () => {
  await expectDenied(
    setAs(actors.owner, `${business.path}/codePrefixes/NEW`, { branchId: "tebet" }),
  );
});

test.each(listActorsExcept("owner"))("%s cannot read a prefix lookup", async (name) => {
  await expectDenied(getAs(actors[name], `${business.path}/codePrefixes/BGR`));
});

test.each([
  ["name", 81],
  ["address", 501],
  ["qris", 513],
])("a branch's %s cannot have %i characters", async (field, length) => {
  await expectDenied(
    updateAs(actors.owner, `${business.path}/branches/tebet`, { [field]: "x".repeat(length) }),
  );
});
