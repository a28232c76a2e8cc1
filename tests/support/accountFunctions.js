import * as accountOperations from "../../functions/src/account/operations.js";
import * as staffOperations from "../../functions/src/staff/operations.js";
import { createId } from "./clients.js";

const OPERATIONS = { ...accountOperations, ...staffOperations };

export const NEW_BUSINESS = {
  name: " Mawar  Laundry ",
  city: "Denpasar",
  ownerName: "Ayu",
  branch: { name: "Renon", codePrefix: "rnn", timeZone: "WITA" },
};

/** Runs the account or staff operation `name` in this process, as `client`'s user. */
export function callAs(client, name, data = {}, { signInAgeSeconds = 0 } = {}) {
  const token = { auth_time: Date.now() / 1000 - signInAgeSeconds };
  return OPERATIONS[name]({ uid: client.userId, token }, data);
}

export function createInvite(client, fields) {
  return callAs(client, "createInvite", {
    requestId: createId(),
    role: "cashier",
    branchId: "depok",
    ...fields,
  });
}

export function redeemInvite(client, code) {
  return callAs(client, "redeemInvite", { code, name: "Budi" });
}

export function updateStaff(client, { staff: { id: staffId, role, branchId } }, changes) {
  return callAs(client, "updateStaff", { staffId, role, branchId, active: true, ...changes });
}
