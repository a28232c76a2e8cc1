import { limit, orderBy, query, where } from "firebase/firestore";
import { callOperation } from "../callOperation.js";
import { getBusinessCollection } from "../references.js";

export function queryStaff(client, { active }) {
  return query(
    getBusinessCollection(client, "staff"),
    where("active", "==", active),
    orderBy("name"),
  );
}

/** Two results are enough to tell whether an owner is the only one. */
export function queryTwoActiveOwners(client) {
  return query(
    getBusinessCollection(client, "staff"),
    where("role", "==", "owner"),
    where("active", "==", true),
    limit(2),
  );
}

export function queryPendingInvites(client, now) {
  return query(
    getBusinessCollection(client, "pendingInvites"),
    where("expiresAt", ">", now),
    orderBy("expiresAt", "desc"),
  );
}

export function createInvite(client, input) {
  return callOperation(client, "staff", "createInvite", input);
}

export function revokeInvite(client, code) {
  return callOperation(client, "staff", "revokeInvite", { code });
}

export function redeemInvite(client, input) {
  return callOperation(client, "staff", "redeemInvite", input);
}

export function updateStaff(client, input) {
  return callOperation(client, "staff", "updateStaff", input);
}

export function updateProfile(client, input) {
  return callOperation(client, "staff", "updateProfile", input);
}

export function leaveBusiness(client) {
  return callOperation(client, "staff", "leaveBusiness");
}

export function addStaff(client, input) {
  return callOperation(client, "staff", "addStaff", input);
}

export function setStaffPin(client, input) {
  return callOperation(client, "staff", "setStaffPin", input);
}

export function changePin(client, input) {
  return callOperation(client, "staff", "changePin", input);
}
