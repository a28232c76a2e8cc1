import { z } from "zod";
import { idSchema, nameSchema } from "../fieldSchemas.js";

export const IDLE_MINUTE_OPTIONS = [1, 2, 5, 15, 30, 60];
export const DEFAULT_IDLE_MINUTES = 5;

const DEVICE_LOSS_CODES = ["sharedDevice/revoked", "sharedDevice/business-deleted"];

export const sharedDeviceSettingsSchema = z.object({
  name: nameSchema,
  idleMinutes: z.literal(IDLE_MINUTE_OPTIONS, "field/required"),
});

export const newSharedDeviceSchema = sharedDeviceSettingsSchema.extend({ branchId: idSchema });

/** What a shared device keeps in its secure storage, and sends with each of its requests. */
export const deviceCredentialSchema = z.object(
  { businessId: idSchema, deviceId: idSchema, secret: idSchema },
  "sharedDevice/revoked",
);

/** Returns whether `error` means that the device's credential will never be accepted again. */
export function isDeviceLossError(error) {
  return DEVICE_LOSS_CODES.includes(error.code);
}
