import { Buffer } from "node:buffer";
import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

const SALT_BYTE_COUNT = 16;
const HASH_BYTE_COUNT = 32;

function deriveHash(secret, salt) {
  return promisify(scrypt)(secret, salt, HASH_BYTE_COUNT);
}

/** Returns `{ salt, hash }` for a PIN or a device's secret. */
export async function hashSecret(secret) {
  const salt = randomBytes(SALT_BYTE_COUNT).toString("base64");
  return { salt, hash: (await deriveHash(secret, salt)).toString("base64") };
}

export async function matchesHash(secret, { salt, hash }) {
  return timingSafeEqual(await deriveHash(secret, salt), Buffer.from(hash, "base64"));
}
