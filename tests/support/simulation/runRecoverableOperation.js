import { getOutcome } from "./getOutcome.js";

/** Resends or discards an unsent save. One that is rejected when resent can only be discarded. */
async function applyChoice({ store, client }, saveId, choice) {
  if (store.getPendingSave(client, saveId).status === "stored") return;
  if (choice === "resend") {
    const { status } = await getOutcome(store.resend(client, saveId));
    if (status === "confirmed") return;
  }
  await store.discard(client, saveId);
}

/** Does what the app and its user do on launch or on reconnecting, while `request` is held. */
async function recoverSave(device, { saveId, request, deliveryTime, choice }) {
  const { store, client } = device;
  const deliverAt = (time) => deliveryTime === time && request.deliver();

  await store.checkAll(client);
  // `checkAll` discards a failed request's error, and the app then offers `check`, which throws it.
  if (store.getPendingSave(client, saveId)?.status === "unconfirmed")
    await store.check(client, saveId);
  const checkedStatus = store.getPendingSave(client, saveId)?.status;
  if (!["stored", "unsent"].includes(checkedStatus)) {
    throw new Error(`interrupted save ${saveId} has status ${checkedStatus} after checkAll`);
  }
  await deliverAt("afterCheck");
  await Promise.all([applyChoice(device, saveId, choice), deliverAt("duringChoice")]);
  await deliverAt("afterChoice");

  const save = store.getPendingSave(client, saveId);
  if (!save) return { status: "discarded" };
  await store.acknowledge(client, saveId);
  return { status: "confirmed", result: save.result };
}

/**
 * Submits a save through the device's PendingSaveStore, and returns the outcome that its user sees.
 * The outcome has `interruption` unless the device rejected the save before sending a request.
 */
export async function runRecoverableOperation(device, { command, input }, interruption) {
  const { store, client, proxy } = device;
  const { saveId } = input;
  const submission = store.submit(client, command, input, { saveId });
  const completion = Promise.allSettled([submission]).then(() => null);
  const request = interruption && (await Promise.race([proxy.holdNextSave(), completion]));
  proxy.clearFault();
  if (!request) return getOutcome(submission);

  if (interruption.deliveryTime === "beforeFailure") await request.deliver();
  if (interruption.isKilled) device.killApp();
  request.fail();
  await completion;
  if (interruption.isKilled) device.startApp();
  return { ...(await recoverSave(device, { saveId, request, ...interruption })), interruption };
}
