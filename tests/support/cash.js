import { recordCashMovement } from "../../data/cash/commands.js";
import { formatDropId } from "../../domain/cash/cashDrop.js";
import { createId } from "./clients.js";

/** Takes cash out of `sessionId` for the owner, Rp30.000 by default. Returns the id of the drop. */
export async function addCashDrop(client, { sessionId, amountIdr = 30000 }) {
  const saveId = createId();
  await recordCashMovement(client, {
    saveId,
    sessionId,
    amountIdr: -amountIdr,
    isDrop: true,
    reason: "",
  });
  return formatDropId("movement", saveId);
}
