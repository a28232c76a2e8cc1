import { z } from "zod";
import { toRecord } from "../../../domain/record.js";
import { defineDeviceOperation } from "./sharedDevices.js";
import { queryBranchStaff } from "./staffRecords.js";

/** Returns what a shared device shows before a sign-in: its branch, and the staff who have a PIN. */
export const getDeviceRoster = defineDeviceOperation(
  { schema: z.object({}) },
  async (_, { business, branch, device }) => {
    const { docs } = await queryBranchStaff(business.id, branch.id)
      .where("hasPin", "==", true)
      .get();
    return {
      businessName: business.name,
      branchName: branch.name,
      idleMinutes: device.idleMinutes,
      staff: docs
        .map(toRecord)
        .map(({ id, name, role }) => ({ id, name, role }))
        .sort((first, second) => first.name.localeCompare(second.name)),
    };
  },
);
