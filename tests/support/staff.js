import * as operations from "../../functions/src/staff/operations.js";
import { createId } from "./clients.js";
import { createOperationRunner } from "./createOperationRunner.js";

export const runStaffOperation = createOperationRunner(operations);

export function createInvite(client, fields) {
  return runStaffOperation(client, "createInvite", {
    requestId: createId(),
    role: "cashier",
    branchId: "depok",
    ...fields,
  });
}

export function redeemInvite(client, code) {
  return runStaffOperation(client, "redeemInvite", { code, name: "Budi" });
}

export function updateStaff(client, { staff: { id: staffId, role, branchId, active } }, changes) {
  return runStaffOperation(client, "updateStaff", {
    staffId,
    expectedAccess: { role, branchId, active },
    role,
    branchId,
    active: true,
    ...changes,
  });
}
