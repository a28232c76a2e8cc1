// A QRIS payload is a run of fields, each with a 2-digit id, a 2-digit length and a value.
import { z } from "zod";
import { captureDomainError } from "../captureDomainError.js";
import { DomainError } from "../DomainError.js";

const MAX_PAYLOAD_LENGTH = 512;
const FIELD_IDS = { initiationMethod: "01", amount: "54", country: "58", merchantName: "59" };
const DYNAMIC_METHOD = "12";
const CHECKSUM_LENGTH = 4;

/** CRC-16 with the polynomial 0x1021 and the initial value 0xFFFF. */
function calculateChecksum(text) {
  let crc = 0xffff;
  for (const byte of new TextEncoder().encode(text)) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit += 1) crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
  }
  return crc;
}

function hasValidChecksum(payload) {
  return (
    /^000201.+6304[\dA-F]{4}$/i.test(payload) &&
    calculateChecksum(payload.slice(0, -CHECKSUM_LENGTH)) ===
      parseInt(payload.slice(-CHECKSUM_LENGTH), 16)
  );
}

function readFields(payload) {
  const fields = {};
  let rest = payload;
  while (/^\d{4}/.test(rest)) {
    const endIndex = 4 + Number(rest.slice(2, 4));
    fields[rest.slice(0, 2)] = rest.slice(4, endIndex);
    rest = rest.slice(endIndex);
  }
  return fields;
}

/** Returns `{ merchantName }` of a static QRIS `payload`, and throws for any other text. */
export function parseQris(payload) {
  const isWellFormed = payload.length <= MAX_PAYLOAD_LENGTH && hasValidChecksum(payload);
  const fields = isWellFormed ? readFields(payload) : {};
  const merchantName = fields[FIELD_IDS.merchantName];
  if (fields[FIELD_IDS.country] !== "ID" || !merchantName) {
    throw new DomainError("branch/invalid-qris", "payload is not a QRIS code");
  }
  if (fields[FIELD_IDS.initiationMethod] === DYNAMIC_METHOD || fields[FIELD_IDS.amount]) {
    throw new DomainError("branch/dynamic-qris", "payload is a QRIS code for one amount");
  }
  return { merchantName };
}

/** Keeps the payload unchanged, because its checksum covers every character. */
export const qrisSchema = z.string().superRefine((payload, context) => {
  const { error } = captureDomainError(() => parseQris(payload));
  if (error) context.addIssue({ code: "custom", message: error.code });
});
