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

export const ACTOR_NAMES = [
  "owner",
  "cashier",
  "operator",
  "driver",
  "otherBranchCashier",
  "inactiveCashier",
  "otherBusinessOwner",
  "signedOut",
];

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
