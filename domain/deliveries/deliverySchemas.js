import { z } from "zod";
import { hasDuplicates } from "../collections.js";
import { coordinatesSchema } from "../coordinates.js";
import {
  idSchema,
  noteSchema,
  optionalRupiahSchema,
  positiveRupiahSchema,
  reasonSchema,
  rupiahSchema,
} from "../fieldSchemas.js";
import { saveIdSchema } from "../saves/saveIdSchema.js";
import { slotSchema } from "./timeSlot.js";

export const MAX_ACCEPTED_DELIVERY_COUNT = 100;

export const addressSchema = z.object({
  address: reasonSchema,
  coordinates: coordinatesSchema.nullable().default(null),
  note: noteSchema.default(""),
});

export const destinationSchema = addressSchema.extend({ slot: slotSchema });

export const deliveryRequestSchema = addressSchema.extend({
  pickup: z.boolean(),
  dropoff: z.boolean(),
  pickupSlot: slotSchema,
  dropoffSlot: slotSchema,
});

export const createOrderDeliveriesSchema = z.object({
  orderId: idSchema,
  request: deliveryRequestSchema,
});

export const deliveryIdSchema = z.object({ deliveryId: idSchema });
export const setDeliveryDestinationSchema = destinationSchema.extend(deliveryIdSchema.shape);
export const assignDeliverySchema = deliveryIdSchema.extend({ driverId: idSchema });
export const failDeliverySchema = deliveryIdSchema.extend({ reason: reasonSchema });

export const completeDeliverySchema = deliveryIdSchema.extend({
  saveId: saveIdSchema,
  collectedIdr: optionalRupiahSchema,
});

/** `isPaid` is null until the driver answers, and `collectedIdr` counts only when it is true. */
export const collectionFormSchema = z.preprocess(
  (values) => (values.isPaid ? values : { ...values, collectedIdr: 0 }),
  z
    .object({ isPaid: z.boolean("delivery/payment-required"), collectedIdr: rupiahSchema })
    .refine(({ isPaid, collectedIdr }) => !isPaid || collectedIdr > 0, {
      path: ["collectedIdr"],
      message: "rupiah/zero",
    }),
);

export const correctDriverCashSchema = deliveryIdSchema.extend({
  saveId: saveIdSchema,
  expectedHeldIdr: rupiahSchema,
  heldIdr: rupiahSchema,
  reason: reasonSchema,
});

export const acceptDriverCashSchema = z.object({
  saveId: saveIdSchema,
  sessionId: idSchema,
  deliveryIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_ACCEPTED_DELIVERY_COUNT)
    .refine((ids) => !hasDuplicates(ids)),
  expectedHeldIdr: positiveRupiahSchema,
  receivedIdr: rupiahSchema,
});
