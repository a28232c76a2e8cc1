import { DomainError } from "../../../domain/DomainError.js";
import { parseInput } from "../../../domain/fieldSchemas.js";
import { assertCurrentFormat } from "../../../domain/migration/storedFormat.js";
import { toRecord } from "../../../domain/record.js";
import { deviceCredentialSchema } from "../../../domain/staff/sharedDevice.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { matchesHash } from "./secretHashes.js";

export function getSharedDeviceReference(businessId, deviceId) {
  return getBusinessReference(businessId).collection("sharedDevices").doc(deviceId);
}

/** Holds the hash of the device's secret. No client reads it. */
export function getDeviceSecretReference(businessId, deviceId) {
  return getBusinessReference(businessId).collection("sharedDeviceSecrets").doc(deviceId);
}

function createRevokedError(deviceId) {
  return new DomainError("sharedDevice/revoked", `deviceId ${deviceId} is not registered`);
}

export async function assertDeviceExists(transaction, reference) {
  if (!(await transaction.get(reference)).exists) throw createRevokedError(reference.id);
}

async function authenticateDevice({ businessId, deviceId, secret }) {
  const businessReference = getBusinessReference(businessId);
  const snapshots = await firestore.getAll(
    businessReference,
    getSharedDeviceReference(businessId, deviceId),
    getDeviceSecretReference(businessId, deviceId),
  );
  const [business, device, storedSecret] = snapshots.map(toRecord);
  if (!business) {
    throw new DomainError("sharedDevice/business-deleted", `businessId ${businessId} is missing`);
  }
  if (!device || !(await matchesHash(secret, storedSecret))) throw createRevokedError(deviceId);
  assertCurrentFormat(business);
  const branch = toRecord(
    await businessReference.collection("branches").doc(device.branchId).get(),
  );
  return { business, branch, device };
}

/**
 * Returns an operation that a shared device calls with its `credential`, and with no user.
 * `handler(input, { business, branch, device })` receives the output of `schema`.
 */
export function defineDeviceOperation({ schema }, handler) {
  const inputSchema = schema.extend({ credential: deviceCredentialSchema });

  async function runOperation(_, rawInput) {
    const { credential, ...input } = parseInput(inputSchema, rawInput);
    return handler(input, await authenticateDevice(credential));
  }
  return Object.assign(runOperation, { allowsSignedOut: true });
}
