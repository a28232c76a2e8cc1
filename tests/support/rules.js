import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
} from "firebase/firestore";
import { createTestBusiness, DEPOK } from "./business.js";
import { createTestFirebase } from "./clients.js";

export const CASHIERS = ["owner", "cashier", "otherBranchCashier"];
export const OPERATORS = [...CASHIERS, "operator"];
export const ACTIVE_STAFF = [...OPERATORS, "driver"];
export const ACTOR_NAMES = [...ACTIVE_STAFF, "inactiveCashier", "otherBusinessOwner", "signedOut"];

export const OVERSIZED_ID = "x".repeat(129);

/** Returns ACTOR_NAMES without `excludedNames`, for `test.each`. */
export function listActorsExcept(...excludedNames) {
  return ACTOR_NAMES.filter((name) => !excludedNames.includes(name));
}

/** Returns `{ business, actors }`: a client for each of ACTOR_NAMES, all addressing `business`. */
export async function createActors() {
  const [business, otherBusiness] = await Promise.all([createTestBusiness(), createTestBusiness()]);
  const actors = {
    owner: business.owner,
    cashier: await business.addStaff("cashier"),
    operator: await business.addStaff("operator"),
    driver: await business.addStaff("driver"),
    otherBranchCashier: await business.addStaff("cashier", { branchId: DEPOK.id }),
    inactiveCashier: await business.addStaff("cashier", { active: false }),
    otherBusinessOwner: { ...otherBusiness.owner, businessId: business.id },
    signedOut: { ...business.owner, ...createTestFirebase() },
  };
  return { business, actors };
}

export async function expectDenied(request) {
  await expect(request).rejects.toMatchObject({ code: "permission-denied" });
}

export async function expectAllowed(request) {
  await expect(request.then(() => "allowed")).resolves.toBe("allowed");
}

// Direct requests, as a modified client would send them. Each `path` is absolute.

export function getAs(client, path) {
  return getDocFromServer(doc(client.firestore, path));
}

export function listAs(client, path, ...constraints) {
  return getDocsFromServer(query(collection(client.firestore, path), ...constraints));
}

export function setAs(client, path, fields) {
  return setDoc(doc(client.firestore, path), fields);
}

export function updateAs(client, path, fields) {
  return updateDoc(doc(client.firestore, path), fields);
}

export function deleteAs(client, path) {
  return deleteDoc(doc(client.firestore, path));
}

/** Returns `client` with a false role, so that the app's own checks pass and only the rules decide. */
export function claimOwnerRole(client) {
  return { ...client, staff: { ...client.staff, role: "owner" } };
}

/**
 * Tests that only `readers` read the stored document at `path`, relative to the business, and that
 * nobody extends or deletes it. `getContext()` returns the result of `createActors`.
 */
export function describeDocumentAccess(path, readers, getContext) {
  const getActor = (name) => getContext().actors[name];
  const getPath = () => `${getContext().business.path}/${path}`;

  describe(path, () => {
    for (const name of readers) {
      test(`${name} reads it`, async () => {
        expect((await getAs(getActor(name), getPath())).exists()).toBe(true);
      });
    }

    test.each(listActorsExcept(...readers))("%s cannot read it", async (name) => {
      await expectDenied(getAs(getActor(name), getPath()));
    });

    test.each(ACTOR_NAMES)("%s cannot add a field to it", async (name) => {
      await expectDenied(updateAs(getActor(name), getPath(), { extra: true }));
    });

    test.each(["owner", "cashier"])("%s cannot delete it", async (name) => {
      await expectDenied(deleteAs(getActor(name), getPath()));
    });
  });
}
